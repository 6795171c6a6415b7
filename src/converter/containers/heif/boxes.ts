import { concat, latin1, lengthOf, u32, u8 } from '../bytes';

export const box = (type: string, ...parts: Uint8Array[]): Uint8Array<ArrayBuffer> =>
  concat([u32(8 + lengthOf(parts)), latin1(type), ...parts]);

export const fullBox = (type: string, version: number, flags: number, ...parts: Uint8Array[]): Uint8Array =>
  box(type, u8(version, 0, 0, flags), ...parts);

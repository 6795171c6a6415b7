import { u32, u8, viewOf } from '../../../containers/bytes';
import { pngChunk, type PngChunk } from '../../../containers/png';
import type { Density } from '../density';

const METRES_PER_INCH = 0.0254;

/** pHYs holds the pixels in a unit across and down, and whether that unit is the metre. */
export function pngDensity(chunks: PngChunk[]): Density | undefined {
  const data = chunks.find(({ type }) => type === 'pHYs')?.data;
  if (data?.length !== 9) return undefined;
  const view = viewOf(data);
  return { across: view.getUint32(0), down: view.getUint32(4), unitsPerInch: data[8] === 1 ? METRES_PER_INCH : 0 };
}

export function densityChunk({ across, down, unitsPerInch }: Density): Uint8Array {
  const scale = unitsPerInch / METRES_PER_INCH || 1;
  return pngChunk('pHYs', u32(Math.round(across * scale), Math.round(down * scale)), u8(unitsPerInch ? 1 : 0));
}

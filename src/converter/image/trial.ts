import { ConversionError } from '../errors';
import type { Workspace } from '../pipeline';
import { encodeCommand, rawInput } from './command';
import type { ImageEncoder } from './encoders/encoder';
import { HEIC_ENCODERS } from './encoders/heic';
import { readWhole } from './guards';
import { TILE_SIDE } from './heif/write';

/** Two tiles, to show that each comes out as a key picture. */
const SIZE = { width: TILE_SIDE + 16, height: 16 };

async function works(encoder: ImageEncoder, sample: string, workspace: Workspace): Promise<boolean> {
  const { limits } = workspace.ffmpeg;
  const path = `${workspace.dir}/trial-${encoder.id}`;
  const encoding = { encoder, pixelFormat: 'yuvj420p', size: SIZE, quality: 50 };
  try {
    await workspace.encode(encodeCommand(rawInput(sample, SIZE, 'gray', limits), encoding, path, limits));
    encoder.wrap(await readWhole(path, workspace), SIZE, { metadata: {} });
    return true;
  } catch (error) {
    if (error instanceof ConversionError) return false;
    throw error;
  }
}

/** The id of the first encoder that really writes a HEIC on this device. */
export async function findStillEncoder(workspace: Workspace): Promise<string | undefined> {
  const sample = `${workspace.dir}/trial.raw`;
  await workspace.files.write(sample, [new Uint8Array(SIZE.width * SIZE.height)]);
  for (const encoder of HEIC_ENCODERS) {
    if (await works(encoder, sample, workspace)) return encoder.id;
  }
  return undefined;
}

import type { ImageEncoder } from '../codecs/picture/encoder';
import { HEIC_ENCODERS } from '../codecs/picture/heic';
import { TILE_SIDE } from '../containers/heif/write';
import { readWhole } from '../engine/read-whole';
import type { Workspace } from '../engine/workspace';
import { encodeCommand, rawInput } from '../ffmpeg/picture/command';
import { Failure } from '../model/failure';

/** Two tiles, to show that each comes out as a key picture. */
const SIZE = { width: TILE_SIDE + 16, height: 16 };

async function works(encoder: ImageEncoder, sample: string, workspace: Workspace): Promise<boolean> {
  const { limits } = workspace.ffmpeg;
  const path = `${workspace.dir}/trial-${encoder.id}`;
  const encoding = { encoder, pixelFormat: 'yuvj420p', size: SIZE, quality: 50 };
  try {
    await workspace.encode(encodeCommand(rawInput(sample, SIZE, encoding.pixelFormat, limits), encoding, path, limits));
    encoder.wrap(await readWhole(path, workspace), SIZE, { metadata: {} });
    return true;
  } catch (error) {
    if (error instanceof Failure) return false;
    throw error;
  }
}

/** The id of the first encoder that really writes a HEIC on this device. */
export async function findStillEncoder(workspace: Workspace): Promise<string | undefined> {
  const sample = `${workspace.dir}/trial.raw`;
  await workspace.files.write(sample, [new Uint8Array(1.5 * SIZE.width * SIZE.height)]);
  for (const encoder of HEIC_ENCODERS) {
    if (await works(encoder, sample, workspace)) return encoder.id;
  }
  return undefined;
}

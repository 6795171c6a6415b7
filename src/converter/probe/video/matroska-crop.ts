import type { FilesPort } from '../../model/ports';
import type { Size } from '../../model/types';
import type { StatedAperture } from '../../model/video-facts';

/** Muxers put the tracks within the first few kilobytes. */
const HEAD_BYTES = 65_536;
const PATH_TO_VIDEO = { segment: 0x18538067, tracks: 0x1654ae6b, trackEntry: 0xae, video: 0xe0 };
const CROP = { left: 0x54cc, top: 0x54bb, right: 0x54dd, bottom: 0x54aa };
const DISPLAY = { width: 0x54b0, height: 0x54ba };

const numberIn = (bytes: Uint8Array, start = 0): number => bytes.reduce((value, byte) => value * 256 + byte, start);

/** The leading zeros of an id or a size count its further bytes. */
const lengthAt = (bytes: Uint8Array, at: number): number => Math.clz32(bytes[at]) - 23;

/** The bodies of all elements at a path of ids. One that runs past the end is given as far as it goes. */
function bodiesAt(parent: Uint8Array, ...[id, ...rest]: number[]): Uint8Array[] {
  if (id === undefined) return [parent];
  const bodies: Uint8Array[] = [];
  for (let at = 0; at < parent.length;) {
    const sizeAt = at + lengthAt(parent, at);
    const sizeLength = lengthAt(parent, sizeAt);
    const bodyAt = sizeAt + sizeLength;
    const end = bodyAt + numberIn(parent.subarray(sizeAt + 1, bodyAt), parent[sizeAt] & (0xff >> sizeLength));
    if (numberIn(parent.subarray(at, sizeAt)) === id) bodies.push(...bodiesAt(parent.subarray(bodyAt, end), ...rest));
    at = end;
  }
  return bodies;
}

/** The edges that a Matroska or WebM file tells players to hide from its first video track. */
export async function readPixelCrop(path: string, stored: Size, files: FilesPort): Promise<StatedAperture | undefined> {
  const [video] = bodiesAt(await files.read(path, 0, HEAD_BYTES), ...Object.values(PATH_TO_VIDEO));
  if (!video) return undefined;
  const field = (id: number): number => numberIn(bodiesAt(video, id)[0] ?? new Uint8Array());
  const [x, y] = [field(CROP.left), field(CROP.top)];
  const [width, height] = [stored.width - x - field(CROP.right), stored.height - y - field(CROP.bottom)];
  const shape = (field(DISPLAY.width) || width) / (field(DISPLAY.height) || height);
  return { area: { x, y, width, height }, pixelAspect: (shape * height) / width };
}

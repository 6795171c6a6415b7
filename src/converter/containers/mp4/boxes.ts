import type { FilesPort } from '../../model/ports';

const MAX_BOXES = 2000;
const ESSENTIAL_BOXES = ['mdat', 'moov', 'moof'];

/** Whether an MP4 or MOV ends inside its media or index. FFmpeg would convert what is there and exit 0. */
export async function isCutOff(path: string, files: FilesPort): Promise<boolean> {
  const fileBytes = (await files.size(path)) ?? 0;
  let offset = 0;
  for (let box = 0; box < MAX_BOXES && offset + 16 <= fileBytes; box++) {
    const header = await files.read(path, offset, 16);
    const view = new DataView(header.buffer, header.byteOffset, header.length);
    const length = view.getUint32(0) === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0);
    if (length < 8) return false;
    offset += length;
    // Some phones append a trailer that is not a box.
    if (offset > fileBytes) return ESSENTIAL_BOXES.includes(String.fromCharCode(...header.subarray(4, 8)));
  }
  return false;
}

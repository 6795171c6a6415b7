import { textAt } from '../containers/bytes';
import { failure } from '../model/failure';
import type { FilesPort } from '../model/ports';

const HEAD_BYTES = 512;

/** Files that people pick by mistake, by how they start. The first match names the file. */
const SIGNATURES: [name: string, start: RegExp][] = [
  ['PDF files', /^%PDF-/],
  ['ZIP archives and Office documents', /^PK(\x03\x04|\x05\x06)/],
  ['Compressed archives', /^(Rar!\x1a|7z\xbc\xaf|\x1f\x8b\x08)/],
  // Canon CR3 and CRW, Fujifilm, Olympus, Panasonic, Sigma and Minolta. Other makers' files are TIFFs.
  ['Camera RAW files', /^(.{4}ftypcrx |II.{4}HEAPCCDR|FUJIFILMCCD-RAW|IIR[OS]|MMOR|IIU\0|FOVb|\0MRM)/s],
  ['JPEG XL pictures', /^(\xff\x0a|\0\0\0\x0cJXL )/],
  ['JPEG 2000 pictures', /^(\xff\x4f\xff\x51|\0\0\0\x0cjP {2})/],
  ['BigTIFF pictures', /^(II\+\0|MM\0\+)/],
  ['Photoshop files', /^8BPS/],
  ['MIDI files', /^MThd/],
  ['Web pages', /^(\xef\xbb\xbf)?\s*<(.*<)?(!doctype html|html)/is],
  ['SVG drawings', /^(\xef\xbb\xbf)?\s*<(.*<)?(!doctype )?svg/is],
  ['Playlists', /^(\xef\xbb\xbf)?(#EXTM3U|ffconcat |\[playlist\])/],
  // Bytes that UTF-8 text can hold. An AMR recording that starts silent has no others either.
  ['Text files', /^(?!#!AMR)[\t\n\r -~\x80-\xf4]+$/],
];

/** Runs before FFmpeg, which would take a RAW file's preview for a video, or a song inside an archive for the file. */
export async function refuseForeignFormat(path: string, files: FilesPort): Promise<void> {
  const head = textAt(await files.read(path, 0, HEAD_BYTES), 0, HEAD_BYTES);
  const [name] = SIGNATURES.find(([, start]) => start.test(head)) ?? [];
  if (name) throw failure('foreignFormat', { name });
}

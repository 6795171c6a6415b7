import { concat, latin1, textAt } from '../../../containers/bytes';
import type { Metadata } from '../../../model/types';
import { mergeTags } from '../../keys';
import { readFields } from '../exif/fields';
import { loadTags } from '../load';
import { LIST_ROWS, PANORAMA_NUMBERS, XMP_PATHS } from './properties';

interface XmpNode {
  value?: unknown;
}

/** Every text at `path`, through any lists on the way. */
function textsAt(node: unknown, path: string[]): string[] {
  if (typeof node === 'string') return path.length === 0 ? [node] : [];
  if (Array.isArray(node)) return node.flatMap((item) => textsAt(item, path));
  if (typeof node !== 'object' || node === null) return [];
  if (path.length > 0 && path[0] in node) return textsAt((node as Record<string, unknown>)[path[0]], path.slice(1));
  return textsAt((node as XmpNode).value, path);
}

function panoramaOf(first: (path: string) => string | undefined): string | undefined {
  if (first('ProjectionType') !== 'equirectangular') return undefined;
  const numbers = PANORAMA_NUMBERS.map((name) => first(name) ?? '');
  if (!numbers.every((number) => /^\d{1,9}$/.test(number))) return 'Whole sphere';
  const [width, height, left, top, fullWidth, fullHeight] = numbers;
  return `${width} × ${height} at ${left}, ${top} of ${fullWidth} × ${fullHeight}`;
}

export function readXmpPacket(packet: Uint8Array): Metadata {
  // The reader knows a bare packet by its opening instruction, which writers may leave out or replace.
  const prologue = /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>)?/.exec(textAt(packet, 0, 100))![0];
  const file = concat([latin1('<?xpacket begin=""?>'), packet.subarray(prologue.length)]);
  const { xmp } = loadTags(file, { xmp: true });
  const texts = (path: string): string[] => textsAt(xmp, path.split('/'));
  const first = (path: string): string | undefined => texts(path)[0];

  const candidates = XMP_PATHS.flatMap(([key, paths]) =>
    paths.map((path) => ({ [key]: LIST_ROWS.includes(key) ? texts(path).join(', ') : first(path) })),
  );
  // Raw editors keep their own sliders under these names.
  const { contrast, saturation, sharpness, ...fields } = readFields(first, true);
  return mergeTags(fields, ...candidates, { panorama: panoramaOf(first) });
}

import type { ImageContainer } from '../model/picture-facts';
import { textAt, viewOf } from './bytes';
import { isTiff } from './tiff';

export const SNIFF_BYTES = 128;

const BMP_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124];

function sniffHeif(head: Uint8Array): ImageContainer | undefined {
  const end = Math.min(viewOf(head).getUint32(0), head.length);
  const brands: string[] = [];
  for (let offset = 8; offset + 4 <= end; offset += 4) brands.push(textAt(head, offset));
  if (brands.includes('avif')) return 'avif';
  return brands.some((brand) => /^(hei[cxms]|mif[12])$/.test(brand)) ? 'heic' : undefined;
}

export function sniffImage(head: Uint8Array): ImageContainer | undefined {
  if (head.length < 18) return undefined;
  const start = textAt(head, 0);
  if (start.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (start === '\x89PNG') return 'png';
  if (start === 'RIFF' && textAt(head, 8) === 'WEBP') return 'webp';
  if (isTiff(head)) return 'tiff';
  if (start.startsWith('BM') && BMP_HEADER_SIZES.includes(viewOf(head).getUint32(14, true))) return 'bmp';
  return textAt(head, 4) === 'ftyp' ? sniffHeif(head) : undefined;
}

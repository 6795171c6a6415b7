import { concat, joinNeighbours, latin1, u8 } from '../../containers/bytes';
import { PNG_SIGNATURE, pngChunk, pngChunks, type PngChunk } from '../../containers/png';
import { dataOf } from '../../containers/webp';
import { failure } from '../../model/failure';

/** Each entry is red, green, blue and opacity. */
export type Palette = number[][];

const [DEPTH_AT, COLOUR_TYPE_AT] = [8, 9];
const [GREY, INDEXED] = [0, 3];
const OPAQUE = 255;

/** Grey and indexed PNGs code their pixels alike, so one becomes the other by its header. */
function relabelled(chunks: PngChunk[], colourType: number, added: Uint8Array[]): Uint8Array[] {
  const header = concat([chunks[0].data]);
  header[COLOUR_TYPE_AT] = colourType;
  const coded = chunks.filter(({ type }) => type === 'IDAT' || type === 'IEND').map(({ whole }) => whole);
  return [latin1(PNG_SIGNATURE), pngChunk('IHDR', header), ...added, ...joinNeighbours(coded)];
}

/** FFmpeg can't turn a palette picture without remaking its palette, so it gets the indexes as a grey PNG. */
export function splitPalette(png: Uint8Array): { indexes: Uint8Array[]; palette: Palette } {
  const chunks = pngChunks(png);
  const [colours, opacities] = [dataOf(chunks, 'PLTE'), dataOf(chunks, 'tRNS')];
  if (!colours) throw failure('damaged');
  // Greys of under 8 bits are spread from black to white when they are decoded.
  const spread = 255 / (2 ** chunks[0].data[DEPTH_AT] - 1);
  const palette = Array.from({ length: Math.min(256, (colours.length / 3 - 1) * spread + 1) }, (_, grey) => {
    const index = Math.floor(grey / spread);
    return [...colours.subarray(3 * index, 3 * index + 3), opacities?.[index] ?? OPAQUE];
  });
  return { indexes: relabelled(chunks, GREY, []), palette };
}

/** Makes a palette PNG of a grey one that holds the indexes. */
export function joinPalette(indexes: Uint8Array, palette: Palette): Uint8Array {
  const opacities = palette.map(([, , , opacity]) => opacity);
  while (opacities[opacities.length - 1] === OPAQUE) opacities.pop();
  const added = [pngChunk('PLTE', u8(...palette.flatMap((entry) => entry.slice(0, 3))))];
  if (opacities.length) added.push(pngChunk('tRNS', u8(...opacities)));
  return concat(relabelled(pngChunks(indexes), INDEXED, added));
}

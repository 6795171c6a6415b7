import type { Encoding } from '../../codecs/picture/encoder';
import type { EngineLimits } from '../../model/ports';
import type { Size } from '../../model/types';

/** FFmpeg inputs, and the filters that make one picture of them. */
export interface PictureInput {
  args: string[];
  /** The start of a filter graph, up to the label of the stream that `filters` take. */
  head: string;
  filters: string[];
}

/** Without these, FFmpeg paints over damage and exits 0. */
export const STRICT = ['-xerror', '-err_detect', 'explode'];

/** `options` must name the demuxer, so that the file's content can't choose another. */
export function inputArgs(path: string, options: string[], { threads }: EngineLimits): string[] {
  return [...(threads ? ['-threads', `${threads.decode}`] : []), '-protocol_whitelist', 'file', ...options, '-i', path];
}

export function rawInput(path: string, size: Size, pixelFormat: string, limits: EngineLimits): PictureInput {
  const options = ['-f', 'rawvideo', '-pixel_format', pixelFormat, '-video_size', `${size.width}x${size.height}`];
  return { args: inputArgs(path, options, limits), head: '[0:v]', filters: [] };
}

/** The matrix is stated even when nothing is resized, because the phone build loses track of it otherwise. */
export function convertTo({ width, height }: Size, pixelFormat: string, threads?: number): string[] {
  const matrix = pixelFormat.startsWith('yuv') ? ':out_color_matrix=bt601:out_range=pc' : '';
  return [
    `scale=${width}:${height}:flags=lanczos+accurate_rnd+full_chroma_int${matrix}${threads ? `:threads=${threads}` : ''}`,
    `format=${pixelFormat}`,
    'setsar=1',
  ];
}

/** Filters whose picture goes to an output, given by its options and path, or on to further branches. */
export type Branch = { filters: string[] } & ({ output: string[] } | { branches: Branch[] });

function flatten(head: string, branch: Branch, name: string): { chains: string[]; outputs: string[] } {
  if ('output' in branch) {
    const filters = branch.filters.join(',') || 'null';
    return { chains: [`${head}${filters}[${name}]`], outputs: ['-map', `[${name}]`, ...branch.output] };
  }
  const labels = branch.branches.map((_, index) => `[${name}_${index}_in]`);
  const parts = branch.branches.map((child, index) => flatten(labels[index], child, `${name}_${index}`));
  const split = [...branch.filters, `split=${labels.length}${labels.join('')}`].join(',');
  return {
    chains: [head + split, ...parts.flatMap(({ chains }) => chains)],
    outputs: parts.flatMap(({ outputs }) => outputs),
  };
}

/** One launch that decodes the input once and writes every output of the tree. */
export function branchingCommand(input: PictureInput, root: Branch, { threads }: EngineLimits): string[] {
  const { chains, outputs } = flatten(input.head, { ...root, filters: [...input.filters, ...root.filters] }, 'out');
  return [
    ...(threads ? ['-filter_complex_threads', `${threads.decode}`] : []),
    ...input.args,
    ...['-filter_complex', chains.join(';')],
    ...outputs,
  ];
}

export const rawOutput = (path: string): string[] => ['-c:v', 'rawvideo', '-threads', '1', '-f', 'rawvideo', path];

/** `input` has the encoding's size and pixel format already. */
export function encodeCommand(input: PictureInput, encoding: Encoding, path: string, limits: EngineLimits): string[] {
  const { encoder, size, quality } = encoding;
  const filters = encoder.filters?.(size) ?? [];
  return branchingCommand(input, { filters, output: [...encoder.args(quality, limits), path] }, limits);
}

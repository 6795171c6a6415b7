import type { EngineLimits } from '../ports';
import type { Size } from '../types';
import type { ImageEncoder } from './encoders/encoder';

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
export function convertTo({ width, height }: Size, pixelFormat: string): string[] {
  const matrix = pixelFormat.startsWith('yuv') ? ':out_color_matrix=bt601:out_range=pc' : '';
  return [
    `scale=${width}:${height}:flags=lanczos+accurate_rnd+full_chroma_int${matrix}`,
    `format=${pixelFormat}`,
    'setsar=1',
  ];
}

/** The inputs and a graph that ends with `filters`, whose last one must label its outputs. */
export function graphArgs(input: PictureInput, filters: string[], { threads }: EngineLimits): string[] {
  return [
    ...(threads ? ['-filter_complex_threads', `${threads.decode}`] : []),
    ...input.args,
    ...['-filter_complex', input.head + [...input.filters, ...filters].join(',')],
  ];
}

export function commandFor(input: PictureInput, filters: string[], output: string[], limits: EngineLimits): string[] {
  return [...graphArgs(input, [`${filters.join(',')}[out]`], limits), '-map', '[out]', ...output];
}

export interface Encoding {
  encoder: ImageEncoder;
  pixelFormat: string;
  size: Size;
  quality: number;
}

export function encodeCommand(input: PictureInput, encoding: Encoding, path: string, limits: EngineLimits): string[] {
  const { encoder, pixelFormat, size, quality } = encoding;
  const filters = [...convertTo(size, pixelFormat), ...(encoder.filters?.(size) ?? [])];
  return commandFor(input, filters, [...encoder.args(quality, limits), path], limits);
}

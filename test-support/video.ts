import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { decoded } from './timed';

const EXACT = ['-sws_flags', 'bicubic+accurate_rnd+full_chroma_int'];

/** One frame as a player shows it, after `filters`, as RGB bytes. */
export const rgbOf = (path, filters = 'null', second = 0) =>
  decoded(path, '-ss', `${second}`, '-frames:v', '1', ...EXACT, '-vf', `format=rgb24,${filters}`, '-f', 'rawvideo');

export function expectColour(seen, wanted, slack = 6) {
  expect([...seen].map((value, i) => (Math.abs(value - wanted[i]) <= slack ? wanted[i] : value))).toEqual(wanted);
}

export function meanDifference(a, b) {
  expect(a.length).toBe(b.length);
  return a.reduce((total, value, i) => total + Math.abs(value - b[i]), 0) / a.length;
}

/** Compares two videos frame by frame, each after its own filters. */
export function psnrOf(path, filters, reference, referenceFilters) {
  const inStep = 'settb=1/25,setpts=N';
  const graph = `[0:v]${filters},${inStep}[a];[1:v]${referenceFilters},${inStep}[b];[a][b]psnr=shortest=1`;
  const { stderr } = spawnSync('ffmpeg', ['-i', path, '-i', reference, '-lavfi', graph, '-an', '-f', 'null', '-']);
  return Number(/average:([\d.]+)/.exec(stderr)[1]);
}

function box(type, ...parts) {
  const word = (value) => Buffer.from(Int32Array.of(value).buffer).swap32();
  const body = Buffer.concat(parts.map((part) => (typeof part === 'number' ? word(part) : part)));
  return Buffer.concat([word(8 + body.length), Buffer.from(type), body]);
}

/** Adds a box to the sample description of the first track of a movie whose index comes last. */
function describeWith(path, added) {
  const file = readFileSync(path);
  let at = file.lastIndexOf('moov');
  const parents = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'].map((type) => (at = file.indexOf(type, at)) - 4);
  const description = at + 12;
  for (const start of [...parents, description]) file.writeUInt32BE(file.readUInt32BE(start) + added.length, start);
  const before = description + 86;
  writeFileSync(path, Buffer.concat([file.subarray(0, before), added, file.subarray(before)]));
  return path;
}

/** The offsets are from centre to centre. */
export const addCleanAperture = (path, width, height, right, down) =>
  describeWith(path, box('clap', width, 1, height, 1, right * 2, 2, down * 2, 2));

export const markEquirectangular = (path) =>
  describeWith(path, box('sv3d', box('svhd', 0, 0), box('proj', box('prhd', 0, 0, 0, 0), box('equi', 0, 0, 0, 0, 0))));

/** Sets how a movie's first track is turned and mirrored: x, y goes to ax + cy, bx + dy. */
export function setDisplayMatrix(path, [a, b, c, d]) {
  const file = readFileSync(path);
  const matrix = file.indexOf('tkhd', file.lastIndexOf('moov')) + 44;
  [a, b, 0, c, d].forEach((value, i) => file.writeInt32BE(value * 0x10000, matrix + 4 * i));
  writeFileSync(path, file);
  return path;
}

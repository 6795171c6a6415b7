import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { convertFile, ffmpeg, ffprobe, tempDir } from './engine';

export const lavfi = (graph) => ['-f', 'lavfi', '-i', graph];

export function make(name, ...args) {
  const path = `${tempDir()}/${name}`;
  ffmpeg(...args, path);
  return path;
}

export function save(name, content) {
  const path = `${tempDir()}/${name}`;
  writeFileSync(path, content);
  return path;
}

export const joined = (name, ...paths) => save(name, Buffer.concat(paths.map((path) => readFileSync(path))));

/** Converts, expecting success. */
export async function converted(path, output = {}, edit = {}) {
  const job = await convertFile(path, { edit, output });
  expect(job.failure).toBeUndefined();
  const { streams, format } = ffprobe(job.outputUri);
  const codes = job.notices.map(({ code }) => code);
  return { ...job, path: job.outputUri, streams, codes, seconds: Number(format.duration) };
}

export const decoded = (path, ...args) =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', path, ...args, '-'], { maxBuffer: 1 << 28, stdio: 'pipe' });

/** One after another, as a player that ignores their times would play them. */
export const samplesOf = (path, ...args) =>
  new Float32Array(new Uint8Array(decoded(path, ...args, '-f', 'f32le')).buffer);

export const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
export const rmsOf = (samples) => Math.sqrt(samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length);

const MONO = ['-ac', '1', '-ar', '8000'];
export const secondsHeard = (path) => samplesOf(path, ...MONO).length / 8000;

/** When the sound first gets loud, on the file's clock. */
export function beepSecond(path) {
  const start = ffprobe(path).streams.find((stream) => stream.codec_type === 'audio').start_time ?? 0;
  const samples = samplesOf(path, ...MONO);
  const loud = peakOf(samples) / 2;
  return Number(start) + samples.findIndex((sample) => sample > loud) / 8000;
}

/** The mean colour of each frame. */
export function frameColours(path, ...args) {
  const bytes = decoded(
    path,
    ...args,
    '-vf',
    'format=rgb24,scale=1:1:flags=area',
    '-fps_mode',
    'passthrough',
    '-f',
    'rawvideo',
  );
  return Array.from({ length: bytes.length / 3 }, (_, frame) => [...bytes.subarray(3 * frame, 3 * frame + 3)]);
}

export const beep = (at, length) => `aevalsrc='0.5*sin(2*PI*880*t)*between(t,${at},${at + 0.2})':s=48000:d=${length}`;

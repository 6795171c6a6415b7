import { readFileSync } from 'node:fs';

import { probeFile } from '../../../../test-support/engine';
import {
  beep,
  beepSecond,
  converted,
  frameColours,
  joined,
  lavfi,
  make,
  save,
  secondsHeard,
} from '../../../../test-support/timed';
import { u32 } from '../../containers/bytes';
import { NO_EDITS } from '../../model/edit';
import { resultDurationMs } from '../../plan/timed/selection';

/** Each frame has another shade. */
const counter = (rate, length) => `color=s=32x32:r=${rate}:d=${length},geq=lum='30+mod(N,25)*8':cb=128:cr=128`;
const shades = (path) => frameColours(path).map(([red]) => Math.floor(((red * 219) / 255 - 10) / 8));
const changes = (path) => shades(path).filter((shade, frame, all) => shade !== all[frame - 1]).length;
const UNEVEN = ['-fps_mode', 'vfr', '-bf', '0'];

test.each(['mp4', 'mkv'])('motion after a long calm opening keeps every frame, in %s', async (extension) => {
  const frames = `${counter(60, 31)},select='gte(t,30)+not(mod(n,6))'`;
  const out = await converted(make(`screen.${extension}`, ...lavfi(frames), ...UNEVEN), {}, { trimStartMs: 30_000 });
  expect(changes(out.path)).toBeGreaterThanOrEqual(59);
});

test('slow motion that dropped a few frames keeps its rate', async () => {
  const source = make('slow.mp4', ...lavfi(`${counter(240, 1)},select='mod(n,20)'`), ...UNEVEN);
  expect(changes((await converted(source, {}, { rotation: 90 })).path)).toBeGreaterThanOrEqual(226);
});

test.each([
  [{ trimStartMs: 400, trimEndMs: 600 }, {}, [10, 11, 12, 13, 14]],
  [{ trimStartMs: 428, trimEndMs: 588 }, {}, [10, 11, 12, 13, 14]],
  [{ trimEndMs: 210 }, {}, [0, 1, 2, 3, 4, 5]],
  [{ trimStartMs: 400, trimEndMs: 800 }, { frameRate: 5 }, [10, 15]],
])('%j %j keeps the frames that are on screen between the cuts', async (edit, output, frames) => {
  expect(shades((await converted(make('count.mp4', ...lavfi(counter(25, 1))), output, edit)).path)).toEqual(frames);
});

test('a trim late in a transport stream starts on its frame, although key frames are far apart', async () => {
  const source = make('tape.ts', ...lavfi(counter(25, 12)), '-c:v', 'libx264', '-g', '75', '-sc_threshold', '0');
  expect(shades((await converted(source, {}, { trimStartMs: 8800, trimEndMs: 8920 })).path)).toEqual([20, 21, 22]);
});

describe('an edit list', () => {
  const picture = "color=blue:s=32x32:d=6,drawbox=c=red:t=fill:enable='between(t,1.5,3.5)'";
  const whole = make('whole.mp4', ...lavfi(picture), ...lavfi(beep(5, 6)), '-bf', '0');

  /** The index is at the end, so its boxes can grow without moving the media. */
  function showing(...stretches) {
    const list = u32(16 + 12 * stretches.length, 0x656c7374, 0, stretches.length);
    let bytes = readFileSync(whole);
    for (let at = bytes.lastIndexOf('elst') - 4; at > 0; at = bytes.lastIndexOf('elst', at) - 4) {
      const ticks = bytes.readUInt32BE(bytes.indexOf('mdhd', at) + 16);
      const rows = stretches.map(([from, to]) => u32((to - from) * 1000, from * ticks, 0x10000));
      for (const parent of ['edts', 'trak', 'moov']) {
        const start = bytes.lastIndexOf(parent, at) - 4;
        bytes.writeUInt32BE(bytes.readUInt32BE(start) + 12 * (stretches.length - 1), start);
      }
      bytes = Buffer.concat([bytes.subarray(0, at), list, ...rows, bytes.subarray(at + 28)]);
    }
    return save('cut.mp4', bytes);
  }

  test.each([
    ['start', [[4, 6]], 2],
    [
      'middle',
      [
        [0, 1],
        [4, 6],
      ],
      3,
    ],
    ['end', [[0, 1]], 1],
  ])('that cuts the %s leaves nothing of it in the file', async (_, stretches, length) => {
    const { path, streams } = await converted(showing(...stretches));
    expect(frameColours(path).filter(([red]) => red > 100)).toEqual([]);
    expect(Number(streams[0].nb_frames)).toBe(25 * length);
    expect(secondsHeard(path)).toBeCloseTo(length, 1);
  });

  test('is followed by extracted sound, and by a trim', async () => {
    expect(secondsHeard((await converted(showing([4, 6]), { format: 'aac' })).path)).toBeCloseTo(2, 0.9);
    const { path } = await converted(showing([0, 1], [4, 6]), {}, { trimStartMs: 1600 });
    expect(beepSecond(path)).toBeCloseTo(0.4, 1);
  });
});

test.each([0, 5000])('a last frame stays while the sound plays on, from %i ms', async (trimStartMs) => {
  const song = make('song.mp4', ...lavfi('color=red:s=32x32:r=1:d=1'), ...lavfi(beep(6, 8)));
  const { path, streams } = await converted(song, { quality: 70, format: 'mov' }, { trimStartMs });
  expect(streams.map(({ duration }) => Math.round(duration))).toEqual([0, 1].map(() => 8 - trimStartMs / 1000));
  expect(frameColours(path).at(-1)[0]).toBeGreaterThan(240);
  expect(beepSecond(path)).toBeCloseTo(6 - trimStartMs / 1000, 1);
});

test('recordings joined end to end play one after the other, although the clock restarts', async () => {
  const part = (colour, at) =>
    make('part.ts', ...lavfi(`color=${colour}:s=32x32:d=3`), ...lavfi(beep(at, 3)), '-c:v', 'libx264', '-c:a', 'aac');
  const source = joined('both.ts', part('blue', 9), part('red', 1));
  expect(Math.abs((await probeFile(source)).durationMs - 6000)).toBeLessThan(200);
  expect(Math.abs(beepSecond((await converted(source)).path) - 4)).toBeLessThan(0.2);
  expect(frameColours((await converted(source, {}, { trimStartMs: 3500 })).path)[0][0]).toBeGreaterThan(240);
});

test('the length of a result is that of the tracks that it uses', async () => {
  const source = await probeFile(make('early.mp4', ...lavfi('color=s=32x32:d=4'), ...lavfi(beep(0, 2))));
  const lengths = [{}, { extractAudio: true }, { extractAudio: true, speed: 2 }, { mute: true, trimStartMs: 1000 }];
  expect(lengths.map((edit) => resultDurationMs(source, { ...NO_EDITS, ...edit }))).toEqual([4000, 2000, 1000, 3000]);
});

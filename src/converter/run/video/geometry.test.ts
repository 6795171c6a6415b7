import { readFileSync, writeFileSync } from 'node:fs';

import { probeFile } from '../../../../test-support/engine';
import { converted, lavfi, make } from '../../../../test-support/timed';
import {
  addCleanAperture,
  expectColour,
  markEquirectangular,
  meanDifference,
  rgbOf,
  setDisplayMatrix,
} from '../../../../test-support/video';

/** Sharp squares of uneven greys, which show a shift by one pixel, under smooth colours. */
const SQUARES = 'mod(37*floor(X/5)*floor(X/5)+91*floor(Y/5)*floor(Y/5+1),120)';
const PATTERN = lavfi(`color=s=160x96:d=0.2,geq=lum='70+${SQUARES}':cb=110+X/2:cr=110+Y/2`);
const BEST = { quality: 100 };
const ODD_CROP = { x: 17, y: 11, w: 60, h: 40 };

const expectPicture = (path, reference, filters) =>
  expect(meanDifference(rgbOf(path), rgbOf(reference, filters))).toBeLessThan(4);

test.each(['yuv420p10le', 'yuv422p12le', 'yuv411p', 'nv12'])('%s is cropped at odd pixels exactly', async (format) => {
  const source = make('clip.nut', ...PATTERN, '-pix_fmt', format, '-c:v', 'rawvideo');
  const isPlanar = /p(\d\dle)?$/.test(format);
  const readable = make(isPlanar ? 'clip.mkv' : 'clip.avi', '-i', source, '-c:v', isPlanar ? 'ffv1' : 'rawvideo');
  const { path } = await converted(readable, BEST, { crop: ODD_CROP });
  expectPicture(path, source, 'crop=60:40:17:11');
});

test.each([
  [[-1, 0, 0, 1], 90],
  [[-1, 0, 0, -1], 0],
  [[0, 1, 1, 0], 0],
  [[0, 1, -1, 0], 180],
  [[0, -1, -1, 0], 90],
])('stored with the matrix %j and rotated by %d, the crop is of what was seen', async (matrix, rotation) => {
  const source = setDisplayMatrix(make('clip.mov', ...PATTERN), matrix);
  const { path, streams } = await converted(source, BEST, { rotation, crop: ODD_CROP });
  expect(streams[0].side_data_list).toBeUndefined();
  expectPicture(path, source, `${'transpose=clock,'.repeat(rotation / 90)}crop=60:40:17:11`);
});

test('wide pixels become square, and the crop counts square ones', async () => {
  const source = make('clip.mp4', ...PATTERN, '-vf', 'setsar=2');
  const { path } = await converted(source, BEST, { crop: { x: 200, y: 10, w: 100, h: 60 } });
  expectPicture(path, source, 'scale=320:96,crop=100:60:200:10');
});

describe('an aperture', () => {
  const whole = make('whole.mov', ...PATTERN);
  const withAperture = () => addCleanAperture(make('clip.mov', '-i', whole, '-c', 'copy'), 120, 80, -7, 2);

  test('is all that an untouched video shows', async () => {
    const { path } = await converted(withAperture(), { format: 'mov' });
    expectPicture(path, whole, 'crop=120:80:13:10');
    expect(readFileSync(path).includes('clap')).toBe(false);
  });

  test('comes before the stored rotation and the crop', async () => {
    const source = setDisplayMatrix(withAperture(), [0, 1, -1, 0]);
    expect(await probeFile(source)).toMatchObject({ width: 80, height: 120 });
    const { path } = await converted(source, BEST, { crop: ODD_CROP });
    expectPicture(path, whole, 'crop=120:80:13:10,transpose=clock,crop=60:40:17:11');
  });

  test('that lies outside the frame is ignored', async () => {
    const source = addCleanAperture(make('clip.mov', '-i', whole, '-c', 'copy'), 120, 80, 500, 0);
    expect(await probeFile(source)).toMatchObject({ width: 160, height: 96 });
  });

  test('is also read from Matroska', async () => {
    const source = make('clip.mkv', '-i', whole, '-c', 'copy', '-write_crc32', '0');
    const file = readFileSync(source);
    // The colour element, which follows the height, gives way to a left crop of 20 in as many bytes.
    const at = file.indexOf(Buffer.from([0x55, 0xb0]), file.indexOf(Buffer.from([0xba, 0x81, 96])));
    const length = file[at + 2] & 0x7f;
    file.set([0x54, 0xcc, file[at + 2], ...Array(length - 1).fill(0), 20], at);
    writeFileSync(source, file);
    expectPicture((await converted(source, BEST)).path, whole, 'crop=140:96:20:0');
  });
});

describe('when the frame size changes midway', () => {
  function changingTo(size) {
    const halves = 'drawbox=w=iw/2:c=blue:t=fill';
    const parts = ['160x96', size].map((each, second) =>
      make('part.ts', ...lavfi(`color=white:s=${each}:d=1,${halves}`), '-bf', '0', '-output_ts_offset', `${second}`),
    );
    return make('clip.mkv', '-i', `concat:${parts.join('|')}`, '-c', 'copy');
  }
  const colourAt = (path, x) => rgbOf(path, `crop=1:1:${x}:20`, 1.5);

  test('another shape is fitted inside the first', async () => {
    const { path, streams } = await converted(changingTo('96x160'), BEST);
    expect(streams[0]).toMatchObject({ width: 160, height: 96 });
    expect(Number(streams[0].duration)).toBeCloseTo(2, 1);
    expectColour(colourAt(path, 46), [0, 0, 0]);
    expectColour(colourAt(path, 58), [0, 0, 255]);
    expectColour(colourAt(path, 102), [255, 255, 255]);
    expectColour(colourAt(path, 114), [0, 0, 0]);
  });

  test('a crop keeps the same part of the picture', async () => {
    const { path } = await converted(changingTo('80x48'), {}, { crop: { x: 61, y: 0, w: 90, h: 90 } });
    expectColour(colourAt(path, 10), [0, 0, 255], 12);
    expectColour(colourAt(path, 28), [255, 255, 255], 12);
  });
});

test.each([
  ['tv.ts', ['-c:v', 'libx264', '-preset', 'ultrafast', '-flags', '+ildct']],
  ['tape.avi', ['-c:v', 'dvvideo']],
])('interlaced, anamorphic %s becomes progressive with square pixels', async (name, codec) => {
  const movingEdge = "color=s=90x72:r=50:d=0.24,geq=lum='if(lt(X,20+4*N),235,16)':cb=128:cr=128,scale=720:576";
  const { path, streams } = await converted(
    make(name, ...lavfi(`${movingEdge},interlace=bff:0,setsar=16/15`), ...codec),
  );
  expect(streams[0]).toMatchObject({ width: 768, height: 576, sample_aspect_ratio: '1:1', field_order: 'progressive' });
  const [even, odd] = [300, 301].map((row) => rgbOf(path, `crop=768:1:0:${row}`, 0.08));
  expect(meanDifference(even, odd)).toBeLessThan(1);
});

test('360° video keeps its projection, unless it is cropped', async () => {
  const source = markEquirectangular(make('sphere.mp4', ...PATTERN));
  expect((await converted(source, BEST)).streams[0].side_data_list).toMatchObject([{ projection: 'equirectangular' }]);
  const cropped = await converted(source, BEST, { crop: ODD_CROP });
  expect([cropped.streams[0].side_data_list, cropped.codes]).toEqual([undefined, ['projectionDropped']]);
});

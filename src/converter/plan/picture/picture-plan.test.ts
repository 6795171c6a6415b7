import { encodeCommand, rawInput } from '../../ffmpeg/picture/command';
import { scaleAndTurn } from '../../ffmpeg/picture/picture';
import { NO_EDITS } from '../../model/edit';
import { recipeIn } from '../output-spec';
import { planOrThrow, prepare } from '../prepare';

const capabilities = { videoEncoders: {}, stillEncoder: 'libx265', limits: { memoryBytes: 800e6 } };
const image = {
  container: 'jpeg',
  orientation: 1,
  hasAlpha: false,
  isGrey: false,
  chromaStep: 2,
  depth: 8,
  bytesPerPixel: 1.5,
};

function plan(width, height, output, device = {}, known = {}) {
  const source = {
    kind: 'image',
    format: 'jpeg',
    width,
    height,
    image: { ...image, ...known },
    sizeBytes: 5e6,
    metadata: {},
  };
  const facts = { capabilities: { ...capabilities, ...device } };
  return planOrThrow(prepare(source, NO_EDITS, recipeIn(output, source), facts));
}

function command(format, device) {
  const encoding = plan(1001, 700, { format, quality: 50 }, device);
  const { limits } = { ...capabilities, ...device };
  const { size, pixelFormat } = encoding;
  const picture = { ...rawInput('in', size, 'rgb24', limits), size, orientation: 1 };
  return encodeCommand(scaleAndTurn(picture, size, pixelFormat), encoding, 'out', limits).join(' ');
}

test('kvazaar gets smeared 8-bit 4:2:0 tiles of 512 pixels, each a key picture', () => {
  const args = command('heic', { stillEncoder: 'libkvazaar' });
  expect(args).toContain('pad=1024:1024:0:0,fillborders=right=23:bottom=324:mode=smear');
  expect(args).toContain('scale=out_color_matrix=bt601:out_range=pc,format=yuv420p,untile=2x2');
  expect(args).toContain('-c:v libkvazaar -b:v 0 -kvazaar-params preset=veryfast,period=1,gop=0,qp=32 ');
  expect(args).not.toMatch(/-crf|x265/);
});

test('colours are stated even when nothing is resized', () => {
  expect(command('jpeg')).toContain('out_color_matrix=bt601:out_range=pc,format=yuvj420p');
  expect(command('webp')).toContain('format=bgra');
});

test('thread limits reach the decoder, the filters and x265', () => {
  const args = command('heic', { limits: { memoryBytes: 800e6, threads: { decode: 2, encode: 4 } } });
  expect(args).toContain('-filter_complex_threads 2 -threads 2 -protocol_whitelist file -f rawvideo');
  expect(args).toContain('pools=4:frame-threads=2');
});

test.each(['jpeg', 'png', 'webp', 'tiff', 'heic'])('48 megapixels fit in 800 MB as %s', (format) => {
  expect(plan(8000, 6000, { format, quality: 80 })).toMatchObject({ lowres: 0, size: { width: 8000 } });
});

test('200 megapixels shrink under Auto, and any other choice is refused with a width that works', () => {
  const auto = plan(16320, 12240, { format: 'png' });
  expect(auto).toMatchObject({ size: { width: 8160 }, notices: [{ code: 'pictureShrunkForMemory' }] });
  expect(auto.memoryBytes).toBeLessThanOrEqual(800e6);
  expect(() => plan(16320, 12240, { format: 'png', width: 16320 })).toThrow('a width of 8160 pixels');
  expect(plan(16320, 12240, { format: 'png', width: 8160 })).toMatchObject({ lowres: 1, notices: [] });
});

test('a chosen side too long for the format is explained', () => {
  expect(() => plan(20000, 500, { format: 'webp', width: 20000 })).toThrow('16383');
});

test('a gain map is a notice only where an encode loses it', () => {
  const noticesAs = (format) => plan(800, 600, { format }, {}, { hasGainMap: true }).notices.map(({ code }) => code);
  expect([noticesAs('webp'), noticesAs('jpeg')]).toEqual([['gainMapDropped'], []]);
});

test('a preset for TIFF is refused with a format that can shrink', () => {
  expect(() => plan(800, 600, { format: 'tiff', preset: 'smaller' })).toThrow(
    expect.objectContaining({ code: 'presetUnsupported', fix: { format: 'jpeg' } }),
  );
});

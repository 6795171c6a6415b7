import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { convertFile, exiftool, ffmpeg, probeFile } from '../../../../test-support/engine';
import { at, converted, drawn, noticesOf, run, setTags } from '../../../../test-support/pictures';
import { profileForPrimaries } from '../../containers/icc/profile';

const COLOURS = { R: [200, 40, 40], G: [40, 200, 40], B: [40, 40, 200], K: [0, 0, 0], W: [255, 255, 255] };

/** The size, and the colours of the four quarters in reading order, as libheif or ImageMagick shows them. */
function view(path) {
  const shown = path.endsWith('.heic') ? `${path}.png` : path;
  if (shown !== path) run('heif-convert', path, shown);
  const ppm = run('convert', shown, '-background', 'black', '-flatten', '-depth', '8', 'ppm:-');
  const [width, height] = /(\d+) (\d+)\n255\n/
    .exec(ppm.toString('latin1', 0, 200))
    .slice(1)
    .map(Number);
  const pixels = ppm.subarray(ppm.length - width * height * 3);
  const name = (x, y) => {
    const start = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
    const isNear = (key) => COLOURS[key].every((value, channel) => Math.abs(value - pixels[start + channel]) < 9);
    return Object.keys(COLOURS).find(isNear) ?? `(${pixels.subarray(start, start + 3).join()})`;
  };
  return `${width}x${height} ${name(0.25, 0.25)}${name(0.75, 0.25)}${name(0.25, 0.75)}${name(0.75, 0.75)}`;
}

function quarters(name, size, last = 'white') {
  const colour = (key) => `xc:rgb(${COLOURS[key]})`;
  const rows = `( ${colour('R')} ${colour('G')} +append ) ( ${colour('B')} xc:${last} +append )`;
  return drawn(name, `-background none ${rows} -append -scale ${size}! +repage -depth 8 -quality 95`);
}

const [png, jpeg, clear] = [quarters('a.png', '96x64'), quarters('a.jpg', '96x64'), quarters('b.png', '96x64', 'none')];

describe('formats', () => {
  test.each(['jpeg', 'png', 'webp', 'tiff', 'heic'])(
    '%s keeps an odd size, the profile and the tags',
    async (format) => {
      const source = quarters(`odd-${format}.jpg`, '601x75');
      writeFileSync(at('p3.icc'), profileForPrimaries(12));
      setTags(source, `-ICC_Profile<=${at('p3.icc')}`, '-Make=Acme', '-XMP:Title=Pier');
      const { outputUri } = await converted(source, { format, quality: 90 });
      expect(view(outputUri)).toBe('601x75 RGBW');
      expect(exiftool(outputUri)).toMatchObject({ Make: 'Acme', Title: 'Pier', ProfileDescription: 'Display P3' });
    },
  );

  test.each(Object.entries({ jpeg: 'W', heic: 'W', png: 'K', webp: 'K', tiff: 'K' }))(
    'transparency in %s shows as %s on black',
    async (format, corner) => {
      expect(view((await converted(clear, { format, quality: 90 })).outputUri)).toBe(`96x64 RGB${corner}`);
    },
  );

  test('an animated WebP gives its first frame', async () => {
    const secondNegated = ['-vf', 'format=bgra,negate=enable=n', '-frames:v', '2'];
    ffmpeg('-loop', '1', '-i', png, ...secondNegated, '-c:v', 'libwebp_anim', '-lossless', '1', at('moving.webp'));
    const job = await converted(at('moving.webp'), { format: 'png' });
    expect([noticesOf(job), view(job.outputUri)]).toEqual([['animationDropped'], '96x64 RGBW']);
  });
});

describe('pixel layouts', () => {
  test.each([
    ['cmyk.jpg', ['-colorspace', 'CMYK', '-quality', '95'], '96x64 RGBW'],
    ['cmyk.tif', ['-colorspace', 'CMYK', '-compress', 'LZW'], '96x64 RGBW'],
    ['deep.tif', ['-type', 'TrueColor', '-depth', '16'], '96x64 RGBW'],
    ['deep.png', ['-define', 'png:format=png48'], '96x64 RGBW'],
    ['grey.png', ['-colorspace', 'Gray', '-threshold', '90%'], '96x64 KKKW'],
    ['four-channel.bmp', ['-type', 'TrueColorAlpha'], '96x64 RGBW'],
    ['turned.tif', ['-type', 'TrueColor', '-orient', 'RightTop'], '64x96 BRWG'],
  ])('%s keeps its colours', async (name, options, expected) => {
    run('convert', png, ...options, at(name));
    for (const format of ['jpeg', 'tiff']) {
      expect(view((await converted(at(name), { format, quality: 90 })).outputUri)).toBe(expected);
    }
  });
});

describe('geometry', () => {
  const UPRIGHT = ['RGBW', 'GRWB', 'WBGR', 'BWRG', 'RBGW', 'BRWG', 'WGBR', 'GWRB'];
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i is applied', async (orientation) => {
    const source = at(`turned-${orientation}.jpg`);
    copyFileSync(jpeg, source);
    setTags(source, `-Orientation=${orientation}`);
    const { outputUri } = await converted(source, { format: 'png' });
    expect(view(outputUri)).toBe(`${orientation < 5 ? '96x64' : '64x96'} ${UPRIGHT[orientation - 1]}`);
  });

  test('rotation comes before the crop, and the crop before scaling', async () => {
    const edit = { rotation: 90, crop: { x: 0, y: 0, w: 64, h: 48 } };
    expect(view((await converted(png, { format: 'png', width: 32 }, edit)).outputUri)).toBe('32x24 BRBR');
  });
});

describe('HEIC input', () => {
  test('a grid is joined', async () => {
    const heic = await converted(quarters('wide.png', '1100x600'), { format: 'heic' });
    expect(view((await converted(heic.outputUri, { format: 'png' })).outputUri)).toBe('1100x600 RGBW');
  });

  test('the profile is carried over byte for byte', async () => {
    const icc = Buffer.from(profileForPrimaries(9));
    writeFileSync(at('wide.icc'), icc);
    const source = quarters('wide.jpg', '96x64');
    setTags(source, `-ICC_Profile<=${at('wide.icc')}`);
    const heic = await converted(source, { format: 'heic' });
    const { outputUri } = await converted(heic.outputUri, { format: 'jpeg', metadata: {} });
    expect(run('exiftool', '-b', '-ICC_Profile', outputUri)).toEqual(icc);
  });

  test.each([
    ['irot', 1, '64x96 GWRB'],
    ['irot', 3, '64x96 BRWG'],
    ['imir', 0, '96x64 BWRG'],
    ['imir', 1, '96x64 GRWB'],
  ])('%s %i is applied', async (type, value, expected) => {
    const bytes = readFileSync((await converted(png, { format: 'heic' })).outputUri);
    // The transform takes the place of an optional property.
    bytes.write(type + String.fromCharCode(value), bytes.indexOf('pixi'));
    writeFileSync(at('transformed.heic'), bytes);
    expect(view((await converted(at('transformed.heic'), { format: 'png' })).outputUri)).toBe(expected);
  });

  test('the alpha item is merged', async () => {
    ffmpeg('-i', clear, '-pix_fmt', 'rgba', at('rgba.png'));
    run('heif-enc', '-q', '90', at('rgba.png'), '-o', at('clear.heic'));
    expect(view((await converted(at('clear.heic'), { format: 'png' })).outputUri)).toBe('96x64 RGBK');
  });
});

describe('frames', () => {
  const colours = 'color=0xc82828:32x32:4:d=0.5[r];color=0x28c828:32x32:4:d=0.5[g];color=0x2828c8:32x32:4:d=0.5[b]';
  const [gif, mp4] = [
    drawn('clip.gif', '-delay 50 -size 32x32', ...[...'RGB'].map((key) => `xc:rgb(${COLOURS[key]})`)),
    at('clip.mp4'),
  ];
  beforeAll(() => ffmpeg('-filter_complex', `${colours};[r][g][b]concat=3`, mp4));

  test.each([
    [0, 'RRRR'],
    [499, 'RRRR'],
    [500, 'GGGG'],
    [1495, 'BBBB'],
  ])('the frame on screen at %i ms is taken', async (stillFrameMs, expected) => {
    for (const source of [gif, mp4]) {
      const { outputUri } = await converted(source, { format: 'png' }, { gifMode: 'still', stillFrameMs });
      expect(view(outputUri)).toBe(`32x32 ${expected}`);
    }
  });
});

test('removing tags leaves a JPEG’s coded picture and orientation alone', async () => {
  const source = at('tagged.jpg');
  copyFileSync(jpeg, source);
  setTags(source, '-Orientation=6', '-Make=Acme');
  const { outputUri, encodes } = await converted(source, { format: 'jpeg', metadata: {} });
  const { Make, Orientation } = exiftool(outputUri);
  expect({ encodes, Make, Orientation }).toEqual({ encodes: 0, Make: undefined, Orientation: 6 });
  expect(readFileSync(outputUri).subarray(-200)).toEqual(readFileSync(source).subarray(-200));
});

describe('a busy picture', () => {
  const busy = at('busy.jpg');
  beforeAll(() => ffmpeg('-f', 'lavfi', '-i', 'testsrc2=1024x512,noise=alls=12', '-frames:v', '1', '-q:v', '2', busy));

  test.each(['jpeg', 'webp', 'heic'])('fits a target as %s, tags included', async (format) => {
    const metadata = { comment: 'x'.repeat(900) };
    const { outputSizeBytes } = await converted(busy, { format, targetSizeBytes: 30_000, metadata });
    expect(outputSizeBytes).toBeLessThanOrEqual(30_000);
    expect(outputSizeBytes).toBeGreaterThan(25_500);
  });

  test.each(['jpeg', 'png'])('fails as %s when it is cut off', async (format) => {
    writeFileSync(at('cut.jpg'), readFileSync(busy).subarray(0, 50_000));
    expect(await convertFile(at('cut.jpg'), { output: { format } })).toMatchObject({
      status: 'failed',
      error: expect.stringMatching(/damaged/),
    });
  });
});

test('a cut-off PNG is refused by the probe', async () => {
  writeFileSync(at('cut.png'), readFileSync(png).subarray(0, -40));
  await expect(probeFile(at('cut.png'))).rejects.toMatchObject({ code: 'cutOff' });
});

describe.each(['none', 'JPEG'])('a JPEG with interlacing %s', (interlacing) => {
  const whole = () => readFileSync(drawn(`${interlacing}.jpg`, png, `-quality 95 -interlace ${interlacing}`));

  test.each(['jpeg', 'png'])('converts to %s with no end marker', async (format) => {
    writeFileSync(at('open.jpg'), whole().subarray(0, -2));
    expect(view((await converted(at('open.jpg'), { format })).outputUri)).toBe('96x64 RGBW');
  });

  test('converts with a clip in place of its end marker', async () => {
    ffmpeg('-f', 'lavfi', '-i', 'testsrc2=64x64:d=1', at('trailer.mp4'));
    writeFileSync(at('panorama.jpg'), Buffer.concat([whole().subarray(0, -2), readFileSync(at('trailer.mp4'))]));
    expect(view((await converted(at('panorama.jpg'), { format: 'png' })).outputUri)).toBe('96x64 RGBW');
  });
});

test('a progressive JPEG that is cut off between two scans is refused', async () => {
  const bytes = readFileSync(drawn('progressive.jpg', png, '-interlace JPEG'));
  writeFileSync(at('early.jpg'), bytes.subarray(0, bytes.lastIndexOf(Buffer.of(0xff, 0xda))));
  await expect(probeFile(at('early.jpg'))).rejects.toMatchObject({ code: 'cutOff' });
});

test('a picture over the pixel limit is refused by the probe', async () => {
  const bytes = readFileSync(png);
  bytes.writeUInt32BE(16_000, 16);
  bytes.writeUInt32BE(16_000, 20);
  writeFileSync(at('huge.png'), bytes);
  await expect(probeFile(at('huge.png'))).rejects.toThrow('250 megapixels');
});

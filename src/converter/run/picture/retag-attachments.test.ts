import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, exiftool, probeFile, tempDir } from '../../../../test-support/engine';
import {
  appleNotes,
  be32,
  bytesOf,
  clip,
  exifWithNotes,
  extracted,
  googleDirectory,
  multiPicture,
  picture,
  PLACE,
  retagged,
  samsungTrailer,
  saved,
  segment,
  tagged,
  tagLines,
  without,
  withSegments,
  xmp,
  xmpSegment,
} from '../../../../test-support/tagged-files';
import { assembleHeif } from '../../containers/heif/assemble';
import { itemData, readItems } from '../../containers/heif/items';
import { tagItems } from '../../containers/heif/tag-items';
import { pngChunk } from '../../containers/png';

const removeAll = () => ({});
const editTitle = (rows) => ({ ...rows, title: 'Pier' });
const scanOf = (pattern) => picture('jpeg', pattern).subarray(-300);
const textOf = (path) => readFileSync(path, 'latin1');
const appleLines = (path) => tagLines(path).filter((line) => line.startsWith('[Apple]'));
const APPLE_HEADROOM = ['[Apple] HDRHeadroom : 1.25', '[Apple] HDRGain : 0.5'];

const located = tagged(picture('jpeg'), ...PLACE);
const inner = (pattern, ...segments) =>
  withSegments(tagged(picture('jpeg', pattern), ...PLACE, '-Model=secret model'), ...segments);
const iphone = tagged(withSegments(picture('jpeg'), segment(0xe1, 'Exif\0\0', exifWithNotes(appleNotes))), ...PLACE);

describe('an Ultra HDR motion photo', () => {
  const gainMap = inner('rgbtestsrc', xmpSegment('hdrgm:Version="1.0" hdrgm:GainMapMax="2.5" maker:Place="secret"'));
  const directory = googleDirectory({ GainMap: gainMap, MotionPhoto: clip() });
  const main = withSegments(located, xmpSegment('hdrgm:Version="1.0" GCamera:MotionPhoto="1"', directory));
  const source = saved('motion.jpg', multiPicture(main, [0, gainMap]), clip());

  function expectGainMap(path, semantics) {
    const found = extracted(path, 'MPImage2');
    expect(found.subarray(-300)).toEqual(scanOf('rgbtestsrc'));
    expect(found.toString('latin1')).toMatch(/^\xff\xd8.* hdrgm:GainMapMax="2.5"/s);
    const lines = tagLines(path);
    const valuesOf = (name) =>
      lines
        .filter((line) => line.includes(name))
        .map((line) => line.split(' : ')[1])
        .join(', ');
    expect(lines).toContain('[XMP-hdrgm] Version : 1.0');
    expect(valuesOf('DirectoryItemSemantic')).toBe(semantics);
    expect(valuesOf('DirectoryItemLength').split(', ')[1]).toBe(String(found.length));
  }

  test.each([
    ['untouched', undefined],
    ['with a new title', editTitle],
  ])('keeps its gain map and clip, %s', async (_, change) => {
    const output = await retagged(source, change);
    expectGainMap(output, 'Primary, GainMap, MotionPhoto');
    expect(readFileSync(output).subarray(-clip().length)).toEqual(clip());
    expect(textOf(output)).toContain('GCamera:MotionPhoto="1"');
  });

  test.each([
    ['Remove all', removeAll],
    ['removing the location', without('location')],
    ['changing the location', (rows) => ({ ...rows, location: '1, 2' })],
  ])('keeps only its gain map after %s', async (_, change) => {
    const output = await retagged(source, change);
    expectGainMap(output, 'Primary, GainMap');
    expect(textOf(output)).not.toMatch(/secret|ftyp|GCamera/);
    expect(extracted(output, 'MPImage2').includes('Exif')).toBe(false);
  });

  test('loses its clip alone, and the estimate says so', async () => {
    const metadata = without('motionClip')((await probeFile(source)).metadata);
    const job = await convertFile(source, { output: { format: 'jpeg', metadata } });
    expect(textOf(job.outputUri)).not.toMatch(/ftyp|MotionPhoto/);
    expect(exiftool(job.outputUri).GPSLatitude).toBe(48.8577);
    expect(job.estimatedBytes / job.outputSizeBytes).toBeCloseTo(1, 1);
  });

  test('is known to have a gain map, and has no rows after Remove all', async () => {
    expect((await probeFile(await retagged(source, removeAll))).metadata).toEqual({});
    expect((await probeFile(source)).image.hasGainMap).toBe(true);
  });
});

test('a gain map after ISO 21496-1 survives Remove all', async () => {
  const [version, values] = ['', 'the values'].map((text) =>
    segment(0xe2, 'urn:iso:std:iso:ts:21496:-1\0', be32(0), text),
  );
  const source = saved('iso.jpg', multiPicture(withSegments(located, version), [0, inner('rgbtestsrc', values)]));
  const output = await retagged(source, removeAll);
  expect(readFileSync(output).includes(version)).toBe(true);
  expect(extracted(output, 'MPImage2').includes(values)).toBe(true);
  expect(textOf(output)).not.toMatch(/Exif/);
});

test("a PNG's gain map survives Remove all, without its own tags", async () => {
  function withChunk(png, chunk) {
    const pixels = png.indexOf('IDAT') - 4;
    return bytesOf(png.subarray(0, pixels), chunk, png.subarray(pixels));
  }
  const values = bytesOf(pngChunk('gmAP', bytesOf('the values')));
  const gainMap = withChunk(tagged(picture('png', 'rgbtestsrc'), '-Model=secret model'), values);
  const output = await retagged(saved('hdr.png', withChunk(picture('png'), pngChunk('gdAT', gainMap))), removeAll);
  const bare = withChunk(picture('png', 'rgbtestsrc'), values);
  expect(readFileSync(output).includes(bytesOf(pngChunk('gdAT', bare)))).toBe(true);
  expect(textOf(output)).not.toMatch(/secret/);
});

describe("an iPhone's JPEG with a preview, a gain map and a depth map", () => {
  const source = saved(
    'iphone.jpg',
    multiPicture(
      iphone,
      [0x010001, picture('jpeg', 'smptebars')],
      [0, inner('rgbtestsrc', xmpSegment('HDRGainMap:HDRGainMapVersion="65536"'))],
      [0, inner('testsrc', xmpSegment('depthData:Accuracy="relative" photoshop:City="secret"'))],
    ),
  );
  const picturesIn = (path) =>
    ['smptebars', 'rgbtestsrc', 'testsrc'].filter((pattern) => readFileSync(path).includes(scanOf(pattern)));

  test('keeps both maps without its location, and no tag inside them', async () => {
    const output = await retagged(source, without('location'));
    expect(picturesIn(output)).toEqual(['rgbtestsrc', 'testsrc']);
    expect(extracted(output, 'MPImage3').includes('depthData:Accuracy="relative"')).toBe(true);
    expect(textOf(output)).not.toMatch(/secret/);
  });

  test('keeps the gain map after Remove all, with maker notes of its two values', async () => {
    const output = await retagged(source, removeAll);
    expect(picturesIn(output)).toEqual(['rgbtestsrc']);
    expect(appleLines(output)).toEqual(APPLE_HEADROOM);
    expect((await probeFile(output)).metadata).toEqual({});
  });
});

describe('a HEIC with a thumbnail, gain maps, a depth map and a clip', () => {
  const property = (type, ...body) => ({
    box: { type, body: bytesOf(be32(0), ...body) },
    isEssential: type === 'auxC',
  });
  const links = (type, ...ids) => ids.map((to) => ({ type, to }));
  function coded(id, pattern, references = [], ...properties) {
    const file = readItems(picture('heic', pattern));
    const { associations, type } = file.primary;
    return {
      id,
      type,
      isHidden: id > 1,
      references,
      associations: [...associations, ...properties],
      data: [itemData(file, file.primary)],
    };
  }
  const main = coded(1, 'testsrc2', [], property('udes', 'en\0secret caption\0\0\0'));
  const layers = {
    thumbnail: coded(2, 'smptebars', links('thmb', 1)),
    appleGainMap: coded(
      3,
      'rgbtestsrc',
      links('auxl', 1),
      property('auxC', 'urn:com:apple:photo:2020:aux:hdrgainmap\0'),
    ),
    depthMap: coded(4, 'testsrc', links('auxl', 1), property('auxC', 'urn:mpeg:hevc:2015:auxid:2\0')),
    isoGainMap: coded(5, 'yuvtestsrc'),
    toneMap: {
      ...main,
      id: 6,
      type: 'tmap',
      references: links('dimg', 1, 5),
      data: [bytesOf('the values')],
      isInline: true,
    },
  };
  const still = bytesOf(
    ...assembleHeif({
      brands: bytesOf('heic', be32(0), 'mif1heic'),
      primaryId: 1,
      items: [
        main,
        ...Object.values(layers),
        ...tagItems({ exif: extracted(saved('iphone.jpg', iphone), 'EXIF') }, [1], 7),
        ...tagItems({ xmp: bytesOf(xmp('HDRGainMap:HDRGainMapVersion="65536" maker:Place="secret"')) }, [3], 8),
        ...tagItems({ exif: extracted(saved('inner.jpg', inner('testsrc')), 'EXIF') }, [4], 9),
      ],
      groups: [{ id: 10, type: 'altr', members: [6, 1], associations: [] }],
    }),
    be32(20),
    'mdatleft behind!',
  );
  const pointer = samsungTrailer(0x0a30, 'MotionPhoto_Data', bytesOf('mpv2', be32(still.length + 8, clip().length)));
  const source = saved(
    'photo.heic',
    still,
    be32(16 + clip().length + pointer.length),
    'mpvd',
    clip(),
    be32(8 + pointer.length),
    'sefd',
    pointer,
  );
  const layersIn = (path) => Object.keys(layers).filter((name) => readFileSync(path).includes(layers[name].data[0]));

  /** The main picture and each auxiliary one, as libheif decodes them. */
  function decoded(path) {
    const dir = tempDir();
    execFileSync('heif-convert', ['--with-aux', path, join(dir, 'out.png')]);
    return Object.fromEntries(
      readdirSync(dir).map((name) => [name, execFileSync('identify', ['-format', '%#', join(dir, name)]).toString()]),
    );
  }

  test('keeps all but the thumbnail and unreferenced data with a new title, and its clip is where Samsung says', async () => {
    const output = await retagged(source, editTitle);
    expect(layersIn(output)).toEqual(['appleGainMap', 'depthMap', 'isoGainMap', 'toneMap']);
    expect(Object.keys(decoded(source))).toHaveLength(3);
    expect(decoded(output)).toEqual(decoded(source));
    expect(textOf(output)).not.toMatch(/left behind/);
    const bytes = readFileSync(output);
    const start = bytes.readUInt32BE(bytes.indexOf('mpv2') + 4);
    expect(bytes.subarray(start, start + clip().length)).toEqual(clip());
  });

  test.each([
    ['removing the location', without('location'), ['appleGainMap', 'depthMap', 'isoGainMap', 'toneMap']],
    ['Remove all', removeAll, ['appleGainMap', 'isoGainMap', 'toneMap']],
  ])('keeps its HDR after %s, and nothing that could hold the place', async (_, change, kept) => {
    const output = await retagged(source, change);
    expect(layersIn(output)).toEqual(kept);
    expect(Object.keys(decoded(output)).join()).toMatch(/hdrgainmap/);
    expect(readFileSync(output).includes(bytesOf('altr', be32(0, 10, 2, 6, 1)))).toBe(true);
    expect(appleLines(output)).toEqual(APPLE_HEADROOM);
    expect(tagLines(output).filter((line) => /^\[(XMP|GPS)/.test(line))).toEqual([
      '[XMP-HDRGainMap] HDRGainMapVersion : 65536',
    ]);
    expect(textOf(output)).not.toMatch(/secret|moov/);
  });
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { convertFile, exiftool, probeFile } from '../../../../test-support/engine';
import {
  be16,
  be32,
  bytesOf,
  exifWithNotes,
  extracted,
  missingFrom,
  picture,
  PLACE,
  retagged,
  saved,
  segment,
  tagged,
  tagLines,
  without,
  withSegments,
  xmp,
  xmpSegment,
} from '../../../../test-support/tagged-files';
import { latin1 } from '../../containers/bytes';
import { profileForPrimaries } from '../../containers/icc/profile';
import { readIccTags, textTags, writeProfile } from '../../containers/icc/tags';

const FORMATS = ['jpeg', 'png', 'webp', 'tiff', 'heic'];
/** Where things lie in the file, and all that describes a thumbnail. */
const LAYOUT = /^\[IFD1\]|StripOffsets|MediaData|^\[(QuickTime|Meta)\]|Thumbnail|CurrentIPTCDigest/;
const thumbnail = picture('jpeg', 'smptebars');
const pixelsOf = (path) => execFileSync('convert', ['-quiet', path, '-depth', '8', 'rgb:-']);

/** As Canon's do, these notes point to their values by offsets from the start of the EXIF block. */
const canonNotes = (start) =>
  bytesOf(be16(1, 7, 2), be32(16, start + 18, 0), 'secret firmware\0', 'by Ada Lovelace\0', thumbnail);

function photo(format) {
  const notes = withSegments(picture('jpeg'), segment(0xe1, 'Exif\0\0', exifWithNotes(canonNotes)));
  const bytes = tagged(
    picture(format),
    ...['-tagsFromFile', saved('notes.jpg', tagged(notes, '-Make=Canon')), '-MakerNotes', '-Make', '-Model=EOS 1'],
    ...[
      ...PLACE,
      '-GPSMapDatum=secret datum',
      '-DateTimeOriginal=2019:03:04 05:06:07',
      '-EXIF:ModifyDate=2021:02:03 04:05:06',
    ],
    ...['-ExposureTime=0.0123', '-SubjectArea=1 2', '-HostComputer=secret host', '-Artist=Ada Lovelace'],
    ...['-XMP-dc:Title=Pier', '-XMP:City=secret city', '-XMP:CaptionWriter=Ada Lovelace', '-XMP-crs:Contrast=25'],
    ...[`-XMP:ThumbnailImage<=${saved('small.jpg', thumbnail)}`],
    ...(format === 'tiff' ? [] : [`-IFD1:ThumbnailImage<=${saved('small.jpg', thumbnail)}`]),
  );
  return saved(`photo.${format}`, bytes);
}

describe.each(FORMATS)('a copied %s', (format) => {
  const source = photo(format);
  const before = tagLines(source).filter((line) => !LAYOUT.test(line));
  function changesIn(output) {
    const after = tagLines(output).filter((line) => !LAYOUT.test(line));
    return { gone: missingFrom(after, before), added: missingFrom(before, after) };
  }

  test('changes only the edited tags, keeps its pixels and loses its thumbnails', async () => {
    expect(before).toContain('[Canon] CanonFirmwareVersion : secret firmware');
    const model = 'A much longer name, which pushes every later value on';
    const output = await retagged(source, (rows) => ({ ...rows, model, title: 'Été' }));
    const { gone, added } = changesIn(output);
    expect(gone.sort()).toEqual(['[IFD0] Model : EOS 1', '[XMP-dc] Title : Pier']);
    expect(added.sort()).toEqual([`[IFD0] Model : ${model}`, '[XMP-dc] Title : Été']);
    expect(tagLines(output).join()).not.toMatch(/Thumbnail/);
    expect(readFileSync(output).includes(thumbnail.subarray(-200))).toBe(false);
    expect(pixelsOf(output).equals(pixelsOf(source))).toBe(true);
  });

  test('without its location has no byte of the rows that could hold it, and keeps the others exact', async () => {
    const output = await retagged(source, without('location'));
    expect(readFileSync(output, 'latin1')).not.toMatch(/secret/);
    const { gone, added } = changesIn(output);
    expect(
      missingFrom(
        gone,
        before.filter((line) => /^\[(GPS|Canon)\]/.test(line)),
      ),
    ).toEqual([]);
    expect(gone.join()).not.toMatch(/Model|Date|ExposureTime|Artist|Title/);
    expect(added).toEqual([]);
  });

  test('has no rows after Remove all', async () => {
    const output = await retagged(source, () => ({}));
    expect((await probeFile(output)).metadata).toEqual({});
    expect(readFileSync(output, 'latin1')).not.toMatch(/secret|Canon|2019|Ada |xmpmeta/);
  });
});

describe('a JPEG', () => {
  const source = photo('jpeg');

  test.each([
    ['makerNotes', /^\[Canon\]/, /HostComputer/],
    ['otherFields', /HostComputer/, /^\[Canon\]/],
  ])('loses its %s alone', async (row, removed, kept) => {
    const lines = tagLines(await retagged(source, without(row)));
    expect(lines).not.toContainEqual(expect.stringMatching(removed));
    expect(lines).toEqual(expect.arrayContaining([expect.stringMatching(kept), '[GPS] GPSLatitude : 48.8577']));
  });

  test.each(['jpeg', 'png'])('without its date modified gets no other in its place, as %s', async (format) => {
    const metadata = without('modified')((await probeFile(source)).metadata);
    const { outputUri } = await convertFile(source, { output: { format, metadata } });
    expect(tagLines(outputUri).filter((line) => /Date/.test(line))).toEqual([
      '[ExifIFD] DateTimeOriginal : 2019:03:04 05:06:07',
    ]);
  });

  test('loses a removed name and a thumbnail also inside its maker notes and other fields', async () => {
    const exif = segment(0xe1, 'Exif\0\0', exifWithNotes(canonNotes));
    const names = xmpSegment(
      'photoshop:Credit="Ada Lovelace" photoshop:CaptionWriter="Ada Lovelace" maker:Mode="Night"',
    );
    const output = await retagged(saved('in.jpg', withSegments(picture('jpeg'), exif, names)), without('credit'));
    expect(readFileSync(output, 'latin1')).toMatch(/secret firmware.*Night/s);
    expect(readFileSync(output, 'latin1')).not.toMatch(/Lovelace/);
    expect(readFileSync(output).includes(thumbnail.subarray(-200))).toBe(false);
  });

  test('gets an edited row in each block that held it', async () => {
    const fields = ['-EXIF:Artist=Ada', '-XMP:Creator=Ada', '-XMP:Creator=Bob', '-IPTC:By-line=Ada', '-IPTC:Urgency=2'];
    const path = saved('in.jpg', tagged(picture('jpeg'), ...fields, '-Comment=Old', '-XMP:CreatorWorkEmail=a@b.c'));
    const output = await retagged(path, (rows) => ({ ...rows, artist: 'Eve', comment: 'New', artistPhone: '555' }));
    expect(
      missingFrom(tagLines(path), tagLines(output))
        .filter((line) => !LAYOUT.test(line))
        .sort(),
    ).toEqual([
      '[File] Comment : New',
      '[IFD0] Artist : Eve',
      '[IPTC] By-line : Eve',
      '[XMP-dc] Creator : Eve',
      '[XMP-iptcCore] CreatorWorkTelephone : 555',
    ]);
    expect(exiftool(output)).toMatchObject({ Urgency: 2, CreatorWorkEmail: 'a@b.c' });
  });

  test('lists a location in its extended XMP, and loses it from there', async () => {
    const guid = 'A'.repeat(32);
    const packet = xmp(
      `exif:GPSLatitude="12,30.0S" exif:GPSLongitude="130,15.0E" photoshop:Credit="Ada" maker:Log="${'x'.repeat(70_000)}"`,
    );
    const pieces = [0, 60_000].map((at) =>
      segment(
        0xe1,
        'http://ns.adobe.com/xmp/extension/\0',
        guid,
        be32(packet.length, at),
        packet.slice(at, at + 60_000),
      ),
    );
    const path = saved(
      'in.jpg',
      withSegments(picture('jpeg'), xmpSegment(`xmpNote:HasExtendedXMP="${guid}"`), ...pieces),
    );
    expect(tagLines(await retagged(path)).sort()).toEqual(tagLines(path).sort());
    const output = await retagged(path, without('location'));
    expect(readFileSync(output, 'latin1')).not.toMatch(/GPS|xxx|secret/);
    expect(exiftool(output).Credit).toBe('Ada');
  });

  test('lists a second comment or caption, which no row shows, as other fields', async () => {
    const shown = ['-UserComment=Été', '-EXIF:ImageDescription=Pier'];
    const path = saved(
      'in.jpg',
      tagged(picture('jpeg'), ...PLACE, ...shown, '-Comment=secret', '-XMP:Description=secret'),
    );
    const output = await retagged(path, without('location'));
    expect(readFileSync(output, 'latin1')).not.toMatch(/secret/);
    expect(exiftool(output)).toMatchObject({ UserComment: 'Été', ImageDescription: 'Pier' });
  });

  test('lists an unknown segment and trailer as other fields', async () => {
    const path = saved('in.jpg', withSegments(picture('jpeg'), segment(0xe5, 'secret block')), 'secret trailer');
    expect((await probeFile(path)).metadata).toEqual({ otherFields: '2 fields' });
    expect(readFileSync(await retagged(path), 'latin1')).toMatch(/secret block.*secret trailer$/s);
    expect(readFileSync(await retagged(path, () => ({ title: 'New' })), 'latin1')).not.toMatch(/secret/);
  });
});

describe("a screenshot's profile", () => {
  const p3 = profileForPrimaries(12);
  const names = { ...textTags(4, 'DELL U2720Q', 'None'), mmod: latin1('mmod\0\0\0\0SERIAL42') };
  const profile = saved('monitor.icc', writeProfile(p3.subarray(8, 24), { ...readIccTags(p3), ...names }));
  const png = saved('shot.png', tagged(picture('png'), `-ICC_Profile<=${profile}`, '-ProfileName=DELL U2720Q'));

  function expectAnonymous(path) {
    expect(exiftool(path).RedMatrixColumn).toBe(exiftool(profile).RedMatrixColumn);
    const text = bytesOf(readFileSync(path), extracted(path, 'ICC_Profile')).toString('latin1').replaceAll('\0', '');
    expect(text).not.toMatch(/DELL|SERIAL/);
  }

  test.each(FORMATS)('names the monitor in a %s, until Remove all on a copy', async (format) => {
    const { outputUri } = await convertFile(png, { output: { format } });
    expect((await probeFile(outputUri)).metadata).toEqual({ monitor: 'DELL U2720Q' });
    expectAnonymous(await retagged(outputUri, () => ({})));
  });

  test.each(['jpeg', 'heic'])('loses the name with Remove all on an encode to %s', async (format) => {
    expectAnonymous((await convertFile(png, { output: { format, metadata: {} } })).outputUri);
  });
});

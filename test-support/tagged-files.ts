// Pictures with what cameras put beside them. JPEG's parts are built byte by byte here, apart from the app's writers.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, ffmpeg, probeFile, tempDir } from './engine';

export const PLACE = ['-GPSLatitude=48.8577', '-GPSLatitudeRef=N', '-GPSLongitude=2.295', '-GPSLongitudeRef=E'];

export const bytesOf = (...parts) =>
  Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part))));

const numbers =
  (width, write) =>
  (...values) =>
    bytesOf(
      ...values.map((value) => {
        const bytes = Buffer.alloc(width);
        bytes[write](value, 0, width);
        return bytes;
      }),
    );
export const [be16, be32, le32] = [numbers(2, 'writeUIntBE'), numbers(4, 'writeUIntBE'), numbers(4, 'writeUIntLE')];

export function saved(name, ...parts) {
  const path = join(tempDir(), name);
  writeFileSync(path, bytesOf(...parts));
  return path;
}

const generated = new Map();
function generate(name, source, ...args) {
  if (!generated.has(name)) {
    const path = join(tempDir(), name);
    if (name.endsWith('.heic'))
      execFileSync('heif-enc', ['-t', '64', '-o', path, saved('in.png', picture('png', source))], { stdio: 'pipe' });
    else ffmpeg('-f', 'lavfi', '-i', `${source}=s=128x96`, ...args, path);
    generated.set(name, readFileSync(path));
  }
  return generated.get(name);
}

/** One of FFmpeg's test patterns. A HEIC also gets a thumbnail. */
export const picture = (format, pattern = 'testsrc2') =>
  generate(`${pattern}.${format}`, pattern, '-frames:v', '1', '-bitexact');

export const clip = () => generate('clip.mp4', 'testsrc', '-t', '0.2', '-metadata', 'comment=secret in the clip');

/** Has exiftool write tags into a file's bytes. */
export const tagged = (bytes, ...args) => execFileSync('exiftool', ['-q', '-q', '-n', ...args, '-'], { input: bytes });

export const extracted = (path, tag) => execFileSync('exiftool', ['-b', `-${tag}`, path]);

/** Every tag that exiftool finds in the file itself, as "[group] name : value". */
export const tagLines = (path) =>
  execFileSync('exiftool', ['-a', '-G1', '-u', '-s', '-n', '-e', path], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line && !line.startsWith('[System]'))
    .map((line) => line.replace(/ +/g, ' '));

export const missingFrom = (lines, wanted) => wanted.filter((line) => !lines.includes(line));

/** Converts to the file's own format, with the rows that `change` makes of its own. */
export async function retagged(path, change) {
  const { format, metadata } = await probeFile(path);
  const job = await convertFile(path, { output: { format, metadata: change?.(metadata) } });
  expect(job).toMatchObject({ status: 'succeeded', encodes: 0 });
  return job.outputUri;
}

export const without = (removed) => (rows) => {
  expect(rows).toHaveProperty(removed);
  return Object.fromEntries(Object.entries(rows).filter(([key]) => key !== removed));
};

export const segment = (marker, ...parts) => bytesOf([0xff, marker], be16(bytesOf(...parts).length + 2), ...parts);

export const withSegments = (jpeg, ...segments) => bytesOf(jpeg.subarray(0, 2), ...segments, jpeg.subarray(2));

const NAMESPACES = {
  hdrgm: 'http://ns.adobe.com/hdr-gain-map/1.0/',
  exif: 'http://ns.adobe.com/exif/1.0/',
  xmpNote: 'http://ns.adobe.com/xmp/note/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  Container: 'http://ns.google.com/photos/1.0/container/',
  Item: 'http://ns.google.com/photos/1.0/container/item/',
  GCamera: 'http://ns.google.com/photos/1.0/camera/',
  HDRGainMap: 'http://ns.apple.com/HDRGainMap/1.0/',
  depthData: 'http://ns.apple.com/depthData/1.0/',
  maker: 'http://secret.example/maker/',
};

export function xmp(attributes, elements = '') {
  const used = Object.entries(NAMESPACES).filter(([prefix]) => (attributes + elements).includes(`${prefix}:`));
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/" x:xmptk="secret toolkit"><!-- secret remark -->
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about="uuid:secret" ${used.map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`).join(' ')}
    ${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

export const xmpSegment = (...content) => segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', xmp(...content));

/** Google's list of what follows the picture, from each item's semantic and bytes. */
export function googleDirectory(items) {
  const entries = Object.entries({ Primary: [], ...items }).map(
    ([semantic, { length }]) =>
      `<rdf:li rdf:parseType="Resource"><Container:Item Item:Semantic="${semantic}" Item:Length="${length}"
      Item:Mime="${semantic === 'MotionPhoto' ? 'video/mp4' : 'image/jpeg'}"/></rdf:li>`,
  );
  return `<Container:Directory><rdf:Seq>${entries.join('')}</rdf:Seq></Container:Directory>`;
}

/** A JPEG followed by others, each given with its type in the Multi-Picture Format. */
export function multiPicture(main, ...others) {
  const count = 1 + others.length;
  const list = (entries) =>
    segment(
      0xe2,
      'MPF\0MM\0*',
      be32(8),
      be16(3, 0xb000, 7),
      be32(4),
      '0100',
      be16(0xb001, 4),
      be32(1, count),
      be16(0xb002, 7),
      be32(16 * count, 50, 0),
      entries,
    );
  const mainLength = main.length + list(Buffer.alloc(16 * count)).length;
  let end = mainLength - 10;
  const entries = others.map(([type, { length }]) => be32(type, length, (end += length) - length, 0));
  return bytesOf(
    withSegments(main, list(bytesOf(be32(0x030000, mainLength, 0, 0), ...entries))),
    ...others.map(([, bytes]) => bytes),
  );
}

/** An EXIF block with nothing but maker notes, which `notesAt` makes from their offset. */
export function exifWithNotes(notesAt) {
  const notes = notesAt(44);
  return bytesOf(
    'MM\0*',
    be32(8),
    be16(1, 0x8769, 4),
    be32(1, 26, 0),
    be16(1, 0x927c, 7),
    be32(notes.length, 44, 0),
    notes,
  );
}

/** A burst's id, then a headroom of 1.25 and a gain of 0.5. */
export const appleNotes = () =>
  bytesOf(
    'Apple iOS\0\0\x01MM',
    be16(3, 11, 2),
    be32(14, 56),
    be16(33, 10),
    be32(1, 70),
    be16(48, 10),
    be32(1, 78, 0),
    'secret burst\0\0',
    be32(5, 4, 1, 2),
  );

export function samsungTrailer(type, name, data) {
  const block = bytesOf(le32(type << 16, name.length), name, data);
  return bytesOf(block, 'SEFH', le32(106, 1, type << 16, block.length, block.length, 24), 'SEFT');
}

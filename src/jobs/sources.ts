import { rotatedSize, type EditSpec, type SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';
import type { Job } from '@/stores/jobs';
import { clamp } from '@/utils/numbers';

import { update } from './entries';

const FINGERPRINT = { places: [0.2, 0.4, 0.6, 0.8], bytes: 12 };

export async function fingerprintOf({ uri, sizeBytes }: SourceMedia): Promise<string> {
  const read = (place: number): Promise<Uint8Array> =>
    ports.files.read(uri, Math.floor(place * sizeBytes), FINGERPRINT.bytes);
  const pieces = await Promise.all(FINGERPRINT.places.map(read));
  return btoa(String.fromCharCode(...pieces.flatMap((piece) => [...piece])));
}

/** Size alone is not enough: uncompressed recordings of one length share it, and must not get each other's edits. */
export async function isSourceOf({ source, fingerprint }: Job, picked: SourceMedia): Promise<boolean> {
  if (picked.sizeBytes !== source.sizeBytes) return false;
  if (fingerprint) return fingerprint === (await fingerprintOf(picked));
  // Another release may list more or fewer rows, and read a value differently.
  const tagsAgree = Object.entries(source.metadata).every(([key, text]) => (picked.metadata[key] ?? text) === text);
  return tagsAgree || picked.name === source.name;
}

/** A side that measures less than it did has lost its margins to a clean aperture; one that measures more is stretched. */
function movedSpan(start: number, length: number, was: number, is: number): [start: number, length: number] {
  const move = (at: number): number => Math.round(is < was ? at - (was - is) / 2 : (at * is) / was);
  const from = clamp(move(start), 0, is - 1);
  return [from, clamp(move(start + length), from + 1, is) - from];
}

/** A job's request for a new probe of its source. A crop stays on the same part of the picture. */
export function withSource(
  { source: was, edit }: Job,
  source: SourceMedia,
): Pick<Job, 'source' | 'edit' | 'sourceCopy'> {
  const [before, now] = [was, source].map(({ width = 1, height = 1 }) => rotatedSize({ width, height }, edit.rotation));
  const moved = (crop: NonNullable<EditSpec['crop']>): EditSpec => {
    const [x, w] = movedSpan(crop.x, crop.w, before.width, now.width);
    const [y, h] = movedSpan(crop.y, crop.h, before.height, now.height);
    return { ...edit, crop: { x, y, w, h } };
  };
  return { source, edit: edit.crop ? moved(edit.crop) : edit, sourceCopy: undefined };
}

/** The job with a source that can be converted. Throws a Failure where its copy is gone or can't be read. */
export async function withProbedSource(job: Job): Promise<Job> {
  if (!job.sourceCopy) return job;
  const { uri, name, origin } = job.source;
  const change = withSource(job, await converter.probe(uri, { name, origin }));
  update([job.id], change);
  return { ...job, ...change };
}

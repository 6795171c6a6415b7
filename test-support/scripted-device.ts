import { failure, formatOf, freeOutputPath, newId, NO_EDITS, recipeFor } from '@/converter';

/** Stands in for the phone under the stores: files in a Map, and a converter whose runs the test ends. */
export const disk = new Map<string, number>();
/** What a few files hold, where it matters. */
const contents = new Map<string, string>();
export const runs = [];

export const storage = {
  outputsDir: '/app/outputs',
  importsDir: '/app/imports',
  thumbnailsDir: '/app/thumbnails',
  previewsDir: '/app/previews',
  temporaryDirs: ['/app/previews'],
  claimStorage: async () => {},
  async listDir(dir) {
    const inside = [...disk.keys()].filter((path) => path.startsWith(`${dir}/`));
    return [...new Set(inside.map((path) => path.slice(dir.length + 1).split('/')[0]))];
  },
  displayUri: async (path) => `file://${path}`,
  releaseUri() {},
};

const files = {
  scratchDir: '/app/scratch',
  size: async (path) => disk.get(path),
  read: async (path, _offset, length) => new TextEncoder().encode(contents.get(path) ?? '').slice(0, length),
  makeDir: async () => {},
  async move(from, to) {
    if (!disk.has(from)) throw new Error(`No such file: ${from}`);
    disk.set(to, disk.get(from));
    disk.delete(from);
  },
  async remove(path) {
    [...disk.keys()]
      .filter((name) => name === path || name.startsWith(`${path}/`))
      .forEach((name) => disk.delete(name));
  },
};

export const ports = { files, ffmpeg: { limits: { memoryBytes: 1e9, sideBySide: 2 } } };

export const deviceNotes = { get: async () => null, set: async () => {} };

export const converter = {
  probe: () => new Promise(() => {}),
  capabilities: () => new Promise(() => {}),
  sample: async () => ({}),
  render: () => new Promise(() => {}),
  previews: new Proxy({}, { get: (set, name) => set[name] ?? (() => new Promise(() => {})) }),
  convert: (job, dir, report, signal, plan) =>
    new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve({ ...job, status: 'cancelled' }));
      runs.push({
        job,
        signal,
        report,
        plan,
        fail: (code, facts = {}) =>
          resolve({
            ...job,
            status: 'failed',
            error: failure(code, facts).message,
            failure: { code, detail: facts.cause, fix: facts.fix },
          }),
        async succeed(outputSizeBytes = 580_000) {
          const outputUri = await freeOutputPath(
            files,
            dir,
            job.output.fileName,
            formatOf(job.output.format).extension,
          );
          disk.set(outputUri, outputSizeBytes);
          resolve({ ...job, status: 'succeeded', progress: 1, outputUri, outputSizeBytes });
        },
      });
    }),
};

// prettier-ignore
const PHOTO = {
  kind: 'image', format: 'heic', sizeBytes: 1_000_000, width: 40, height: 30, hasAudio: false, metadata: {},
};

/** A request for a picture that has just been imported. */
export function importedRequest(name = 'beach', origin = 'files') {
  const uri = `${storage.importsDir}/${newId()}`;
  disk.set(uri, PHOTO.sizeBytes);
  return {
    source: { id: name, origin, uri, name: `${name}.heic`, ...PHOTO },
    edit: NO_EDITS,
    recipe: recipeFor('jpeg'),
  };
}

/** A file as a picker offers it. Files with the same `content` are the same file. */
export const offeredFile = (name, content = '') => ({
  name,
  async saveAs(path) {
    disk.set(path, PHOTO.sizeBytes);
    contents.set(path, content);
  },
});

/** For `converter.probe`: any stored file is a photo, unless it is named as text. */
export async function probeAsPhoto(uri, provenance) {
  if (!disk.has(uri)) throw failure('missingSource');
  if (provenance?.name.endsWith('.txt')) throw failure('notMedia');
  return { id: newId(), uri, ...PHOTO, ...provenance };
}

export const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

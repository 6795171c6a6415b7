import { formatOf, freeOutputPath, newId, NO_EDITS, recipeFor } from '@/converter';

/** Stands in for the phone under the stores: files in a Map, and a converter whose runs the test ends. */
export const disk = new Map<string, number>();
export const runs = [];

export const storage = {
  outputsDir: '/app/outputs',
  importsDir: '/app/imports',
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

export const ports = { files, ffmpeg: {} };

export const deviceNotes = { get: async () => null, set: async () => {} };

export const converter = {
  probe: () => new Promise(() => {}),
  capabilities: () => new Promise(() => {}),
  sample: async () => ({}),
  render: () => new Promise(() => {}),
  previews: new Proxy({}, { get: (set, name) => set[name] ?? (() => new Promise(() => {})) }),
  convert: (job, dir, report, signal) =>
    new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve({ ...job, status: 'cancelled' }));
      runs.push({
        job,
        signal,
        report,
        fail: (error) => resolve({ ...job, status: 'failed', error }),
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

/** A request for a picture that has just been imported. */
export function importedRequest(name = 'beach') {
  const uri = `${storage.importsDir}/${newId()}`;
  disk.set(uri, 1_000_000);
  const facts = { kind: 'image', format: 'heic', sizeBytes: 1_000_000, width: 40, height: 30, hasAudio: false };
  return {
    source: { id: name, origin: 'files', uri, name: `${name}.heic`, metadata: {}, ...facts },
    edit: NO_EDITS,
    recipe: recipeFor('jpeg'),
  };
}

export const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

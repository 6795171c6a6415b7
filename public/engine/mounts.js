// Shows FFmpeg the app's files under the paths that the app uses for them.
const MOUNT_POINT = '/mounted';
const STANDARD_STREAMS = 3;
const READ_AHEAD_BYTES = { least: 2 ** 19, most: 2 ** 23 };
const MAX_SPARE_BYTES = 2 ** 27;

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

/** Inputs are read in place, whatever their size. Outputs are held in memory until the run ends. */
self.mountFiles = (FS, inputs, outputs) => {
  const folders = new Set([...inputs.map(({ path }) => path), ...outputs].map(parentOf));
  for (const folder of [MOUNT_POINT, ...folders]) FS.mkdirTree(folder);

  const blobs = inputs.map(({ file }, index) => ({ name: String(index), data: file }));
  FS.mount(FS.filesystems.WORKERFS, { blobs }, MOUNT_POINT);
  inputs.forEach(({ path }, index) => FS.symlink(`${MOUNT_POINT}/${index}`, path));

  /** Removes every trace of the run, and gives the files that it wrote. */
  return function unmount() {
    for (const stream of FS.streams.slice(STANDARD_STREAMS)) if (stream) FS.close(stream);
    for (const { path } of inputs) FS.unlink(path);
    FS.unmount(MOUNT_POINT);

    // Listing the folders also finds numbered outputs such as tile-%d.hevc.
    return [...folders]
      .flatMap((folder) => FS.readdir(folder).map((name) => `${folder}/${name}`))
      .filter((path) => FS.isFile(FS.stat(path).mode))
      .map((path) => {
        // The file's own buffer, since FS.readFile would copy it.
        const { contents, usedBytes } = FS.lookupPath(path).node;
        const bytes = new Uint8Array(contents?.buffer ?? new ArrayBuffer(0), 0, usedBytes);
        FS.unlink(path);
        return { path, bytes };
      });
  };
};

/** FFmpeg reads 32 KB at a time, and each read of a Blob is a round trip to the browser's own process. */
self.readAhead = (FS) => {
  const reader = new FileReaderSync();
  FS.filesystems.WORKERFS.stream_ops.read = (stream, heap, offset, length, position) => {
    const { ahead, node } = stream;
    if (position >= node.size) return 0;
    const end = Math.min(position + length, node.size);
    if (!ahead || position < ahead.start || end > ahead.start + ahead.bytes.length) {
      // The stretch grows while FFmpeg reads straight on, so that a probe's seeks stay cheap.
      const readsOn = ahead && position >= ahead.start && position <= ahead.start + ahead.bytes.length;
      const stretch = readsOn ? Math.min(2 * ahead.bytes.length, READ_AHEAD_BYTES.most) : READ_AHEAD_BYTES.least;
      const slice = node.contents.slice(position, position + Math.max(length, stretch));
      stream.ahead = { start: position, bytes: new Uint8Array(reader.readAsArrayBuffer(slice)) };
    }
    const { start, bytes } = stream.ahead;
    heap.set(bytes.subarray(position - start, end - start), offset);
    return end - position;
  };
};

/** Left alone, an output's buffer grows by an eighth at a time, which copies each byte nine times. */
self.growByDoubling = ({ filesystems: { MEMFS } }) => {
  const expand = MEMFS.expandFileStorage;
  MEMFS.expandFileStorage = (node, bytes) => {
    if (bytes > (node.contents?.length ?? 0)) expand(node, bytes + Math.min(bytes, MAX_SPARE_BYTES));
  };
};

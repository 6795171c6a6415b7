// Writes private files several times as fast as a page can. src/platform/web/write.ts is the other end.
async function write({ file, parts, keepsRest }) {
  const access = await file.createSyncAccessHandle();
  const append = (bytes) => {
    if (access.write(bytes) !== bytes.length) throw new DOMException('The disk is full', 'QuotaExceededError');
  };
  try {
    // Asks for the whole quota at once, instead of with each piece.
    if (!keepsRest) access.truncate(parts.reduce((total, part) => total + (part.size ?? part.length), 0));
    for (const part of parts) {
      if (part instanceof Blob) await part.stream().pipeTo(new WritableStream({ write: append }));
      else append(part);
    }
  } finally {
    access.close();
  }
}

self.onmessage = ({ data, ports: [reply] }) =>
  write(data).then(
    () => reply.postMessage(undefined),
    (error) => reply.postMessage(error),
  );

// The browser loads FFmpeg from the app's own origin, so it needs no network after the install.
import { cpSync } from 'node:fs';

cpSync(
  new URL('../node_modules/@ffmpeg/core-mt/dist/umd', import.meta.url),
  new URL('../public/ffmpeg', import.meta.url),
  { recursive: true },
);

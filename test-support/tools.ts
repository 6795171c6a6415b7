import { execFileSync } from 'node:child_process';

const run = (program, args) => execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: 1 << 28 });

export const ffmpeg = (...args) => run('ffmpeg', ['-v', 'error', '-y', ...args]);

export const ffprobe = (path) =>
  JSON.parse(run('ffprobe', ['-v', 'error', '-of', 'json', '-show_streams', '-show_format', path]));

export const exiftool = (path) => JSON.parse(run('exiftool', ['-j', '-n', path]))[0];

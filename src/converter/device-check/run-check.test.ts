import { createProcessNotes } from '@/platform/node';
import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { tempDir } from '../../../test-support/engine';
import { withWorkspace } from '../engine/workspace';
import { KEEP_TAGS } from '../model/recipe';
import { CHECKS } from './checks';
import { createCheckContext } from './context';
import { runCheck } from './run-check';

/** Runs one check where FFmpeg's arguments, or the job, are changed behind its back. */
function problemIn(label, { inArgs = (args) => args, inJob = () => {} }) {
  const ffmpeg = { ...nodeFFmpeg, run: (args, options) => nodeFFmpeg.run(inArgs(args), options) };
  const ports = { ffmpeg, files: createNodeFiles(tempDir()) };
  return withWorkspace(ports, async (workspace) => {
    const context = createCheckContext(workspace, ports, createProcessNotes());
    const { convert } = context.converter;
    context.converter.convert = (job, ...rest) => convert({ ...job, ...inJob(job) }, ...rest);
    return (
      await runCheck(
        CHECKS.find((check) => check.label === label),
        context,
        () => {},
      )
    ).problem;
  });
}

const addedFor = (encoder, ...options) => ({
  inArgs: (args) => (args.includes(encoder) ? [...args.slice(0, -1), ...options, args.at(-1)] : args),
});
const editedBy = (change) => ({ inJob: ({ edit }) => ({ edit: { ...edit, ...change } }) });
const madeWith = (change) => ({ inJob: ({ recipe }) => ({ recipe: { ...recipe, ...change } }) });
const takenForSdr = { inJob: ({ source }) => void (source.tracks.video.colour = { matrix: 'bt2020nc' }) };

it.each([
  ['MP4 with H.264', 'an encoder that fails', addedFor('libx264', '-preset', 'broken'), /isn’t available/],
  ['PNG', 'an encoder that loses the colours', addedFor('png', '-pix_fmt', 'gray'), /Frame 1 shows the colour/],
  ['HEIC', 'a picture that is upside down', editedBy({ rotation: 180 }), /shows the colour/],
  ['WebP', 'a picture of another size', madeWith({ resolution: { kind: 'within', width: 400 } }), /400.+not 1024/],
  ['HDR with a crop', 'no tone mapping', takenForSdr, /colour/],
  ['MP3', 'a cut-off end', editedBy({ trimEndMs: 9000 }), /lasts 90\d\d ms, not 10000/],
  ['FLAC', 'silence', editedBy({ volume: 0 }), /wrong level/],
  ['JPEG under 100 KB', 'a missed target', madeWith({ size: { kind: 'same' } }), /for a target of 100 KB/],
  ['Remove all, on a photo', 'tags that stay', madeWith({ tags: KEEP_TAGS }), /still holds metadata/],
])('%s fails for %s', async (label, _fault, sabotage, problem) => {
  expect(await problemIn(label, sabotage)).toMatch(problem);
});

import { join } from 'node:path';

import { createNodeConverter, jobWithDefaults } from '@/platform/node';

import { convertFile, ffmpeg, ffprobe, tempDir } from '../../../../test-support/engine';
import { prepare } from '../../plan/prepare';

const dir = tempDir();
const STILL = 'testsrc=size=640x360:rate=24:duration=1,trim=end_frame=1,loop=-1:1,setpts=N/24/TB';
const BUSY = 'color=gray:size=160x90:rate=24,noise=alls=60:allf=t,scale=640:360';
const output = { format: 'mp4', targetSizeBytes: 60_000 } as const;

/** All at the same bitrate, so that only their frames tell them apart. */
function clip(name, graph, seconds) {
  const path = join(dir, `${name}.mp4`);
  const constant = ['-b:v', '4M', '-maxrate', '4M', '-bufsize', '4M', '-nal-hrd', 'cbr', '-g', '12'];
  ffmpeg('-f', 'lavfi', '-i', graph, '-t', seconds, '-pix_fmt', 'yuv420p', '-preset', 'ultrafast', ...constant, path);
  return path;
}

async function writtenHeight(path, edit = {}) {
  const job = await convertFile(path, { edit, output });
  expect(job.error).toBeUndefined();
  return ffprobe(job.outputUri).streams[0].height;
}

test('at the same target, a sharp still picture keeps its size and a busy one shrinks', async () => {
  expect(await writtenHeight(clip('still', STILL, '4'))).toBe(360);
  expect(await writtenHeight(clip('busy', BUSY, '4'))).toBeLessThan(270);
});

test('only the part that is kept counts', async () => {
  const path = clip('both', `${BUSY},trim=end=4,setsar=1[busy];${STILL}[still];[busy][still]concat`, '8');
  expect(await writtenHeight(path, { trimStartMs: 4000 })).toBe(360);
});

test('the summary names the size that is then written', async () => {
  const converter = createNodeConverter(tempDir());
  const path = clip('planned', BUSY, '4');
  const job = await jobWithDefaults(converter, await converter.probe(path), { output });
  const { source, edit, recipe } = job;
  const capabilities = await converter.capabilities('mp4');
  const sample = await converter.sample(prepare(source, edit, recipe, { capabilities }).plan);
  const { size } = prepare(source, edit, recipe, { capabilities, sample }).plan.summary;
  expect(size.height).toBe(await writtenHeight(path));
});

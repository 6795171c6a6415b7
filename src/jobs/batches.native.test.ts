import '../../test-support/phone-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { recipeFor } from '@/converter';
import { signalOutcome } from '@/platform/haptics';
import { useBatchDraft } from '@/stores/batch-draft';

import { relaunch } from '../../test-support/records/relaunch';
import { converter, disk, offeredFile, ports, probeAsPhoto, runs, settle } from '../../test-support/scripted-device';
import {
  cancelJobs,
  clearHistory,
  closeDrafts,
  historyOf,
  openOffer,
  retryJob,
  startBatch,
  startJob,
  totalsOf,
  useJobs,
} from '.';
import { allJobs, idsOf } from './entries';

const statuses = () =>
  allJobs()
    .map(({ status }) => status)
    .join(' ');
const namesRun = () => runs.map(({ job }) => job.output.fileName).join('');
const storedIn = (dir) => [...disk.keys()].filter((path) => path.startsWith(`/app/${dir}/`));
const finish = (index, bytes) => runs[index].succeed(bytes).then(settle);

async function start(names, limit) {
  await openOffer({ files: [...names].map((name) => offeredFile(`${name}.heic`)) }, 'files');
  startBatch(useBatchDraft.getState(), { byKind: { image: recipeFor('jpeg') }, limit });
  await settle();
}

async function runOutOfSpace(index) {
  runs[index].fail('noStorage');
  await settle();
}

beforeEach(async () => {
  converter.probe = probeAsPhoto;
  converter.capabilities = async () => ({ videoEncoders: {}, limits: ports.ffmpeg.limits });
  await relaunch();
});

test('pictures run side by side, a failure stops no other, and the end is signalled once', async () => {
  await start('abc');
  expect(statuses()).toBe('running running queued');
  runs[0].fail('damaged');
  await finish(1);
  await finish(2);
  expect([statuses(), signalOutcome.mock.calls]).toEqual(['failed succeeded succeeded', [['error']]]);
  expect(historyOf(useJobs.getState())).toHaveLength(1);
});

test('Cancel keeps what is finished, which Clear all leaves alone until then', async () => {
  await start('abcd');
  await finish(0);
  await clearHistory();
  cancelJobs(idsOf(allJobs()));
  await settle();
  expect([statuses(), namesRun()]).toEqual(['succeeded cancelled cancelled cancelled', 'abc']);
  expect(storedIn('outputs')).toEqual(['/app/outputs/a.jpg']);

  closeDrafts();
  await clearHistory();
  expect([disk.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
});

test('with history off, a killed batch keeps its outputs, and Retry does only what is left', async () => {
  await start('abc');
  await finish(1);
  await relaunch().then(relaunch);
  expect([statuses(), storedIn('outputs'), storedIn('imports').length]).toEqual([
    'failed succeeded failed',
    ['/app/outputs/b.jpg'],
    2,
  ]);

  retryJob(allJobs()[0].id);
  await settle();
  await finish(0).then(() => finish(1));
  expect([statuses(), namesRun()]).toEqual(['succeeded succeeded succeeded', 'ac']);
  await relaunch();
  expect([allJobs(), disk.size, await AsyncStorage.getAllKeys()]).toEqual([[], 0, []]);
});

test('a total holds across a kill, though every file takes all that it is allowed', async () => {
  const takeAll = async (isEnough) => {
    for (let at = 0; runs[at] && !isEnough(); at++) await finish(at, runs[at].job.output.targetSizeBytes ?? 5e6);
  };
  await start('abcd', { kind: 'total', bytes: 400_000 });
  await takeAll(() => statuses().includes('succeeded'));
  await relaunch();
  retryJob(allJobs()[3].id);
  await settle();
  await takeAll(() => false);
  expect([statuses(), storedIn('outputs').length]).toEqual(['succeeded succeeded succeeded succeeded', 4]);
  expect(totalsOf(allJobs()).outputBytes).toBeLessThanOrEqual(400_000);
  expect(totalsOf(allJobs()).outputBytes).toBeGreaterThan(399_000);
});

test('a file that finds no space waits for a converted copy to be given up, and fails only when none is left', async () => {
  await start('abc');
  await runOutOfSpace(0);
  expect(statuses()).toBe('queued running queued');
  await finish(1);
  expect([statuses(), storedIn('imports').length]).toEqual(['running succeeded running', 2]);

  await runOutOfSpace(2);
  await runOutOfSpace(3);
  expect([statuses(), storedIn('imports').length]).toEqual(['failed succeeded failed', 2]);
});

test('a file that is given settings of its own leaves a batch with a limit', async () => {
  await start('ab', { kind: 'target', bytes: 1000 });
  runs[0].fail('engineFailed');
  await finish(1, 1000);
  startJob({ ...allJobs()[0], recipe: recipeFor('png') });
  await finish(2);
  await settle();
  expect(historyOf(useJobs.getState()).map(({ jobs }) => jobs.map(({ outputUri }) => outputUri))).toEqual([
    ['/app/outputs/a.png'],
    ['/app/outputs/b.jpg'],
  ]);
});

import '../../test-support/phone-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { statusTone } from '@/components/history/status-tone';
import { signalOutcome } from '@/platform/haptics';
import { useSettings } from '@/stores/settings';

import { relaunch } from '../../test-support/records/relaunch';
import {
  converter,
  disk,
  importedRequest,
  ports,
  probeAsPhoto,
  runs,
  settle,
} from '../../test-support/scripted-device';
import { cancelJob, changeSettings, clearHistory, renameOutput, retryJob, startJob, statusLine, useJobs } from '.';
import { launch, restore } from './launch';
import { saveEntries } from './records';

const jobs = () => useJobs.getState().jobs;
const job = (id) => jobs().find((entry) => entry.id === id);

async function convert(name) {
  const id = startJob(importedRequest(name));
  await runs.at(-1).succeed();
  await settle();
  return id;
}

async function killedJob() {
  const running = job(startJob(importedRequest('long')));
  await relaunch();
  return running;
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  converter.probe = probeAsPhoto;
  await restore();
});

describe('the queue', () => {
  test('runs one job at a time, oldest first, with its progress', async () => {
    const ids = ['a', 'b', 'c'].map((name) => startJob(importedRequest(name)));
    runs[0].report({ fraction: 0.4, stage: 'refitting' });
    expect(ids.map((id) => job(id).status)).toEqual(['running', 'queued', 'queued']);
    expect([job(ids[0]).progress, job(ids[0]).stage]).toEqual([0.4, 'refitting']);

    await runs[0].succeed();
    await settle();
    expect(ids.map((id) => job(id).status)).toEqual(['succeeded', 'running', 'queued']);
    expect(signalOutcome.mock.calls).toEqual([['success']]);
  });

  test('cancels a waiting job without running it, and stops a running one', async () => {
    const [first, second] = [startJob(importedRequest()), startJob(importedRequest())];
    cancelJob(second);
    cancelJob(first);
    await settle();
    expect(jobs().map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
    expect(runs.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  test('a failed job keeps its reason until Retry, which a double tap runs once', async () => {
    const id = startJob(importedRequest());
    runs[0].fail('noStorage');
    await settle();
    expect(job(id)).toMatchObject({ status: 'failed', error: 'Not enough storage' });
    expect(signalOutcome).toHaveBeenCalledWith('error');

    retryJob(id);
    retryJob(id);
    await runs[1].succeed();
    await settle();
    expect(job(id)).toMatchObject({ status: 'succeeded', error: undefined });
    expect(runs).toHaveLength(2);
  });

  test('a job runs the plan that the screen showed, and its retry prepares again', async () => {
    const plan = { summary: {} };
    const id = startJob(importedRequest(), 'beach', plan);
    runs[0].fail('engineFailed');
    await settle();
    retryJob(id);
    expect(runs[0].plan).toBe(plan);
    expect(runs[1].plan).toBeUndefined();
  });

  test('a job finishes even when its record cannot be written, and that is reported', async () => {
    const id = startJob(importedRequest());
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('full'));
    await runs[0].succeed();
    await settle();
    expect([job(id).status, useJobs.getState().storageFailed]).toEqual(['succeeded', true]);
  });
});

describe('History', () => {
  test('Rename moves the file, numbers a clash and refuses a bad name', async () => {
    await convert('beach');
    const id = await convert('dunes');
    await renameOutput(id, ' beach ');
    await renameOutput(id, 'beach (2)');
    expect(job(id).outputUri).toBe('/app/outputs/beach (2).jpg');
    expect([disk.has('/app/outputs/dunes.jpg'), disk.has(job(id).outputUri)]).toEqual([false, true]);
    await expect(renameOutput(id, 'a/b')).rejects.toThrow(/contain/);
  });

  test('Clear all deletes outputs and records but leaves a running job', async () => {
    await convert('beach');
    const running = startJob(importedRequest());
    await clearHistory();
    expect(jobs().map(({ id }) => id)).toEqual([running]);
    expect(disk.has('/app/outputs/beach.jpg')).toBe(false);
    expect(await AsyncStorage.getAllKeys()).toEqual([`job:${running}`]);
  });

  test('Clear all keeps the entry of a file that it cannot delete, and says so', async () => {
    await convert('beach');
    const stuck = await convert('dunes');
    jest.spyOn(ports.files, 'remove').mockRejectedValueOnce(new Error('busy'));
    await expect(clearHistory()).rejects.toThrow('busy');
    expect([jobs().map(({ id }) => id), await AsyncStorage.getAllKeys()]).toEqual([[stuck], [`job:${stuck}`]]);
  });

  test('500 entries load and clear in one change each, and progress stores nothing', async () => {
    await changeSettings({ keepHistory: true });
    const first = job(await convert('beach'));
    await saveEntries({ jobs: Array.from({ length: 499 }, (_, index) => ({ ...first, id: `copy-${index}` })) });
    const changed = jest.fn();
    const unsubscribe = useJobs.subscribe((state, before) => state.jobs !== before.jobs && changed());
    await restore();
    expect([jobs().length, changed.mock.calls.length]).toEqual([500, 1]);

    startJob(importedRequest());
    jest.clearAllMocks();
    for (let tick = 0; tick < 1000; tick++) runs.at(-1).report({ fraction: tick / 10_000, stage: 'converting' });
    expect([changed.mock.calls.length, AsyncStorage.setItem.mock.calls.length]).toEqual([10, 0]);

    changed.mockClear();
    await clearHistory();
    expect([jobs().length, changed.mock.calls.length]).toEqual([1, 1]);
    unsubscribe();
  });

  test.each([
    [580, '42% smaller', 'success'],
    [1420, '42% larger', 'warning'],
    [1, '99% smaller', 'success'],
    [1002, 'About the same size', 'secondary'],
  ])('1000 bytes to %i is "%s", in the colour of %s', (outputSizeBytes, text, tone) => {
    const finished = { status: 'succeeded', source: { sizeBytes: 1000 }, outputSizeBytes };
    expect([statusLine(finished), statusTone([finished])]).toEqual([text, tone]);
  });
});

describe('launch', () => {
  test('with history off leaves only an interrupted job and its source, launch after launch', async () => {
    await convert('beach');
    const { id, source } = await killedJob();
    disk.set('/app/previews/old.jpg', 1).set('/app/scratch/run/half.mp4', 1);
    await relaunch();
    expect(jobs()).toMatchObject([{ id, status: 'failed', error: 'Interrupted — tap Retry' }]);
    expect([...disk.keys()]).toEqual([source.uri]);

    retryJob(id);
    await settle();
    await runs.at(-1).succeed();
    await settle();
    expect(job(id).status).toBe('succeeded');
  });

  test('a file that cannot be deleted stops neither the restore nor the rest of the sweep', async () => {
    const { id, source } = await killedJob();
    disk.set('/app/imports/stuck', 1).set('/app/imports/old', 1).set('/app/previews/old.jpg', 1);
    jest.spyOn(ports.files, 'remove').mockRejectedValueOnce(new Error('InvalidModificationError'));
    await launch(() => {});
    expect([jobs().map((entry) => entry.id), useJobs.getState().storageFailed]).toEqual([[id], false]);
    expect([...disk.keys()]).toEqual([source.uri, '/app/imports/stuck']);
  });

  test('with history on, Retry completes an interrupted job beside the finished ones', async () => {
    await changeSettings({ keepHistory: true });
    await convert('beach');
    const { id, source } = await killedJob();
    await restore();
    expect([job(id).error, disk.has(source.uri)]).toEqual(['Interrupted — tap Retry', true]);
    retryJob(id);
    await settle();
    await runs.at(-1).succeed();
    await settle();
    await restore();
    expect(jobs().map(({ status }) => status)).toEqual(['succeeded', 'succeeded']);
  });

  test('with history on keeps outputs but not imports, and stores no absolute path', async () => {
    await changeSettings({ keepHistory: true });
    const id = await convert('beach');
    const before = job(id);
    await restore();
    expect(jobs()).toEqual([{ ...before, sourceCopy: 'gone' }]);
    expect([...disk.keys()]).toEqual(['/app/outputs/beach.jpg']);
    expect(await AsyncStorage.getItem(`job:${id}`)).not.toContain('/app/');
  });

  test('unreadable records, the settings included, take no other with them', async () => {
    const id = await convert('beach');
    const record = JSON.parse(await AsyncStorage.getItem(`job:${id}`));
    const variant = (key, change, version = 2) => [
      `job:${key}`,
      JSON.stringify({ version, job: { ...record.job, id: key, ...change } }),
    ];
    await AsyncStorage.multiSet([
      ['settings', '{"version":1,'],
      ['job:cut', '{"version":1,"job":{'],
      variant('newer', {}, 3),
      variant('hollow', { source: null }),
      variant('format', { output: { ...record.job.output, format: 'xyz' } }),
      variant('outside', { outputUri: '..' }),
    ]);
    await restore();
    expect(jobs().map((entry) => entry.id)).toEqual([id]);
    expect(disk.has('/app/outputs/beach.jpg')).toBe(true);
  });

  test('a setting that cannot be stored is taken back', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
    await expect(changeSettings({ keepHistory: true })).rejects.toThrow();
    expect(useSettings.getState().keepHistory).toBe(false);
  });
});

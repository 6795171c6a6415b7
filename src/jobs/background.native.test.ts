import '../../test-support/phone-mocks';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';

import {
  appStateListenerCount,
  backgroundService as service,
  expireBackgroundTime,
  moveApp,
} from '../../test-support/phone-system';
import { importedRequest, runs, settle } from '../../test-support/scripted-device';
import { cancelJob, startJob, useJobs } from '.';

const job = (id) => useJobs.getState().jobs.find((entry) => entry.id === id);

async function startAndLeave() {
  const id = startJob(importedRequest());
  await settle();
  await moveApp('background');
  return id;
}

test('one hold, taken in front, carries the whole queue through the background', async () => {
  const ids = [startJob(importedRequest()), await startAndLeave()];
  await runs[0].succeed().then(settle);
  expect([job(ids[1]).status, service.isUp]).toEqual(['running', true]);
  await runs[1].succeed().then(settle);
  expect([job(ids[1]).status, service.isUp]).toEqual(['succeeded', false]);
  expect(service.start).toHaveBeenCalledTimes(1);
});

test('the screen stays awake only while a job runs', async () => {
  startJob(importedRequest());
  await settle();
  expect([activateKeepAwakeAsync.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([1, 0]);
  runs[0].fail('damaged');
  await settle();
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test('a job converts even when the system refuses the hold', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  service.start.mockRejectedValueOnce(new Error('refused'));
  const id = await startAndLeave();
  runs[0].report({ fraction: 0.5, stage: 'converting' });
  await runs[0].succeed().then(settle);
  expect([job(id).status, warn.mock.calls.length]).toEqual(['succeeded', 1]);
  expect(service.updateNotification).not.toHaveBeenCalled();
  warn.mockRestore();
});

test('a run that loses its encoder in the background pauses without a hold, restarts on return, and can then fail', async () => {
  const id = await startAndLeave();
  runs[0].fail('sessionLost');
  await settle();
  expect([job(id).status, service.isUp]).toEqual(['paused', false]);

  await moveApp('active').then(settle);
  expect([job(id).status, service.isUp]).toEqual(['running', true]);
  runs[1].fail('damaged');
  await settle();
  expect(job(id)).toMatchObject({ status: 'failed', failure: { code: 'damaged' } });
  expect([service.isUp, appStateListenerCount()]).toEqual([false, 0]);
});

test.each(['damaged', 'noStorage', 'engineFailed', 'unexpected'])(
  'in the background, %s fails the job and the queue goes on',
  async (code) => {
    const ids = [startJob(importedRequest()), await startAndLeave()];
    runs[0].fail(code);
    await settle();
    expect(ids.map((id) => job(id).status)).toEqual(['failed', 'running']);
  },
);

test('a paused job can be cancelled, and an encoder lost in front is a failure', async () => {
  const paused = await startAndLeave();
  runs[0].fail('sessionLost');
  await settle();
  cancelJob(paused);
  await moveApp('active');
  const inFront = startJob(importedRequest());
  runs[1].fail('sessionLost');
  await settle();
  expect([job(paused).status, job(inFront).status]).toEqual(['cancelled', 'failed']);
});

if (Platform.OS === 'ios') {
  test('suspension pauses a job, which resumes where it was with a new hold, time after time', async () => {
    const id = await startAndLeave();
    runs[0].report({ fraction: 0.5, stage: 'converting' });
    for (let visit = 0; visit < 2; visit++) {
      await moveApp('background').then(expireBackgroundTime);
      expect(job(id).status).toBe('paused');
      await moveApp('active');
      expect([job(id).status, job(id).progress, runs.length, service.isUp]).toEqual(['running', 0.5, 1, true]);
    }
  });

  test('news of a suspension that arrives only after the return renews the hold', async () => {
    const id = await startAndLeave();
    await moveApp('active').then(expireBackgroundTime);
    expect([job(id).status, service.isUp]).toEqual(['running', true]);
  });

  test('a job that finishes just after its time ran out stays finished', async () => {
    const id = await startAndLeave();
    await expireBackgroundTime();
    await runs[0].succeed().then(settle);
    await moveApp('active');
    expect([job(id).status, service.isUp]).toEqual(['succeeded', false]);
  });
} else {
  test('the data sync service shows each new percentage, also when notifications were refused', async () => {
    await startAndLeave();
    expect(service.start.mock.calls[0][0]).toMatchObject({ foregroundServiceType: ['dataSync'] });
    expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
    [0.42, 0.425, 0.5].forEach((fraction) => runs[0].report({ fraction, stage: 'converting' }));
    expect(service.updateNotification.mock.calls.map(([{ progressBar }]) => progressBar.value)).toEqual([42, 50]);
  });

  test('a job that ends at once stops the service only after it is up', async () => {
    const wasUp = [];
    service.stop.mockImplementationOnce(async () => {
      wasUp.push(service.isUp);
      service.isUp = false;
    });
    cancelJob(startJob(importedRequest()));
    await settle();
    expect([wasUp, service.isUp]).toEqual([[true], false]);
  });
}

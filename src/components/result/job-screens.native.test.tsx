import '../../../test-support/phone-mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { router, useLocalSearchParams } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import ProgressScreen from '@/app/progress';
import ResultScreen from '@/app/result';
import { pickMedia } from '@/platform/pick';
import { SHARE_LABEL } from '@/platform/share';
import { useDraft } from '@/stores/draft';
import { useJobs } from '@/jobs';

import { expireBackgroundTime, moveApp } from '../../../test-support/phone-system';
import { after, button, press } from '../../../test-support/screen';
import { converter, disk, importedRequest, runs, settle } from '../../../test-support/scripted-device';
import { RecentJobs } from '../history/RecentJobs';

function start() {
  const request = importedRequest();
  useLocalSearchParams.mockReturnValue({ id: useJobs.getState().start(request) });
  return request;
}

async function showResult(before = (_request) => {}, Screen = ResultScreen) {
  const request = start();
  await runs[0].succeed();
  await settle();
  before(request);
  render(<Screen />);
  await after();
  return request;
}

test('Progress shows percentage and stage, cancels, explains a failure, retries and leads to Result', async () => {
  start();
  render(<ProgressScreen />);
  await after(() => runs[0].report({ fraction: 0.426, stage: 'refitting' }));
  expect(screen.getByText('42%')).toBeOnTheScreen();
  expect(screen.getByText(/another pass/)).toBeOnTheScreen();

  await press('Cancel');
  expect(runs[0].signal.aborted).toBe(true);
  await press('Retry');
  await after(() => runs[1].fail('Not enough storage'));
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  await press('Retry');
  await after(() => runs[2].succeed());
  expect(router.replace).toHaveBeenCalledWith({ pathname: '/result', params: { id: runs[0].job.id } });
});

test('Progress follows a job through the background, a lost encoder and its restart', async () => {
  start();
  render(<ProgressScreen />);
  await after(() => moveApp('background'));
  await after(() => runs[0].report({ fraction: 0.6, stage: 'converting' }));
  expect(screen.getByText('60%')).toBeOnTheScreen();

  await after(() => (Platform.OS === 'ios' ? expireBackgroundTime() : runs[0].fail('Codec reclaimed')));
  expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
  await after(() => moveApp('active'));
  // iOS reports the dead session only now.
  await after(() => runs[0].fail('Invalid session'));
  expect(screen.getByText('0%')).toBeOnTheScreen();
  expect(screen.queryByText(/^Paused|Retry/)).toBeNull();

  await after(() => runs[1].succeed());
  expect(router.replace).toHaveBeenCalledWith({ pathname: '/result', params: { id: runs[0].job.id } });
});

test('Result compares sizes, refuses a bad name and shares the renamed file', async () => {
  await showResult();
  expect(screen.getByText('42% smaller')).toBeOnTheScreen();
  expect(screen.getByText(/cleared at the next launch/)).toBeOnTheScreen();

  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('File name'), 'a/b');
  expect(button('Rename')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('File name'), 'dunes');
  await press('Rename');
  expect(screen.getByText('dunes.jpg')).toBeOnTheScreen();

  await press(SHARE_LABEL);
  expect(shareAsync).toHaveBeenCalledWith('file:///app/outputs/dunes.jpg', { mimeType: 'image/jpeg' });
});

test('Save to Photos asks for add-only access at save time and explains a refusal', async () => {
  await showResult();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });

  await press('Save to Photos');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(screen.getByText(/allow this app/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Save to Photos');
  expect(Asset.create.mock.calls).toEqual([['file:///app/outputs/beach.jpg']]);
  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('Save to Photos explains a file that the library refuses', async () => {
  await showResult();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Asset.create.mockRejectedValueOnce(new Error('PHPhotosErrorDomain 3302'));
  await press('Save to Photos');
  expect(screen.getByText(/didn’t accept this file/)).toBeOnTheScreen();
  expect(button('Save to Photos')).toBeEnabled();
});

test('Convert again returns to Output settings with the same source', async () => {
  const { source } = await showResult();
  await press('Convert again');
  expect(useDraft.getState().source).toEqual(source);
  expect([router.dismissTo.mock.calls, router.push.mock.calls]).toEqual([[['/editor']], [['/output']]]);
});

test('Convert again asks for the file once the imported copy is gone', async () => {
  await showResult(({ source }) => disk.delete(source.uri));
  await press('Convert again');
  expect(pickMedia).toHaveBeenCalledWith('files');
  expect(router.dismissTo).not.toHaveBeenCalled();
});

test.each([
  ['the same file gets its settings back', {}, [['/output']]],
  ['another file of that size starts afresh', { metadata: { title: 'Another' } }, []],
])('picked again, %s', async (_, difference, pushed) => {
  const { source } = await showResult((request) => disk.delete(request.source.uri));
  pickMedia.mockResolvedValueOnce({ path: source.uri, name: source.name });
  converter.probe = async () => ({ ...source, ...difference });
  await press('Convert again');
  expect([router.dismissTo.mock.calls, router.push.mock.calls]).toEqual([[['/editor']], pushed]);
});

test.each([
  ['Result', ResultScreen],
  ['a History row', RecentJobs],
])('%s says when the output is gone', async (_, Screen) => {
  await showResult(() => disk.delete('/app/outputs/beach.jpg'), Screen);
  expect(screen.getByText('File no longer available')).toBeOnTheScreen();
});

import '../../../test-support/phone-mocks';
import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { router, useLocalSearchParams } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import ProgressScreen from '@/app/progress';
import ResultScreen from '@/app/result';
import { startJob, useJobs } from '@/jobs';
import { SHARE_LABEL } from '@/platform/share';
import { useDraft } from '@/stores/draft';
import { useToast } from '@/stores/toast';

import { expireBackgroundTime, moveApp } from '../../../test-support/phone-system';
import { after, button, press } from '../../../test-support/screen';
import { converter, disk, importedRequest, probeAsPhoto, runs, settle } from '../../../test-support/scripted-device';
import { RecentJobs } from '../history/RecentJobs';

const toast = () => useToast.getState().toast?.message;
const buttonNames = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

beforeEach(() => {
  converter.probe = probeAsPhoto;
});

function start(request = importedRequest()) {
  useLocalSearchParams.mockReturnValue({ id: startJob(request) });
  return request;
}

async function showResult(before = (_request) => {}, Screen = ResultScreen) {
  const request = start();
  await settle();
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
  await after();
  await after(() => runs[0].report({ fraction: 0.426, stage: 'refitting' }));
  expect(screen.getByText('42%')).toBeOnTheScreen();
  expect(screen.getByText(/another pass/)).toBeOnTheScreen();

  await press('Cancel');
  expect(runs[0].signal.aborted).toBe(true);
  await press('Retry');
  await after(() => runs[1].fail('noStorage'));
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  await press('Retry');
  await after(() => runs[2].succeed());
  expect(router.replace).toHaveBeenCalledWith({ pathname: '/result', params: { id: runs[0].job.id } });
});

test('Progress follows a job through the background, a lost encoder and its restart', async () => {
  start();
  render(<ProgressScreen />);
  await after();
  await after(() => moveApp('background'));
  await after(() => runs[0].report({ fraction: 0.6, stage: 'converting' }));
  expect(screen.getByText('60%')).toBeOnTheScreen();

  await after(() => (Platform.OS === 'ios' ? expireBackgroundTime() : runs[0].fail('sessionLost')));
  expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
  await after(() => moveApp('active'));
  // iOS reports the dead session only now.
  await after(() => runs[0].fail('sessionLost'));
  await after(() => runs[1].report({ fraction: 0, stage: 'preparing' }));
  expect(screen.getByText('0%')).toBeOnTheScreen();
  expect(screen.queryByText(/^Paused|Retry/)).toBeNull();

  await after(() => runs[1].succeed());
  expect(router.replace).toHaveBeenCalledWith({ pathname: '/result', params: { id: runs[0].job.id } });
});

test('Progress tells the time left by the pace of the job', async () => {
  start();
  render(<ProgressScreen />);
  await after();
  const now = jest.spyOn(Date, 'now');
  for (const [seconds, fraction] of [
    [0, 0.01],
    [1, 0.1],
    [21, 0.2],
  ]) {
    now.mockReturnValue(seconds * 1000);
    await after(() => runs[0].report({ fraction, stage: 'converting' }));
  }
  now.mockRestore();
  expect(screen.getByText('About 3 minutes left')).toBeOnTheScreen();
});

test.each([
  ['noStorage', ['Retry', 'Change settings']],
  ['encoderRefused', ['Change settings', 'Retry']],
])('after %s the footer offers %p, and the details name no file or tag', async (code, footer) => {
  const { source, edit, recipe } = importedRequest();
  const tags = { rest: 'keep', overrides: { title: { text: 'Our secret' } } };
  start({ source: { ...source, metadata: { location: '48.8577, 2.295' } }, edit, recipe: { ...recipe, tags } });
  render(<ProgressScreen />);
  await after();
  await after(() => runs[0].fail(code, { cause: 'The log' }));
  expect(buttonNames()).toEqual(['Copy details', ...footer]);

  await press('Copy details');
  const [details] = setStringAsync.mock.lastCall;
  expect(details).toMatch(new RegExp(`${code}.*heic.*jpeg.*The log`, 's'));
  expect(details).not.toMatch(/beach|imports|48\.85|secret/);
  expect(toast()).toBe('Details copied');
});

test('the fix of a failure opens Output settings with it', async () => {
  start();
  render(<ProgressScreen />);
  await after();
  await after(() => runs[0].fail('outOfMemory', { fix: { resolution: { kind: 'within', width: 20 } } }));
  await press('Use 20 px wide');
  expect(useDraft.getState().forms.image.widthText).toBe('20');
});

test.each([
  [{ location: '48.8577, 2.295' }, 'Includes a location'],
  [{ subtitles: '1 track' }, 'May include a location'],
  [{ make: 'Apple' }, 'No location'],
])('Result reads %p in the finished file as "%s"', async (metadata, words) => {
  converter.probe = async (path) => ({ ...(await probeAsPhoto(path)), metadata });
  await showResult();
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText('40 × 30')).toBeOnTheScreen();
});

test('without the source, the viewer shows the result alone', async () => {
  await showResult(() => useJobs.setState(({ jobs }) => ({ jobs: [{ ...jobs[0], sourceCopy: 'gone' }] })));
  await press('View full screen');
  expect(screen.getByLabelText('Result')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Original|divider/)).toBeNull();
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
  expect(toast()).toBe('Saved to Photos');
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
  expect(router.push).toHaveBeenCalledWith('/output');
});

test.each([
  ['Result', ResultScreen],
  ['a History row', RecentJobs],
])('%s says when the output is gone', async (_, Screen) => {
  await showResult(() => disk.delete('/app/outputs/beach.jpg'), Screen);
  expect(screen.getByText('File no longer available')).toBeOnTheScreen();
});

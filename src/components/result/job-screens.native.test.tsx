import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { router, useLocalSearchParams } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import ProgressScreen from '@/app/progress';
import ResultScreen from '@/app/result';
import { pickMedia } from '@/platform/pick';
import { SHARE_LABEL } from '@/platform/share';
import { useDraft } from '@/stores/draft';
import { useJobs } from '@/stores/jobs';

import { disk, importedRequest, runs, settle } from '../../../test-support/scripted-device';
import { RecentJobs } from '../history/RecentJobs';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/platform/converter', () => jest.requireActual('../../../test-support/scripted-device'));
jest.mock('@/platform/ports', () => jest.requireActual('../../../test-support/scripted-device'));
jest.mock('@/platform/storage', () => jest.requireActual('../../../test-support/scripted-device').storage);
jest.mock('@/platform/pick', () => ({ pickMedia: jest.fn() }));
jest.mock('@/platform/haptics');
jest.mock('@/platform/keep-awake', () => ({ keepingAwake: (work) => work }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('../MediaPreview', () => ({ MediaPreview: () => null }));
jest.mock('expo-router', () => ({
  router: { replace: jest.fn(), dismissTo: jest.fn() },
  useLocalSearchParams: jest.fn(),
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const after = (step = () => {}) =>
  act(async () => {
    await step();
    await settle();
  });
const button = (name) => screen.getByRole('button', { name });
const press = (name) => after(() => fireEvent.press(button(name)));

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

beforeEach(() => {
  useJobs.setState({ jobs: [] });
  disk.clear();
  runs.length = 0;
  jest.clearAllMocks();
});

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
  await press('Save to Photos');
  expect(Asset.create.mock.calls).toEqual([['file:///app/outputs/beach.jpg']]);
  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

test('Convert again returns to Output settings with the same source', async () => {
  const { source } = await showResult();
  await press('Convert again');
  expect(useDraft.getState().source).toEqual(source);
  expect(router.dismissTo).toHaveBeenCalledWith('/output');
});

test('Convert again asks for the file once the imported copy is gone', async () => {
  await showResult(({ source }) => disk.delete(source.uri));
  await press('Convert again');
  expect(pickMedia).toHaveBeenCalledWith('files');
  expect(router.dismissTo).not.toHaveBeenCalled();
});

test.each([
  ['Result', ResultScreen],
  ['a History row', RecentJobs],
])('%s says when the output is gone', async (_, Screen) => {
  await showResult(() => disk.delete('/app/outputs/beach.jpg'), Screen);
  expect(screen.getByText('File no longer available')).toBeOnTheScreen();
});

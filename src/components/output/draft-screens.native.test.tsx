import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Redirect, router } from 'expo-router';

import EditorRoute from '@/app/editor';
import OutputRoute from '@/app/output';
import { ConversionError, MESSAGES } from '@/converter';
import { pickMedia } from '@/platform/pick';
import { useDraft } from '@/stores/draft';
import { useJobs } from '@/stores/jobs';
import { useSettings } from '@/stores/settings';

import { converter, disk, importedRequest, settle } from '../../../test-support/scripted-device';
import { ImportSection } from '../home/ImportSection';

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
jest.mock('../MediaPreview', () => ({ MediaPreview: () => null }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('../editor/EditPreview', () => ({ EditPreview: () => null }));
jest.mock('../TapShield', () => ({ TapShield: () => null }));
jest.mock('expo-router', () => ({
  Redirect: jest.fn(() => null),
  router: { push: jest.fn() },
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const start = jest.fn(() => 'job');
const photo = {
  ...importedRequest().source,
  metadata: { location: '48.8577, 2.295', make: 'Apple' },
  image: { container: 'heic', orientation: 1, hasAlpha: false, depth: 8, bytesPerPixel: 1.5 },
};

const button = (name) => screen.getByRole('button', { name });

async function show(Route, source) {
  if (source) useDraft.getState().open(source);
  render(<Route />);
  await act(settle);
}

beforeEach(() => {
  jest.clearAllMocks();
  useDraft.setState({ source: undefined });
  useJobs.setState({ start });
  useSettings.setState({ removeMetadataDefault: false });
  converter.capabilities = async () => ({ videoEncoders: {}, hasZscale: true, limits: { memoryBytes: 1e9 } });
});

test('Home explains a file that it cannot read, and deletes its copy', async () => {
  const { uri } = importedRequest().source;
  pickMedia.mockResolvedValue({ path: uri, name: 'notes.txt' });
  converter.probe = () => Promise.reject(new ConversionError(MESSAGES.unreadable));
  await show(ImportSection);
  fireEvent.press(button('Files'));
  await screen.findByText(MESSAGES.unreadable);
  expect(disk.has(uri)).toBe(false);
  expect(router.push).not.toHaveBeenCalled();
});

test.each([EditorRoute, OutputRoute])('%p goes Home without a draft', async (Route) => {
  await show(Route);
  expect(Redirect.mock.calls[0][0]).toEqual({ href: '/' });
});

test.each([true, false])('Extract audio is offered only with a track (%p)', async (hasAudio) => {
  await show(EditorRoute, { ...photo, kind: 'video', hasAudio });
  expect(screen.queryByLabelText('Extract audio') !== null).toBe(hasAudio);
});

test('Output settings hides what does not apply', async () => {
  await show(OutputRoute, photo);
  expect(screen.queryByRole('radio', { name: 'HEIC' })).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Target size'), '0,5');
  expect(screen.queryByText('Quality')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'PNG' }));
  expect(screen.queryByLabelText('Target size')).toBeNull();
  expect(button('Convert')).toBeEnabled();
});

test.each([
  ['File name', 'a/b'],
  ['Target size', '2'],
  ['Location', 'home'],
])('Convert is disabled while %s is "%s"', async (field, text) => {
  await show(OutputRoute, photo);
  fireEvent.changeText(screen.getByLabelText(field), text);
  expect(button('Convert')).toBeDisabled();
});

test('a double tap on Convert starts one job, without the removed tag', async () => {
  await show(OutputRoute, photo);
  fireEvent.press(button('Remove Location'));
  fireEvent.press(button('Convert'));
  fireEvent.press(button('Convert'));
  expect(start.mock.calls.map(([{ output }]) => output.metadata)).toEqual([{ make: 'Apple' }]);
});

test('"Remove metadata by default" starts with no tags', async () => {
  useSettings.setState({ removeMetadataDefault: true });
  await show(OutputRoute, photo);
  fireEvent.press(button('Convert'));
  expect(start.mock.calls[0][0].output.metadata).toEqual({});
});

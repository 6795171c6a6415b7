import '../../../test-support/phone-mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Redirect } from 'expo-router';

import EditorRoute from '@/app/editor';
import OutputRoute from '@/app/output';
import { useDraft } from '@/stores/draft';
import { useJobs } from '@/jobs';
import { useSettings } from '@/stores/settings';

import { converter, importedRequest } from '../../../test-support/scripted-device';
import { after, button } from '../../../test-support/screen';

jest.mock('../editor/EditPreview', () => ({ EditPreview: () => null }));

const start = jest.fn(() => 'job');
const photo = {
  ...importedRequest().source,
  metadata: { location: '48.8577, 2.295', make: 'Apple' },
  image: { container: 'heic', orientation: 1, hasAlpha: false, depth: 8, bytesPerPixel: 1.5 },
};

async function show(Route, source) {
  if (source) useDraft.getState().open(source);
  render(<Route />);
  await after();
}

beforeEach(() => {
  useDraft.setState({ source: undefined });
  useJobs.setState({ start });
  useSettings.setState({ removeMetadataDefault: false });
  converter.capabilities = async () => ({ videoEncoders: {}, hasZscale: true, limits: { memoryBytes: 1e9 } });
});

test.each([EditorRoute, OutputRoute])('%p goes Home without a draft', async (Route) => {
  await show(Route);
  expect(Redirect.mock.calls[0][0]).toEqual({ href: '/' });
});

test.each([true, false])('Extract audio is offered only with a track (%p)', async (hasAudio) => {
  await show(EditorRoute, { ...photo, kind: 'video', hasAudio });
  expect(screen.queryByLabelText('Extract audio') !== null).toBe(hasAudio);
});

test.each([EditorRoute, OutputRoute])('%p starts the trial encodes of its own kind only', async (Route) => {
  const asked = jest.spyOn(converter, 'capabilities');
  await show(Route, photo);
  expect(asked.mock.calls).toEqual([['image']]);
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

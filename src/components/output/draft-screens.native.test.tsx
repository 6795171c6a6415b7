import '../../../test-support/phone-mocks';

import { render, screen, waitFor } from '@testing-library/react-native';
import { Redirect } from 'expo-router';

import EditorRoute from '@/app/editor';
import OutputRoute from '@/app/output';
import { useJobs } from '@/jobs';
import { useDraft } from '@/stores/draft';
import { useSettings } from '@/stores/settings';

import { after, button, choose, press, radio, type } from '../../../test-support/screen';
import { converter, importedRequest } from '../../../test-support/scripted-device';

const TAGS = { location: '48.8577, 2.295', make: 'Apple' };
const photo = () => ({
  ...importedRequest().source,
  width: 4000,
  height: 3000,
  metadata: TAGS,
  image: { container: 'heic', orientation: 1, hasAlpha: false, depth: 8, bytesPerPixel: 1.5 },
});

async function show(Route = OutputRoute) {
  useDraft.getState().open(photo());
  render(<Route />);
  await after();
}

async function convert() {
  await press('Convert');
  return useJobs.getState().jobs[0];
}

beforeEach(() => {
  useSettings.setState({ removeMetadataDefault: false });
  converter.capabilities = async () => ({ videoEncoders: {}, limits: { memoryBytes: 1e9 } });
  converter.sample = jest.fn(() => new Promise(() => {}));
});

test.each([EditorRoute, OutputRoute])('%p goes Home without a draft', (Route) => {
  render(<Route />);
  expect(Redirect.mock.calls[0][0]).toEqual({ href: '/' });
});

test.each([EditorRoute, OutputRoute])('%p starts the trial encodes of its own kind only', async (Route) => {
  const asked = jest.spyOn(converter, 'capabilities');
  await show(Route);
  await waitFor(() => expect(asked.mock.calls).toEqual([['image']]));
});

test('what does not apply is hidden, and a picture is measured in pixels', async () => {
  await show();
  expect(screen.queryByRole('radio', { name: 'HEIC' })).toBeNull();
  await press(/^Resolution/);
  expect(radio('1920 × 1440')).toBeOnTheScreen();
  await choose('500 KB');
  expect(screen.queryByText('Quality')).toBeNull();
  await choose('PNG');
  expect(screen.queryByLabelText('Target size')).toBeNull();
  expect(button('Convert')).toBeEnabled();
});

test('every size has a figure at once, the chosen one is sampled first, and Convert waits for none', async () => {
  await show();
  for (const name of [/^Same quality, ~\d/, /^Smaller, ~\d/, /^Smallest, ~\d/]) expect(radio(name)).toBeOnTheScreen();
  await choose(/^Smallest/);
  await waitFor(() => expect(converter.sample).toHaveBeenCalled());
  const [sampled] = converter.sample.mock.lastCall;
  const { recipe } = await convert();
  expect(recipe.size).toEqual({ kind: 'preset', preset: 'smallest' });
  expect(sampled.request.recipe).toEqual(recipe);
});

test('a target that is not under the source is refused, with the largest one a tap away', async () => {
  await show();
  await choose('1 MB');
  expect(button('Convert')).toBeDisabled();
  await press('Use 999 KB');
  expect((await convert()).output.targetSizeBytes).toBe(999_000);
});

test('the unit of a target is a switch', async () => {
  await show();
  await choose('Target size');
  await type('Target size', '240');
  expect(button('Convert')).toBeDisabled();
  await choose(/^KB$/);
  expect((await convert()).output.targetSizeBytes).toBe(240_000);
});

test.each([
  ['File name', 'a/b'],
  ['Location', 'home'],
])('Convert is disabled while %s is "%s"', async (field, text) => {
  await show();
  await press(/^Metadata/);
  await type(field, text);
  expect(button('Convert')).toBeDisabled();
});

test('a name that will be shortened says so', async () => {
  await show();
  await type('File name', '🇫🇷'.repeat(100));
  expect(screen.getByText(/will be shortened/)).toBeOnTheScreen();
  expect(button('Convert')).toBeEnabled();
});

test('the location is removed and restored beside its warning', async () => {
  await show();
  await press('Remove the location');
  await press('Restore the location');
  expect(screen.getByText('Includes a location')).toBeOnTheScreen();
  await press('Remove the location');
  expect((await convert()).output.metadata).toEqual({ make: 'Apple' });
});

test('"Remove metadata by default" starts with no tags, and each can be restored', async () => {
  useSettings.setState({ removeMetadataDefault: true });
  await show();
  expect((await convert()).output.metadata).toEqual({});
  await press(/^Metadata/);
  await press('Restore Camera make');
  expect((await convert()).output.metadata).toEqual({ make: 'Apple' });
});

test('Convert again brings back no tag once "Remove metadata by default" is on', async () => {
  await show();
  const first = await convert();
  expect(first.output.metadata).toEqual(TAGS);
  await after(() => {
    useSettings.setState({ removeMetadataDefault: true });
    useDraft.getState().reopen(first);
  });
  expect((await convert()).output.metadata).toEqual({});
});

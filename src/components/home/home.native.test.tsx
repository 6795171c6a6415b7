import '../../../test-support/phone-mocks';

import { render, screen } from '@testing-library/react-native';
import { getImageAsync, hasImageAsync } from 'expo-clipboard';
import { Directory, File } from 'expo-file-system';
import { getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { failure } from '@/converter';
import { pickMedia } from '@/platform/pick';
import { useDraft } from '@/stores/draft';

import { focusWindow, moveApp } from '../../../test-support/phone-system';
import { after, button, press } from '../../../test-support/screen';
import { converter, disk, importedRequest, storage } from '../../../test-support/scripted-device';
import { ImportSection } from './ImportSection';
import { LinkForm } from './LinkForm';

const pickOnce = () => {
  const path = importedRequest().source.uri;
  pickMedia.mockResolvedValueOnce({ path, name: 'beach.heic' });
  return path;
};

async function showHome() {
  render(<ImportSection />);
  await after();
}

beforeEach(() => {
  hasImageAsync.mockResolvedValue(false);
  converter.probe = async (uri, provenance) => ({ ...importedRequest().source, uri, ...provenance });
});

test('the Link form has no text outside a Text, which phones refuse', () => {
  render(<LinkForm onClose={() => {}} />);
  expect(screen.toJSON().filter((child) => typeof child === 'string')).toEqual([]);
});

test('Photos opens the Editor without asking for access', async () => {
  pickOnce();
  await showHome();
  await press('Photos');
  expect(router.push).toHaveBeenCalledWith('/editor');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('an imported video gets the extension of its bytes, which iOS players need', async () => {
  const path = pickOnce();
  converter.probe = async (uri) => ({ uri, kind: 'video', format: 'mov' });
  await showHome();
  await press('Files');
  expect([useDraft.getState().source.uri, ...disk.keys()]).toEqual([`${path}.mov`, `${path}.mov`]);
});

test('denied photo access is explained, with Open Settings, until something is picked', async () => {
  getMediaLibraryPermissionsAsync
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'denied' });
  await showHome();
  await press('Photos');
  expect(screen.getByText(/Photo access is off/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  pickOnce();
  await press('Photos');
  expect(router.push).toHaveBeenCalledWith('/editor');
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('a file that cannot be read is explained, and its copy deleted', async () => {
  const path = pickOnce();
  converter.probe = () => Promise.reject(failure('notMedia'));
  await showHome();
  await press('Files');
  expect(screen.getByText(failure('notMedia').message)).toBeOnTheScreen();
  expect(disk.has(path)).toBe(false);
  expect(router.push).not.toHaveBeenCalled();
});

test('Paste appears when the user comes back with an image, without reading it', async () => {
  await showHome();
  expect(screen.queryByText('Paste')).toBeNull();
  await after(() => moveApp('background'));
  if (Platform.OS === 'ios') hasImageAsync.mockResolvedValue(true);
  await after(() => moveApp('active'));
  if (Platform.OS === 'android') {
    hasImageAsync.mockResolvedValue(true);
    await after(focusWindow);
  }
  expect(button('Paste')).toBeOnTheScreen();
  expect(getImageAsync).not.toHaveBeenCalled();
});

test("Paste opens the clipboard's image, and says when it has gone", async () => {
  new Directory(`file://${storage.importsDir}`).create({ intermediates: true });
  hasImageAsync.mockResolvedValue(true);
  getImageAsync.mockResolvedValueOnce({ data: `data:image/png;base64,${btoa('pixels')}` }).mockResolvedValueOnce(null);
  await showHome();
  await press('Paste');
  const { uri, origin } = useDraft.getState().source;
  expect([origin, await new File(`file://${uri}`).text()]).toEqual(['clipboard', 'pixels']);

  await press('Paste');
  expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  expect(router.push).toHaveBeenCalledTimes(1);
});

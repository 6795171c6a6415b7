import '../../../test-support/phone-mocks';
import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { getImageAsync, hasImageAsync } from 'expo-clipboard';
import { Directory, File } from 'expo-file-system';
import { getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Linking, Modal, Platform } from 'react-native';

import { failure } from '@/converter';
import { pickMedia } from '@/platform/pick';
import { useBatchDraft } from '@/stores/batch-draft';
import { useDraft } from '@/stores/draft';

import { focusWindow, moveApp } from '../../../test-support/phone-system';
import { after, button, press } from '../../../test-support/screen';
import {
  converter,
  disk,
  importedRequest,
  offeredFile,
  probeAsPhoto,
  storage,
} from '../../../test-support/scripted-device';
import { ImportSection } from './ImportSection';
import { LinkForm } from './LinkForm';
import { LinkSheet } from './LinkSheet';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

const pickOnce = (...names) => pickMedia.mockResolvedValueOnce({ files: names.map((name) => offeredFile(name)) });

async function showHome() {
  render(<ImportSection />);
  await after();
}

beforeEach(() => {
  hasImageAsync.mockResolvedValue(false);
  converter.probe = probeAsPhoto;
});

test('the Link form has no text outside a Text, which phones refuse', () => {
  render(<LinkForm onClose={() => {}} />);
  expect(screen.toJSON().filter((child) => typeof child === 'string')).toEqual([]);
});

test('Photos opens the Editor without asking for access', async () => {
  pickOnce('beach.heic');
  await showHome();
  await press('Photos');
  expect(router.push).toHaveBeenCalledWith('/editor');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('an imported video gets the extension of its bytes, which iOS players need', async () => {
  pickOnce('beach.heic');
  converter.probe = async (uri) => ({ uri, name: 'clip', kind: 'video', format: 'mov' });
  await showHome();
  await press('Files');
  const { uri } = useDraft.getState().source;
  expect([uri.endsWith('.mov'), ...disk.keys()]).toEqual([true, uri]);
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

  pickOnce('beach.heic');
  await press('Photos');
  expect(router.push).toHaveBeenCalledWith('/editor');
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('a file that cannot be read is explained, and its copy deleted', async () => {
  pickOnce('beach.heic');
  converter.probe = () => Promise.reject(failure('notMedia'));
  await showHome();
  await press('Files');
  expect(screen.getByText(failure('notMedia').message)).toBeOnTheScreen();
  expect(disk.size).toBe(0);
  expect(router.push).not.toHaveBeenCalled();
});

test('several files go straight to Output settings, and one that cannot be read stops no other', async () => {
  pickOnce('a.heic', 'notes.txt', 'b.heic');
  await showHome();
  await press('Files');
  expect(router.push.mock.calls).toEqual([['/batch-output']]);
  expect(useBatchDraft.getState()).toMatchObject({
    sources: [{ name: 'a.heic' }, { name: 'b.heic' }],
    unreadable: [{ name: 'notes.txt', reason: failure('notMedia').message }],
  });
  expect(disk.size).toBe(2);
});

test('200 files are taken, and 201 refused with that limit before any is copied', async () => {
  await showHome();
  pickOnce(...Array(201).fill('a.heic'));
  await press('Files');
  expect([Boolean(screen.queryByText(/Up to 200 files/)), disk.size]).toEqual([true, 0]);
  pickOnce(...Array(200).fill('a.heic'));
  await press('Files');
  expect([screen.queryByText(/Up to 200 files/), disk.size]).toEqual([null, 200]);
});

test("the Link sheet turns with the phone, and a link's error goes when another is typed", async () => {
  render(<LinkSheet onClose={() => {}} />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  await press('Download');
  expect(screen.getByText(/Enter a link/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Link address'), 'h');
  expect(screen.queryByText(/Enter a link/)).toBeNull();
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
  converter.probe = async (uri, provenance) => ({ ...importedRequest().source, uri, ...provenance });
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

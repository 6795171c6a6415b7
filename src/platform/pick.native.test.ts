import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { files } from './native/files';
import { pickMedia } from './pick.native';
import { importsDir } from './storage.native';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const pickPhoto = jest.mocked(launchImageLibraryAsync);
const pickDocument = jest.mocked(getDocumentAsync);

const answerWithDocument = (uri: string, name: string) =>
  pickDocument.mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });

async function pickAndSave(origin) {
  const path = `${importsDir}/${origin}`;
  const offer = await pickMedia(origin, 200);
  await files.makeDir(importsDir);
  await offer.files[0].saveAs(path);
  offer.close();
  return { name: offer.files[0].name, size: await files.size(path) };
}

afterEach(() => jest.restoreAllMocks());

it("asks Photos for the original bytes and takes over the picker's copy", async () => {
  const copy = new File(Paths.cache, 'picked.jpeg');
  copy.write('photo');
  const { uri } = copy;
  pickPhoto.mockResolvedValue({ canceled: false, assets: [{ uri, fileName: 'IMG 1.HEIC', width: 1, height: 1 }] });

  expect(await pickAndSave('photos')).toEqual({ name: 'IMG 1.HEIC', size: 5 });
  expect(new File(uri).exists).toBe(false);
  expect(pickPhoto.mock.calls[0][0]).toMatchObject({
    quality: 1,
    preferredAssetRepresentationMode: 'current',
    allowsMultipleSelection: true,
    selectionLimit: Platform.OS === 'ios' ? 200 : 0,
  });
});

it("never moves a document on Android, where it is the user's original", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const original = new File(Paths.document, 'memo.wav');
  original.write('sound');
  answerWithDocument(original.uri, 'memo.wav');

  expect((await pickAndSave('files')).size).toBe(5);
  expect(new File(Paths.document, 'memo.wav').exists).toBe(true);
});

it("deletes the picker's copy of a file that was refused", async () => {
  const copy = new File(Paths.cache, 'one too many.wav');
  copy.write('sound');
  answerWithDocument(copy.uri, 'one too many.wav');
  (await pickMedia('files', 200)).close();
  expect(copy.exists).toBe(false);
});

it('gives nothing when a picker is dismissed', async () => {
  pickPhoto.mockResolvedValue({ canceled: true, assets: null });
  pickDocument.mockResolvedValue({ canceled: true, assets: null });
  expect([await pickMedia('photos', 1), await pickMedia('files', 1)]).toMatchObject([{ files: [] }, { files: [] }]);
});

it('explains a file that is gone and a full disk', async () => {
  answerWithDocument(`${Paths.cache.uri}gone.mp4`, 'gone.mp4');
  await expect(pickAndSave('files')).rejects.toThrow("This file couldn't be opened");
  pickPhoto.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));
  await expect(pickAndSave('photos')).rejects.toThrow('Not enough storage');
});

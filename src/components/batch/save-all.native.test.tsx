import '../../../test-support/phone-mocks';

import { render, screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Alert, Platform } from 'react-native';

import { useToast } from '@/stores/toast';

import { nativeShare } from '../../../test-support/phone-sharing';
import { answerAlert } from '../../../test-support/phone-system';
import { after, press } from '../../../test-support/screen';
import { disk } from '../../../test-support/scripted-device';
import { SaveAll } from './SaveAll';

const URIS = ['file:///app/outputs/Beach%20day.jpeg', 'file:///app/outputs/clip.mp4'];

function showOutputs(names = ['Beach day.jpeg', 'clip.mp4']) {
  new Directory('file:///app/outputs').create({ intermediates: true, idempotent: true });
  const jobs = names.map((name) => {
    disk.set(`/app/outputs/${name}`, 1);
    new File(`file:///app/outputs/${encodeURI(name)}`).write(name);
    return { outputUri: `/app/outputs/${name}`, output: { format: name.split('.')[1] } };
  });
  render(<SaveAll jobs={jobs} />);
}

async function saveTo(place) {
  await press('Save all');
  await after(() => answerAlert(place));
}

beforeEach(() => {
  useToast.setState({ toast: undefined });
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('Share all opens one sheet with every file that is left, and dismissing it is no error', async () => {
  showOutputs(['Beach day.jpeg', 'clip.mp4', 'gone.png']);
  disk.delete('/app/outputs/gone.png');
  nativeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await press('Share all');
  expect(nativeShare.open.mock.calls).toMatchObject([[{ urls: URIS }]]);
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test('Save all adds each file to Photos, with add-only access', async () => {
  showOutputs();
  await saveTo('To Photos');
  expect(Asset.create.mock.calls.flat()).toEqual(URIS);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(useToast.getState().toast.message).toBe('Saved 2 files to Photos');
});

test('denied access is explained, and a file that Photos refuses is named and stops no other', async () => {
  showOutputs();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await saveTo('To Photos');
  expect([Boolean(screen.queryByText('Open Settings')), Asset.create.mock.calls]).toEqual([true, []]);

  Asset.create.mockRejectedValueOnce(new Error('PHPhotosErrorDomain 3302'));
  await saveTo('To Photos');
  expect(screen.getByText(/Photos took 1, but not Beach day.jpeg/)).toBeOnTheScreen();
  expect(useToast.getState().toast).toBeUndefined();
});

test("files that Photos can't all take go to a folder, and replace nothing in it", async () => {
  const chosen = new Directory('file:///chosen');
  chosen.create({ intermediates: true });
  new File(chosen, 'clip.mp4').write("the user's own");
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(chosen);
  showOutputs(['clip.mp4', 'memo.mp3']);
  await press('Save all');

  const saved = chosen
    .list()
    .find((entry) => entry instanceof Directory)
    .list();
  expect([Alert.alert.mock.calls, saved.map((file) => file.textSync())]).toEqual([[], ['clip.mp4', 'memo.mp3']]);
  expect(new File(chosen, 'clip.mp4').textSync()).toBe("the user's own");
});

test('dismissing the folder picker is no error, and a folder that refuses is one', async () => {
  const dismissal = `${Platform.OS === 'ios' ? 'File picking' : 'The file picker'} was cancelled by the user`;
  const picker = jest.spyOn(Directory, 'pickDirectoryAsync');
  showOutputs();
  picker.mockRejectedValueOnce(new Error(dismissal));
  await saveTo('To a folder');
  expect([screen.queryByText(/couldn't/), useToast.getState().toast]).toEqual([null, undefined]);

  picker.mockResolvedValueOnce({
    createDirectory: () => {
      throw new Error('directory could not be created');
    },
  });
  await saveTo('To a folder');
  expect(screen.getByText(/couldn't all be saved/)).toBeOnTheScreen();
});

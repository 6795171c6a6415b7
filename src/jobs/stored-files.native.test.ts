import '../../test-support/phone-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { NO_EDITS, recipeFor } from '@/converter';
import { pickMedia } from '@/platform/pick';
import { useDraft } from '@/stores/draft';

import { relaunch } from '../../test-support/records/relaunch';
import { converter, disk, offeredFile, probeAsPhoto, runs, settle } from '../../test-support/scripted-device';
import {
  changeSettings,
  clearHistory,
  closeDrafts,
  deleteJobs,
  openOffer,
  outputName,
  renameOutput,
  reopenJob,
  startJob,
} from '.';
import { allJobs, findJob } from './entries';

const ROTATED = { ...NO_EDITS, rotation: 90 };
const stored = () => [...disk.keys()].map((path) => path.replace(/^\/app\/(imports(?=\/)).*|^\/app\/outputs\//, '$1'));
const startDraft = (name) =>
  startJob({ source: useDraft.getState().source, edit: ROTATED, recipe: recipeFor('jpeg') }, name);
const finish = () => runs.at(-1).succeed().then(settle);
const convertAgain = (id) => reopenJob(findJob(id), findJob(id).sourceCopy === 'gone');

async function convert(name, origin = 'files') {
  await openOffer({ files: [offeredFile(`${name}.heic`, name)] }, origin);
  const id = startDraft();
  await finish();
  closeDrafts();
  return id;
}

beforeEach(async () => {
  converter.probe = probeAsPhoto;
  await relaunch();
  await changeSettings({ keepHistory: true });
});

describe('an imported copy', () => {
  test('goes with Clear all, as do outputs and thumbnails', async () => {
    for (const origin of ['files', 'photos', 'link'])
      disk.set(`/app/thumbnails/${await convert(origin, origin)}.jpg`, 1);
    expect(disk.size).toBe(9);
    await clearHistory();
    expect(stored()).toEqual([]);
  });

  test('goes when its draft is left or replaced', async () => {
    await openOffer({ files: [offeredFile('a.heic')] }, 'files');
    await openOffer({ files: [offeredFile('b.heic')] }, 'files');
    expect([...disk.keys()]).toEqual([useDraft.getState().source.uri]);
    await openOffer({ files: [offeredFile('c.heic'), offeredFile('d.heic')] }, 'files');
    closeDrafts();
    expect(stored()).toEqual([]);
  });

  test('stays while another entry or a draft needs it', async () => {
    const first = await convert('beach');
    await convertAgain(first);
    const second = startDraft();
    await finish();
    await deleteJobs([first]);
    expect(stored()).toEqual(['imports', 'beach (2).jpg']);
    await deleteJobs([second]);
    expect(stored()).toEqual(['imports']);
  });

  test('goes with a running job that is deleted', async () => {
    await openOffer({ files: [offeredFile('a.heic')] }, 'files');
    const id = startDraft();
    closeDrafts();
    await deleteJobs([id]);
    expect([stored(), allJobs(), await AsyncStorage.getAllKeys()]).toEqual([[], [], ['settings']]);
  });
});

describe('Convert again after a relaunch', () => {
  test.each(['clipboard', 'link', 'share'])(
    'opens a source from %s with its edits, asking for nothing',
    async (origin) => {
      const id = await convert('beach', origin);
      await relaunch().then(relaunch);
      expect(await convertAgain(id)).toBe(true);
      expect(useDraft.getState()).toMatchObject({ source: { name: 'beach.heic' }, edit: ROTATED });
      expect(pickMedia).not.toHaveBeenCalled();
    },
  );

  test('asks for a picked file by name until the right one is given, and then no more', async () => {
    const id = await convert('beach');
    await relaunch();
    expect(await convertAgain(id)).toBe(false);
    for (const wrong of [offeredFile('beach.heic', 'another picture'), offeredFile('notes.txt')]) {
      pickMedia.mockResolvedValueOnce({ files: [wrong] });
      await expect(convertAgain(id)).rejects.toThrow('Pick “beach.heic”');
    }
    expect([useDraft.getState().source, stored()]).toEqual([undefined, ['beach.jpg']]);

    pickMedia.mockClear().mockResolvedValueOnce({ files: [offeredFile('renamed.heic', 'beach')] });
    await convertAgain(id);
    closeDrafts();
    await convertAgain(id);
    expect([useDraft.getState().edit, stored()]).toEqual([ROTATED, ['beach.jpg', 'imports']]);
    expect(pickMedia.mock.calls).toEqual([['files', 1]]);
  });

  test('turns a killed job into one finished entry', async () => {
    await openOffer({ files: [offeredFile('long.heic')] }, 'files');
    const id = startDraft();
    await relaunch();
    await convertAgain(id);
    startDraft();
    await finish().then(relaunch);
    expect(allJobs()).toMatchObject([{ status: 'succeeded' }]);
  });
});

describe('an output', () => {
  test.each([
    ['a new result', () => convert('beach')],
    ['a rename', async () => renameOutput(await convert('dunes'), 'beach')],
  ])("that took a lost file's name by %s is not the old entry's to show or delete", async (_, takeName) => {
    const old = await convert('beach');
    disk.delete('/app/outputs/beach.jpg');
    await takeName().then(relaunch);
    expect(findJob(old).outputUri).toBeUndefined();
    await deleteJobs([old]);
    expect(stored()).toEqual(['beach.jpg']);
  });

  test.each(['Beach day', 'Beach day.jpg', ' Beach day.JPG '])('is unchanged by a rename to "%s"', async (name) => {
    await renameOutput(await convert('Beach day'), name);
    expect(stored()).toContain('Beach day.jpg');
  });

  test('keeps its name when the new one cannot be recorded', async () => {
    const id = await convert('beach');
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('full'));
    await expect(renameOutput(id, 'dunes')).rejects.toThrow('keeps its old one');
    expect(outputName(findJob(id))).toBe('beach.jpg');
    await relaunch();
    expect([...disk.keys()]).toEqual([findJob(id).outputUri]);
  });

  test('has its extension once, also before it exists', async () => {
    await openOffer({ files: [offeredFile('a.heic')] }, 'files');
    expect(outputName(findJob(startDraft('long.jpg')))).toBe('long.jpg');
  });

  test('that no entry names goes at launch, and one that iOS lists in another form stays', async () => {
    await convert('été');
    const listed = '/app/outputs/été.jpg'.normalize('NFD');
    disk.clear();
    disk.set(listed, 1).set('/app/outputs/stray.jpg', 1);
    await relaunch();
    expect([...disk.keys()]).toEqual([listed]);
  });
});

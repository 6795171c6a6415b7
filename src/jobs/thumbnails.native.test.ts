import '../../test-support/phone-mocks';

import { getThumbnailAsync } from 'expo-video-thumbnails';

import { files } from '@/platform/native/files';
import { useDraft } from '@/stores/draft';

import {
  converter,
  disk,
  importedRequest,
  offeredFile,
  ports,
  probeAsPhoto,
  runs,
  settle,
} from '../../test-support/scripted-device';
import { closeDrafts, loadSourceThumbnail, loadThumbnail, openOffer, startJob } from '.';
import { restore } from './launch';

const OUTPUT = '/app/outputs/my clip.mp4';
const load = () => loadThumbnail('job', OUTPUT, new AbortController().signal);

beforeEach(() => {
  disk.set(OUTPUT, 100);
  converter.probe = async (uri) => ({ ...importedRequest().source, uri, kind: 'video' });
  converter.render = jest.fn(async (_request, path) => void disk.set(path, 9));
  jest.spyOn(files, 'move').mockImplementation(ports.files.move);
});

test("a video's thumbnail comes from the system, once, and leaves nothing in the cache", async () => {
  disk.set('/cache/frame.jpg', 7);
  getThumbnailAsync.mockResolvedValueOnce({ uri: 'file:///cache/frame.jpg' });
  const path = await load().then(load);
  expect(getThumbnailAsync.mock.calls.map(([uri]) => uri)).toEqual(['file:///app/outputs/my%20clip.mp4']);
  expect([disk.get(path), disk.has('/cache/frame.jpg'), converter.render.mock.calls.length]).toEqual([7, false, 0]);
});

test('a thumbnail that is finished after its entry was deleted is not kept', async () => {
  getThumbnailAsync.mockImplementationOnce(async () => {
    disk.delete(OUTPUT);
    throw new Error('Cannot Open');
  });
  expect(disk.has(await load())).toBe(false);
});

test('the converter draws the poster of a video that the system cannot open', async () => {
  getThumbnailAsync.mockRejectedValueOnce(new Error('Cannot Open'));
  expect(disk.get(await load())).toBe(9);
});

test('an import stops the thumbnail that holds the engine, and it can be made later', async () => {
  converter.probe = async () => importedRequest().source;
  converter.render.mockImplementationOnce(
    (_request, _path, signal) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Stopped')))),
  );
  const stopped = expect(load()).rejects.toThrow('Stopped');
  await settle();
  await openOffer({ files: [offeredFile('next.heic')] }, 'files');
  await stopped;
  expect(disk.get(await load())).toBe(9);
});

test('a thumbnail goes ahead of no waiting job, but does not wait for a running one', async () => {
  converter.probe = async () => importedRequest().source;
  [importedRequest(), importedRequest()].forEach((request) => startJob(request));
  const loading = load();
  await settle();
  expect(converter.render).not.toHaveBeenCalled();
  await runs[0].succeed();
  expect(disk.get(await loading)).toBe(9);
});

test("a source's thumbnail goes with its copy", async () => {
  await restore();
  converter.probe = probeAsPhoto;
  await openOffer({ files: [offeredFile('beach.heic')] }, 'files');
  expect(disk.get(await loadSourceThumbnail(useDraft.getState().source, new AbortController().signal))).toBe(9);
  closeDrafts();
  await settle();
  expect([...disk.keys()]).toEqual([]);
});

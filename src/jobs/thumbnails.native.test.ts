import '../../test-support/phone-mocks';

import { getThumbnailAsync } from 'expo-video-thumbnails';

import { files } from '@/platform/native/files';

import { converter, disk, importedRequest, ports, runs, settle } from '../../test-support/scripted-device';
import { admitImport } from './imports';
import { loadThumbnail } from './thumbnails';

const load = () => loadThumbnail('job', '/app/outputs/my clip.mp4', new AbortController().signal);

beforeEach(() => {
  converter.probe = async () => ({ ...importedRequest().source, kind: 'video' });
  jest.spyOn(files, 'move').mockImplementation(ports.files.move);
});

test("a video's thumbnail comes from the system, once, and leaves nothing in the cache", async () => {
  disk.set('/cache/frame.jpg', 7);
  getThumbnailAsync.mockResolvedValueOnce({ uri: 'file:///cache/frame.jpg' });
  const path = await load().then(load);
  expect(getThumbnailAsync.mock.calls.map(([uri]) => uri)).toEqual(['file:///app/outputs/my%20clip.mp4']);
  expect([disk.get(path), disk.has('/cache/frame.jpg'), runs.length]).toEqual([7, false, 0]);
});

test('the converter draws the poster of a video that the system cannot open', async () => {
  jest.spyOn(console, 'info').mockImplementation(() => {});
  getThumbnailAsync.mockRejectedValueOnce(new Error('Cannot Open'));
  const loading = load();
  await settle();
  await runs[0].succeed(9);
  expect(disk.get(await loading)).toBe(9);
});

test('an import stops the thumbnail that holds the engine, and it can be made later', async () => {
  converter.probe = async () => importedRequest().source;
  const stopped = expect(load()).rejects.toThrow();
  await settle();
  await admitImport({ path: importedRequest().source.uri, name: 'next.heic' }, 'files');
  expect(runs[0].signal.aborted).toBe(true);
  await stopped;

  const loading = load();
  await settle();
  await runs[1].succeed(9);
  expect(disk.get(await loading)).toBe(9);
});

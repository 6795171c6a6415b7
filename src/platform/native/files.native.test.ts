// Runs on the in-memory native module that expo-file-system ships for Jest, beneath the library's real JavaScript.
import { Paths } from 'expo-file-system';

import { pathOf, uriOf } from './file-uri';
import { files } from './files';

jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 20e9 }));

const dir = `${files.scratchDir}/job`;
const bytes = (...values: number[]) => Uint8Array.from(values);

beforeEach(() => files.makeDir(dir));
afterEach(() => files.remove(dir));

it('writes parts in order, replacing the file, and reads ranges up to its end', async () => {
  const path = `${dir}/data`;
  await files.write(path, [bytes(9, 9, 9, 9, 9, 9, 9, 9)]);
  await files.write(path, [bytes(1, 2), bytes(0, 3, 4, 5).subarray(1)]);
  expect(await files.size(path)).toBe(5);
  expect([...(await files.read(path, 1, 2))]).toEqual([2, 3]);
  expect([...(await files.read(path, 3, 100))]).toEqual([4, 5]);
});

it('removes files and whole folders, and accepts missing ones', async () => {
  await files.makeDir(`${dir}/a/b`);
  await files.makeDir(`${dir}/a/b`);
  await files.write(`${dir}/a/b/deep`, [bytes(1)]);
  await files.write(`${dir}/flat`, [bytes(1)]);
  for (const name of ['a', 'flat', 'missing']) await files.remove(`${dir}/${name}`);
  expect(await files.size(`${dir}/a/b/deep`)).toBeUndefined();
  expect(await files.size(`${dir}/flat`)).toBeUndefined();
});

it.each(['100%d #1 [final].jpg', 'a%20b.jpg', "Mum's party!~.jpg", 'Café 🎉.jpg'])(
  'keeps %j on disk but from FFmpeg',
  async (name) => {
    const path = `${dir}/${name}`;
    expect(pathOf(uriOf(path))).toBe(path);
    expect(uriOf(path)).toMatch(/^file:\/\/\/[\w%./-]+$/);

    await files.write(`${dir}/output`, [bytes(7)]);
    await files.move(`${dir}/output`, path);
    expect(await files.size(`${dir}/output`)).toBeUndefined();

    const exposed = await files.expose(path, dir);
    expect(exposed).toMatch(/^[\w/-]+$/);
    expect([...(await files.read(exposed, 0, 1))]).toEqual([7]);
    expect(await files.size(path)).toBe(1);
  },
);

it('exposes a plain name without copying', async () => {
  expect(await files.expose(`${dir}/Holiday (2).mp4`, dir)).toBe(`${dir}/Holiday (2).mp4`);
});

it('counts space that the system would purge as free', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e6);
  expect(await files.freeBytes()).toBe(20e9);
});

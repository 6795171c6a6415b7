import '../../test-support/phone-mocks';

import { act, renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failure } from '@/converter';
import { offerLink } from '@/platform/receive';

import { converter, disk, offeredFile, probeAsPhoto } from '../../test-support/scripted-device';
import { useLinkImport } from './use-link-import';

jest.mock('@/platform/receive', () => ({ offerLink: jest.fn() }));

async function importLink(probe) {
  offerLink.mockReturnValue({ files: [offeredFile('beach.heic')] });
  const { result } = renderHook(() => useLinkImport(() => {}));
  converter.probe = async (...file) => probe(await probeAsPhoto(...file), result.current);
  await act(() => result.current.start('http://localhost/beach'));
  return result.current;
}

test('a downloaded file opens in the Editor', async () => {
  await importLink((source) => source);
  expect(router.push).toHaveBeenCalledWith('/editor');
});

test('Cancel still works while the downloaded file is being read', async () => {
  await importLink((source, { cancel }) => {
    cancel();
    return source;
  });
  expect(router.push).not.toHaveBeenCalled();
  expect([...disk.keys()]).toEqual([]);
});

test.each([
  ['notMedia', 'linkUnsupported'],
  ['tooManyPixels', 'tooManyPixels'],
])('"%s" is shown as "%s", and the download is deleted', async (code, shown) => {
  expect((await importLink(() => Promise.reject(failure(code)))).error).toBe(failure(shown).message);
  expect([...disk.keys()]).toEqual([]);
});

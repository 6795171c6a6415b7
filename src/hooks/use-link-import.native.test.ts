import '../../test-support/phone-mocks';

import { act, renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failure, isUnsupported } from '@/converter';
import { LINK_MESSAGES } from '@/platform/link/download';
import { downloadLink } from '@/platform/receive';

import { converter, disk, importedRequest } from '../../test-support/scripted-device';
import { useLinkImport } from './use-link-import';

jest.mock('@/platform/receive', () => ({ downloadLink: jest.fn() }));

async function importLink(probe) {
  const { source } = importedRequest();
  downloadLink.mockResolvedValue({ path: source.uri, name: source.name });
  const { result } = renderHook(() => useLinkImport(() => {}));
  converter.probe = async () => probe(source, result.current);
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
  [new UnsupportedError('A PDF'), LINK_MESSAGES.unsupported],
  [new ConversionError('Over a limit'), 'Over a limit'],
])('"%s" is shown as "%s", and the download is deleted', async (failure, message) => {
  expect((await importLink(() => Promise.reject(failure))).error).toBe(message);
  expect([...disk.keys()]).toEqual([]);
});

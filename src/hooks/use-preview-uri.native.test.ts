import { act, renderHook } from '@testing-library/react-native';

import { converter, importedRequest, runs, settle } from '../../test-support/scripted-device';
import { usePreviewUri } from './use-preview-uri';

jest.mock('@/platform/converter', () => jest.requireActual('../../test-support/scripted-device'));
jest.mock('@/platform/storage', () => jest.requireActual('../../test-support/scripted-device').storage);

const video = { ...importedRequest().source, kind: 'video', durationMs: 60_000 };

test('a poster is a small still in the previews folder', async () => {
  const { result } = renderHook(() => usePreviewUri(video, 'still'));
  expect(runs.at(-1).job).toMatchObject({ edit: { stillFrameMs: 0 }, output: { format: 'jpeg', width: 1280 } });
  await act(() => runs.at(-1).succeed().then(settle));
  expect(result.current.value).toMatch(/^file:\/\/\/app\/previews\/.+\.jpg$/);
});

test('a clip is short, uses an encoder that the device has, and is cancelled on unmount', async () => {
  converter.capabilities = async () => ({ videoEncoders: { hevc: 'hevc_mediacodec' } });
  const { unmount } = renderHook(() => usePreviewUri(video, 'clip'));
  await act(settle);
  const { job, signal } = runs.at(-1);
  expect([job.edit.trimEndMs, job.output.videoCodec, signal.aborted]).toEqual([10_000, 'hevc', false]);
  unmount();
  expect(signal.aborted).toBe(true);
});

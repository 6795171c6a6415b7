import '../../test-support/phone-mocks';

import { renderHook } from '@testing-library/react-native';

import { after } from '../../test-support/screen';
import { converter, importedRequest } from '../../test-support/scripted-device';
import { useStill } from './use-still';

async function show(facts, view) {
  converter.render = jest.fn(async () => {});
  const media = { ...importedRequest().source, ...facts };
  const hook = renderHook(() => useStill(media, view));
  await after();
  return hook;
}

test('a picture is shown as it is, and rendered only once the phone turns out not to read it', async () => {
  const { result } = await show();
  expect(result.current.uri).toMatch(/imports/);
  await after(result.current.onUnreadable);
  expect(result.current).toMatchObject({ uri: expect.stringMatching(/previews.+\.png$/), hasFailed: false });
  await after(result.current.onUnreadable);
  expect(result.current.hasFailed).toBe(true);
});

test('a frame is rendered without loss, and given up on unmount', async () => {
  const { unmount } = await show({ kind: 'video' }, { stillFrameMs: 1500, rotation: 90 });
  const [request, , signal] = converter.render.mock.lastCall;
  expect(request).toMatchObject({ edit: { stillFrameMs: 1500, rotation: 90 }, recipe: { format: 'png' } });
  unmount();
  expect(signal.aborted).toBe(true);
});

test('a 200 MP photo is brought under what Android can draw', async () => {
  await show({ width: 16_320, height: 12_240 });
  const { width } = converter.render.mock.lastCall[0].recipe.resolution;
  expect(width * width * 0.75 * 4).toBeLessThan(100 * 2 ** 20);
});

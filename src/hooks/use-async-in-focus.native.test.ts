import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { after } from '../../test-support/screen';
import { useAsyncInFocus } from './use-async-in-focus';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn(() => false) }));

test('work waits for its screen, stops under another, and is kept once done', async () => {
  const runs = [];
  const load = (signal) => new Promise((resolve) => runs.push({ signal, resolve }));
  const { result, rerender } = renderHook(() => useAsyncInFocus(load));
  const focus = (isFocused) => after(() => rerender(useIsFocused.mockReturnValue(isFocused)));
  expect(runs).toHaveLength(0);

  await focus(true);
  await focus(false);
  expect(runs[0].signal.aborted).toBe(true);

  await focus(true);
  await after(() => runs[1].resolve('peaks'));
  await focus(false);
  await focus(true);
  expect([result.current.value, runs.length]).toEqual(['peaks', 2]);
});

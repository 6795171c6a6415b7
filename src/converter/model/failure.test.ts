import { messageFor } from './failure';

test.each([
  ['Error', 'ENOSPC: no space left on device, write'],
  ['QuotaExceededError', 'The operation failed because it would cause the application to exceed its storage quota.'],
  ['AbortError', 'Failed to write data to data pipe'],
])('%s "%s" is a lack of storage', (name, message) => {
  expect(messageFor(Object.assign(new Error(message), { name }))).toBe('Not enough storage');
});

test('an unknown error is not shown as it is', () => {
  expect(messageFor(new TypeError('x is undefined'))).toBe('Something went wrong. Please try again.');
});

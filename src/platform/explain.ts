import { asFailure, failure } from '@/converter';

/** For a `catch`: words an error that has no known cause, such as a full disk, as `code`. */
export const explainAs =
  (code: 'pickFailed' | 'shareUnreadable' | 'folderRefused') =>
  (cause: unknown): never => {
    const known = asFailure(cause);
    throw known.code === 'unexpected' ? failure(code, { cause }) : known;
  };

import type { BackgroundModule } from './types';

/** A hidden tab keeps its workers running without asking, and has nowhere to show progress. */
export const background: BackgroundModule['background'] = {
  hold: () => undefined,
  showProgress: () => undefined,
  release: () => undefined,
};

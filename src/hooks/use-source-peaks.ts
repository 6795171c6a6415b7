import { useCallback } from 'react';

import type { SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';

import type { AsyncState } from './use-async';
import { useAsyncInFocus } from './use-async-in-focus';

/** The waveform of an imported file. */
export const useSourcePeaks = (source: SourceMedia, count: number): AsyncState<number[]> =>
  useAsyncInFocus(
    useCallback((signal: AbortSignal) => converter.previews.waveform(source, count, signal), [source, count]),
  );

import { useCallback } from 'react';

import type { SourceMedia } from '@/converter';
import { readWaveform } from '@/converter/waveform';
import { ports } from '@/platform/ports';

import type { AsyncState } from './use-async';
import { useAsyncInFocus } from './use-async-in-focus';

/** The waveform of an imported file. */
export function useSourcePeaks({ uri, tracks }: SourceMedia, count: number): AsyncState<number[]> {
  const streamIndex = tracks?.audio?.index;
  return useAsyncInFocus(
    useCallback(
      (signal: AbortSignal) => readWaveform(ports, uri, count, { signal, streamIndex }),
      [uri, count, streamIndex],
    ),
  );
}

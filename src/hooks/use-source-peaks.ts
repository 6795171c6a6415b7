import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { newId, type SourceMedia } from '@/converter';
import { readWaveform } from '@/converter/waveform';
import { ports } from '@/platform/ports';
import { previewsDir } from '@/platform/storage';
import { render, type RenderRecipe } from '@/stores/renders';

import { useAsync, type AsyncState } from './use-async';

// The waveform reader takes only the app's own files, so the converter decodes the source first.
const COARSE_SOUND: RenderRecipe = { edit: { channels: 'mono' }, output: { format: 'wav', sampleRateHz: 8000 } };

/** The waveform of an imported file. Unfinished work stops under another screen, to leave it the engine. */
export function useSourcePeaks(source: SourceMedia, count: number): AsyncState<number[]> {
  const [known, setKnown] = useState<{ source: SourceMedia; peaks: number[] }>();
  const load = useCallback(
    async (signal: AbortSignal) => {
      const path = await render(source, COARSE_SOUND, { dir: previewsDir, fileName: newId(), signal });
      const peaks = await readWaveform(ports, path, count, signal).finally(() => ports.files.remove(path));
      setKnown({ source, peaks });
    },
    [source, count],
  );
  const value = known?.source === source ? known.peaks : undefined;
  const isFocused = useIsFocused();
  return { value, error: useAsync(isFocused && !value ? load : undefined).error };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { EditSpec, SourceMedia } from '@/converter';

import { sampleCutMs, useSampleUri } from './use-sample-uri';

const UNPLAYABLE = 'This device can’t play the preview. You can still convert the file.';

interface EditSample {
  /** From the tap on Play until the sample ends or is stopped. */
  isActive: boolean;
  uri?: string;
  error?: string;
  /** Set when the sample is shorter than the result. */
  cutAtMs?: number;
  play: () => void;
  stop: () => void;
  /** For a player that can't open the sample. */
  fail: () => void;
}

/** The Editor's Play button. A further edit stops the sample. */
export function useEditSample(source: SourceMedia, edit: EditSpec): EditSample {
  // A copy of the edit for each tap, so that Play tries again after a failure.
  const [asked, setAsked] = useState<{ edit: EditSpec; render?: EditSpec }>();
  const stop = useCallback(() => setAsked(undefined), []);
  const fail = useCallback(() => setAsked({ edit }), [edit]);
  useFocusEffect(useCallback(() => stop, [stop]));

  const current = asked?.edit === edit ? asked : undefined;
  const sample = useSampleUri(source, current?.render);
  const error = current && !current.render ? UNPLAYABLE : sample.error;

  return {
    isActive: current !== undefined && !error,
    uri: sample.value,
    error,
    cutAtMs: sampleCutMs(source, edit),
    play: () => setAsked({ edit, render: { ...edit } }),
    stop,
    fail,
  };
}

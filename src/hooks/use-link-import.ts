import { useEffect, useRef, useState } from 'react';

import { failure, messageFor } from '@/converter';
import { parseLink } from '@/platform/link/address';
import { refuseContent, type DownloadProgress } from '@/platform/link/download';
import { ports } from '@/platform/ports';
import { offerLink } from '@/platform/receive';

import { openFiles } from './use-import';

interface LinkImport {
  /** Set while a download runs. */
  progress?: DownloadProgress;
  error?: string;
  start: (text: string) => Promise<void>;
  cancel: () => void;
  dismissError: () => void;
}

export function useLinkImport(onOpened: () => void): LinkImport {
  const [progress, setProgress] = useState<DownloadProgress>();
  const [error, setError] = useState<string>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function start(text: string): Promise<void> {
    if (running.current) return;
    const link = parseLink(text);
    setError(link ? undefined : failure('linkInvalid').message);
    if (!link) return;

    const controller = new AbortController();
    running.current = controller;
    setProgress({ receivedBytes: 0 });
    ports.ffmpeg.preload?.();
    try {
      const { signal } = controller;
      await openFiles(offerLink(link, setProgress, signal), 'link', { signal }).catch(refuseContent);
      onOpened();
    } catch (cause) {
      if (!controller.signal.aborted) setError(messageFor(cause));
    }
    running.current = undefined;
    setProgress(undefined);
  }

  return { progress, error, start, cancel: () => running.current?.abort(), dismissError: () => setError(undefined) };
}

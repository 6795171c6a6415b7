import { router } from 'expo-router';

import type { ConversionJob, SourceMedia } from '@/converter';
import { pickMedia } from '@/platform/pick';
import { useDraft } from '@/stores/draft';
import { admitImport } from '@/jobs/imports';

import { useAction } from './use-action';
import { useFileGone } from './use-file-gone';

interface ConvertAgain {
  /** The imported copy was cleared at a launch, so `open` asks for the file. */
  needsFile: boolean;
  busy: boolean;
  error?: string;
  open(): void;
}

async function reopen(job: ConversionJob): Promise<void> {
  useDraft.getState().reopen(job);
  // By way of the Editor, so that Back reaches the trim and crop also of a job opened from History.
  router.dismissTo('/editor');
  router.push('/output');
}

/** Size alone is not enough: uncompressed recordings of one length share it, and must not get each other's tags. */
const fingerprint = ({ format, sizeBytes, metadata }: SourceMedia): string =>
  JSON.stringify([format, sizeBytes, metadata]);

async function pickAndReopen(job: ConversionJob): Promise<void> {
  const origin = job.source.origin === 'photos' ? 'photos' : 'files';
  const picked = await pickMedia(origin);
  if (!picked) return;
  const source = await admitImport(picked, origin);
  if (fingerprint(source) === fingerprint(job.source)) {
    return reopen({ ...job, source });
  }
  // The old crop, trim and tags belong to another file.
  useDraft.getState().open(source);
  router.dismissTo('/editor');
}

/** Returns to Output settings with a job's choices. */
export function useConvertAgain(job: ConversionJob): ConvertAgain {
  const needsFile = useFileGone(job.source.uri);
  const { busy, error, run } = useAction();
  return { needsFile, busy, error, open: () => run(() => (needsFile ? pickAndReopen(job) : reopen(job))) };
}

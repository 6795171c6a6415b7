import { useCallback, useState, type ReactElement } from 'react';

import { formatOf } from '@/converter';
import { useAsync } from '@/hooks/use-async';
import { useConvertAgain } from '@/hooks/use-convert-again';
import { useJobSource } from '@/hooks/use-job-source';
import type { Job } from '@/jobs';
import { converter } from '@/platform/converter';

import { Remark } from '../output/Remark';
import { Screen } from '../Screen';
import { SoundComparison } from '../viewer/SoundComparison';
import { OutputFacts } from './OutputFacts';
import { OutputName } from './OutputName';
import { OutputPreview } from './OutputPreview';
import { ResultActions } from './ResultActions';
import { Saving } from './Saving';

export function JobResult({ job, path }: { job: Job; path: string }): ReactElement {
  const output = useAsync(useCallback(() => converter.probe(path), [path]));
  const source = useJobSource(job);
  const again = useConvertAgain(job);
  const [newName, setNewName] = useState<string>();

  return (
    // The footer makes way for the keyboard, and can't share the file under a name that is half typed.
    <Screen footer={newName === undefined && <ResultActions job={job} path={path} again={again} />}>
      <Saving job={job} />
      {formatOf(job.output.format).kind === 'audio' ? (
        <SoundComparison result={output.value} source={source} edit={job.edit} hasFailed={output.error !== undefined} />
      ) : (
        <OutputPreview job={job} output={output} original={source} />
      )}
      {job.notices?.map((notice) => (
        <Remark key={notice.message} tone="warning" remark={notice} onFix={again.open} />
      ))}
      <OutputName job={job} draft={newName} setDraft={setNewName} />
      <OutputFacts job={job} output={output} />
    </Screen>
  );
}

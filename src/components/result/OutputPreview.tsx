import { useCallback, type ReactElement } from 'react';

import type { OutputKind } from '@/converter';
import { useAsync } from '@/hooks/use-async';
import { converter } from '@/platform/converter';

import { MediaPreview } from '../MediaPreview';
import { PreviewFrame, PreviewPending } from '../preview/PreviewFrame';

export function OutputPreview({ path, kind }: { path: string; kind: OutputKind }): ReactElement {
  const { value: media, error } = useAsync(useCallback(() => converter.probe(path), [path]));
  if (media) return <MediaPreview source={media} />;
  return (
    <PreviewFrame kind={kind}>
      <PreviewPending failed={error !== undefined} />
    </PreviewFrame>
  );
}

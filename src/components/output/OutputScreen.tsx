import type { ReactElement } from 'react';

import { outputKindOf, type SourceMedia } from '@/converter';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useDraft } from '@/stores/draft';

import { Screen } from '../Screen';
import { StatusView } from '../StatusView';
import { OutputSettings } from './OutputSettings';

export function OutputScreen({ source }: { source: SourceMedia }): ReactElement {
  const { capabilities, error } = useCapabilities(useDraft(({ edit }) => outputKindOf(source, edit)));
  if (capabilities) return <OutputSettings source={source} capabilities={capabilities} />;
  return (
    <Screen>
      {error ? (
        <StatusView tone="danger" icon="alert-circle" title={error} message="Go back and tap Next to try again." />
      ) : (
        <StatusView title="Checking which formats this device can write…" />
      )}
    </Screen>
  );
}

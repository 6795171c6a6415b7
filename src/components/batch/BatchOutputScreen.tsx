import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Capabilities, OutputKind } from '@/converter';
import { kindsIn, subjectsOf, useBatchForm } from '@/hooks/batch/use-batch-form';
import { useCapabilities } from '@/hooks/use-capabilities';
import { startBatch } from '@/jobs';
import { useBatchDraft } from '@/stores/batch-draft';

import { Button } from '../Button';
import { ConvertBlocker } from '../output/ConvertBlocker';
import { FormatSection } from '../output/FormatSection';
import { anyHasLocation, LocationChoice } from '../output/LocationChoice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { StatusView } from '../StatusView';
import { BatchSizeSection } from './BatchSizeSection';
import { PickedFiles } from './PickedFiles';
import { RemoveAllSwitch } from './RemoveAllSwitch';

const KIND_TITLES: Record<OutputKind, string> = { image: 'Pictures', video: 'Videos', audio: 'Audio' };

export function BatchOutputScreen(): ReactElement {
  const kinds = kindsIn(useBatchDraft(({ sources }) => sources));
  // Only pictures and video have encoders to try.
  const [only = 'audio', another] = kinds.filter((kind) => kind !== 'audio');
  const { capabilities, error } = useCapabilities(another ? undefined : only);
  if (kinds.length === 0) return <Redirect href="/" />;
  if (capabilities) return <BatchSettings kinds={kinds} capabilities={capabilities} />;
  return (
    <Screen>
      {error ? <StatusView tone="danger" icon="alert-circle" title={error} /> : <StatusView title="Getting ready…" />}
    </Screen>
  );
}

function BatchSettings({ kinds, capabilities }: { kinds: OutputKind[]; capabilities: Capabilities }): ReactElement {
  const { sources, unreadable } = useBatchDraft();
  const batchForm = useBatchForm(capabilities);
  const { byKind, shared, recipe, chosen } = batchForm;
  const subjects = subjectsOf(sources);
  const convert = (): void =>
    router.push({ pathname: '/batch', params: { id: startBatch({ sources, unreadable }, recipe) } });

  return (
    <Screen
      footer={
        <>
          <ConvertBlocker {...shared} />
          <Button label="Convert" disabled={Object.keys(shared.problems).length > 0} onPress={convert} />
        </>
      }
    >
      <Section>
        <PickedFiles forecast={chosen} />
        {anyHasLocation(subjects) && <LocationChoice {...shared} subjects={subjects} />}
        <RemoveAllSwitch {...shared} />
      </Section>
      <BatchSizeSection {...batchForm} />
      {kinds.map((kind) => (
        <FormatSection key={kind} {...byKind[kind]} title={kinds.length > 1 ? KIND_TITLES[kind] : undefined} />
      ))}
    </Screen>
  );
}

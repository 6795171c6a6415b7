import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEEP_TAGS, REMOVE_TAGS, type Capabilities, type OutputKind } from '@/converter';
import { withChoices } from '@/forms';
import { kindsIn, subjectsOf, useBatchForm } from '@/hooks/batch/use-batch-form';
import { useCapabilities } from '@/hooks/use-capabilities';
import { startBatch } from '@/jobs';
import { useBatchDraft } from '@/stores/batch-draft';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Label } from '../Label';
import { ConvertBlocker } from '../output/ConvertBlocker';
import { FormatSection } from '../output/FormatSection';
import { anyHasLocation, LocationChoice } from '../output/LocationChoice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { StatusView } from '../StatusView';
import { SwitchRow } from '../SwitchRow';
import { BatchSizeSection } from './BatchSizeSection';
import { PickedFiles } from './PickedFiles';

const KIND_TITLES: Record<OutputKind, string> = { image: 'Pictures', video: 'Videos', audio: 'Audio' };

export function BatchOutputScreen(): ReactElement {
  const kinds = kindsIn(useBatchDraft(({ sources }) => sources));
  // Audio's capabilities take no trial, and so stand in for none.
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
        <SwitchRow
          label="Remove all metadata"
          value={shared.recipe.tags.rest === 'remove'}
          onChange={(removes) => shared.onChange(withChoices(shared.form, { tags: removes ? REMOVE_TAGS : KEEP_TAGS }))}
        />
      </Section>
      <BatchSizeSection {...batchForm} />
      {kinds.map((kind) => (
        <View key={kind} role="group" aria-label={KIND_TITLES[kind]} style={styles.kind}>
          {kinds.length > 1 && (
            <Label role="heading" aria-level={2} variant="subhead" tone="secondary" style={styles.title}>
              {KIND_TITLES[kind]}
            </Label>
          )}
          <FormatSection {...byKind[kind]} />
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kind: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg, fontWeight: '600' },
});

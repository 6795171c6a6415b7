import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  isSuggestionShortened,
  listedUnder,
  suggestFileName,
  type Capabilities,
  type Recipe,
  type SourceMedia,
} from '@/converter';
import { limitsBelow, reachOf, withChoices } from '@/forms';
import { useOutputForm } from '@/hooks/use-output-form';
import { startJob } from '@/jobs';
import { useDraft } from '@/stores/draft';

import { Button } from '../Button';
import { useChannelChoice } from '../channel-choice';
import { FileNameField } from '../FileNameField';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { ConvertBlocker } from './ConvertBlocker';
import { FileCard } from './FileCard';
import { FormatSection } from './FormatSection';
import { anyHasLocation, LocationChoice } from './LocationChoice';
import { MetadataRow } from './MetadataRow';
import { outlookOf } from './plan-words';
import { PlanLine } from './PlanLine';
import { SizeSection } from './SizeSection';

interface OutputSettingsProps {
  source: SourceMedia;
  capabilities: Capabilities;
}

export function OutputSettings({ source, capabilities }: OutputSettingsProps): ReactElement {
  const { formProps, request, chosen, bySize } = useOutputForm(source, capabilities);
  const { form, controls, problems, onChange } = formProps;
  const { same, smaller, smallest } = bySize;
  const { fileName, setFileName } = useDraft();
  const channels = useChannelChoice();
  const choose = (choices: Partial<Recipe>): void => onChange(withChoices(form, choices));
  const isNameCut = isSuggestionShortened(source.name) && fileName === suggestFileName(source.name);

  function convert(): void {
    const plan = chosen.awaited?.shapesOutput ? undefined : chosen.plan;
    router.push({ pathname: '/progress', params: { id: startJob(request, fileName.trim(), plan) } });
  }

  return (
    <Screen
      footer={
        <>
          <ConvertBlocker {...formProps} />
          <Button label="Convert" disabled={Object.keys(problems).length > 0} onPress={convert} />
        </>
      }
    >
      <Section>
        <FileCard source={source} />
        {anyHasLocation([request]) && <LocationChoice {...formProps} subjects={[request]} />}
      </Section>
      <SizeSection
        {...formProps}
        outlooks={{ same: outlookOf(same), smaller: outlookOf(smaller), smallest: outlookOf(smallest) }}
        limits={limitsBelow(reachOf(source.sizeBytes, same.plan?.summary), listedUnder(controls.format))}
      >
        <PlanLine forecast={chosen} onFix={choose} />
      </SizeSection>
      <FormatSection {...formProps} summary={chosen.plan?.summary} channels={channels} />
      <Section>
        <MetadataRow request={request} onChange={(tags) => choose({ tags })} />
        <FileNameField
          layout="inline"
          value={fileName}
          extension={controls.format.extension}
          hint={isNameCut ? 'The original’s name is too long, so it was shortened.' : undefined}
          onChangeText={setFileName}
        />
      </Section>
    </Screen>
  );
}

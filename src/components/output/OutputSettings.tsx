import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatOf, type Capabilities, type SourceMedia } from '@/converter';
import { useOncePerVisit } from '@/hooks/use-once-per-visit';
import { useOutputForm } from '@/hooks/use-output-form';
import { startJob } from '@/jobs';

import { Button } from '../Button';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { FormatSection } from './FormatSection';
import { MetadataSection } from './MetadataSection';
import { PictureSection } from './PictureSection';
import { PlanLine } from './PlanLine';
import { SoundSection } from './SoundSection';
import { TargetSection } from './TargetSection';

interface OutputSettingsProps {
  source: SourceMedia;
  capabilities: Capabilities;
}

export function OutputSettings({ source, capabilities }: OutputSettingsProps): ReactElement {
  const { state, request, verdict, canCopy } = useOutputForm(source, capabilities);
  const { form, controls, problems, change } = state;
  const format = formatOf(form.format);
  const convert = useOncePerVisit(() =>
    router.push({
      pathname: '/progress',
      params: { id: startJob(request, form.fileName.trim(), verdict.isDraft ? undefined : verdict.plan) },
    }),
  );
  const plan = verdict.plan && <PlanLine plan={verdict.plan} />;

  return (
    <Screen
      footer={
        <>
          {verdict.problem ? <Notice tone="danger" message={verdict.problem} /> : null}
          <Button label="Convert" disabled={Boolean(verdict.problem)} onPress={convert} />
        </>
      }
    >
      <FormatSection {...state} capabilities={capabilities} plan={!format.supportsTargetSize && plan} />
      {format.supportsTargetSize && <TargetSection {...state} plan={plan} />}
      {controls.picture && <PictureSection {...state} picture={controls.picture} canCopy={canCopy} />}
      {controls.hasSound && <SoundSection {...state} />}
      <Section>
        <Field
          label="File name"
          suffix={`.${format.extension}`}
          value={form.fileName}
          error={problems.fileName}
          onChangeText={(fileName) => change({ fileName })}
        />
      </Section>
      <MetadataSection {...state} request={request} />
    </Screen>
  );
}

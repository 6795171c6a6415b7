import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DefaultFormats } from '@/components/settings/DefaultFormats';
import { OpenSourceNotice } from '@/components/settings/OpenSourceNotice';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/use-action';
import { changeSettings, useSettings, type Settings } from '@/stores/settings';

export default function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const action = useAction();
  const change = (changed: Partial<Settings>): void => action.run(() => changeSettings(changed));

  return (
    <Screen title="Settings">
      {action.error && <Notice tone="danger" message={`That setting wasn't saved. ${action.error}`} />}
      <Section>
        <SwitchRow
          label="Keep history across launches"
          detail="When off, converted files are cleared at the next launch."
          icon="time"
          tint="blue"
          value={settings.keepHistory}
          onChange={(keepHistory) => change({ keepHistory })}
        />
        <SwitchRow
          label="Remove metadata by default"
          detail="Leaves out location, device and date tags."
          icon="shield-checkmark"
          tint="green"
          value={settings.removeMetadataDefault}
          onChange={(removeMetadataDefault) => change({ removeMetadataDefault })}
        />
      </Section>
      <DefaultFormats value={settings.defaultFormats} onChange={(defaultFormats) => change({ defaultFormats })} />
      <OpenSourceNotice />
    </Screen>
  );
}

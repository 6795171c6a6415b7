import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SettingsForm } from '@/components/settings/SettingsForm';
import { useAction } from '@/hooks/use-action';
import { changeSettings } from '@/stores/settings';

export default function SettingsScreen(): ReactElement {
  const action = useAction();
  return (
    <Screen title="Settings" scroll={false}>
      {action.error && <Notice tone="danger" message={`That setting wasn't saved. ${action.error}`} />}
      <SettingsForm onChange={(change) => action.run(() => changeSettings(change))} />
    </Screen>
  );
}

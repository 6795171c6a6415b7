import type { ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';
import { changeSettings } from '@/jobs';

import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { SettingsForm } from './SettingsForm';

export function SettingsScreen(): ReactElement {
  const action = useAction();
  return (
    <Screen title="Settings" scroll={false}>
      {action.error && <Notice tone="danger" message={`That setting wasn't saved. ${action.error}`} />}
      <SettingsForm onChange={(change) => action.run(() => changeSettings(change))} />
    </Screen>
  );
}

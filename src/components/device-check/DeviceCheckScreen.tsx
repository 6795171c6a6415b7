import type { ReactElement } from 'react';

import { CHECK_GROUPS } from '@/converter';
import { useDeviceCheck } from '@/hooks/use-device-check';

import { Screen } from '../Screen';
import { Section } from '../Section';
import { StatusView } from '../StatusView';
import { CheckFooter } from './CheckFooter';
import { CheckRow } from './CheckRow';

export function DeviceCheckScreen(): ReactElement {
  const check = useDeviceCheck();
  return (
    <Screen footer={<CheckFooter check={check} />}>
      <StatusView
        icon="pulse"
        title="See what this device converts"
        message="The app converts small test files and checks their colours, length and size. Keep it open for about a minute. Nothing is saved."
      />
      {CHECK_GROUPS.map(({ title, checks }) => (
        <Section key={title} title={title}>
          {checks.map(({ label }) => (
            <CheckRow
              key={label}
              label={label}
              result={check.results[label]}
              isRunning={label === check.runningCheck}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

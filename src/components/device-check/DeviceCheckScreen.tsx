import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECK_GROUPS } from '@/converter';
import { useDeviceCheck } from '@/hooks/use-device-check';
import { spacing } from '@/theme';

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
      {/* No row takes the focus, which a keyboard needs in order to scroll. */}
      <View role="group" aria-label="Checks" tabIndex={0} style={styles.groups}>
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
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.lg } });

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeCoders, describeSpeed, type CheckResult } from '@/converter';
import { spacing, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { Row } from '../Row';

const PASS = { word: 'Pass', tone: 'success', icon: 'checkmark-circle' } as const;
const FAIL = { word: 'Fail', tone: 'danger', icon: 'close-circle' } as const;

interface CheckRowProps {
  label: string;
  result?: CheckResult;
  isRunning: boolean;
}

export function CheckRow({ label, result, isRunning }: CheckRowProps): ReactElement {
  const { colors } = useTheme();
  if (!result)
    return <Row label={label} trailing={isRunning && <ActivityIndicator aria-hidden color={colors.accent} />} />;

  const { word, tone, icon } = result.problem ? FAIL : PASS;
  return (
    <Row
      label={label}
      detail={[result.problem, describeCoders(result), describeSpeed(result)].filter(Boolean).join('\n')}
      trailing={
        <View style={styles.verdict}>
          <Label variant="subhead" tone={tone}>
            {word}
          </Label>
          <Icon name={icon} tone={tone} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });

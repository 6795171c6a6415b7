import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@/converter';
import type { Forecast } from '@/hooks/use-plans';
import { spacing } from '@/theme';

import { Label } from '../Label';
import { describePlan } from './plan-words';
import { Remark } from './Remark';

interface PlanLineProps {
  forecast: Forecast;
  onFix: (fix: Partial<Recipe>) => void;
}

/** What Convert will do, and all that it will lose or change unasked. */
export function PlanLine({ forecast: { plan, awaited }, onFix }: PlanLineProps): ReactElement | null {
  if (!plan) return null;
  return (
    <>
      <Label role="status" aria-live="polite" variant="footnote" tone="accent" style={styles.line}>
        {describePlan(plan, !awaited)}
      </Label>
      {plan.notices.map((notice) => (
        <Remark key={notice.message} tone="warning" remark={notice} onFix={onFix} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ line: { fontWeight: '600', paddingHorizontal: spacing.xs } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { withChoices } from '@/forms';
import { spacing } from '@/theme';

import { Section } from '../Section';
import { Remark } from './Remark';
import { SizeChips, type SizeChipsProps } from './SizeChips';
import { TargetField } from './TargetField';

interface SizeSectionProps extends SizeChipsProps {
  /** What the choice comes to. */
  children?: ReactNode;
}

export function SizeSection({ children, ...props }: SizeSectionProps): ReactElement {
  const { form, recipe, problems, onChange } = props;
  const hasTarget = recipe.size.kind === 'target';
  const isAwaitingText = hasTarget && form.targetText === '';
  const outcome = problems.size
    ? !isAwaitingText && (
        <Remark tone="danger" remark={problems.size} onFix={(fix) => onChange(withChoices(form, fix))} />
      )
    : children;

  return (
    <Section>
      <View style={styles.card}>
        <SizeChips {...props} />
        {hasTarget ? (
          <TargetField form={form} onChange={onChange}>
            {outcome}
          </TargetField>
        ) : (
          outcome
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });

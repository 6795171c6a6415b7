import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { targetBytesOf, type SizeChoice } from '@/converter';
import {
  QUICK_SIZES,
  sizeChoiceOf,
  sizeLabel,
  withChoices,
  withTargetText,
  type QuickSize,
  type SizeLimit,
  type FormProps,
} from '@/forms';
import { formatBytes } from '@/utils/units';

import { Chip, ChipGroup } from '../Chip';

export interface SizeChipsProps extends FormProps {
  /** What to expect of each choice, in a few words. */
  outlooks: Partial<Record<QuickSize, string>>;
  limits: SizeLimit[];
  /** Take the place of the Target size chip. */
  targetChips?: ReactNode;
}

export function SizeChips(props: SizeChipsProps): ReactElement {
  const { form, recipe, controls, outlooks, limits, targetChips, onChange } = props;
  const choose = (size: SizeChoice): void => onChange(withChoices(form, { size }));
  const { supportsTargetSize } = controls.format;

  function limitChip({ name, bytes }: SizeLimit): ReactElement {
    const size = formatBytes(bytes);
    const [label, detail] = name ? [name, size] : size.split(' ');
    return (
      <Chip
        key={bytes}
        minor
        label={label}
        detail={detail}
        name={`${label} ${detail}`}
        checked={bytes === targetBytesOf(recipe)}
        onPress={() => choose({ kind: 'target', bytes })}
      />
    );
  }

  return (
    <ChipGroup label="Size">
      {QUICK_SIZES.map((quick) => {
        const size = sizeChoiceOf(quick);
        return (
          <Chip
            key={quick}
            label={sizeLabel(size)}
            detail={outlooks[quick]}
            checked={sizeLabel(size) === sizeLabel(recipe.size)}
            onPress={() => choose(size)}
            style={styles.third}
          />
        );
      })}
      {supportsTargetSize &&
        (targetChips ?? (
          <Chip
            label="Target size"
            checked={recipe.size.kind === 'target'}
            onPress={() => onChange(withTargetText(form, form.targetText))}
          />
        ))}
      {supportsTargetSize && limits.length > 0 && <ChipGroup label="Size limit">{limits.map(limitChip)}</ChipGroup>}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ third: { flexBasis: '30%', minHeight: 52 } });

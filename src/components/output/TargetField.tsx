import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { withTargetText, withTargetUnit, type FormProps } from '@/forms';
import type { SizeUnit } from '@/utils/units';

import { Chip, ChipGroup } from '../Chip';
import { Field } from '../Field';

const UNITS: SizeUnit[] = ['KB', 'MB'];

interface TargetFieldProps extends Pick<FormProps, 'form' | 'onChange'> {
  /** What the target comes to, or why it can't be met. */
  children: ReactNode;
}

/** The unit is a switch, since a phone's keypad has no letters. */
export function TargetField({ form, onChange, children }: TargetFieldProps): ReactElement {
  const units = [...new Set([...UNITS, form.targetUnit])].map((unit) => (
    <Chip
      key={unit}
      minor
      label={unit}
      checked={unit === form.targetUnit}
      onPress={() => onChange(withTargetUnit(form, unit))}
    />
  ));
  return (
    <Field
      label="Target size"
      layout="bare"
      placeholder="At most"
      inputMode="decimal"
      autoFocus={form.targetText === ''}
      selectTextOnFocus
      value={form.targetText}
      onChangeText={(text) => onChange(withTargetText(form, text))}
      trailing={
        <View>
          <ChipGroup label="Unit">{units}</ChipGroup>
        </View>
      }
    >
      {children}
    </Field>
  );
}

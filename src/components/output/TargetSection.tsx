import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BYTES_PER_MB, targetBytes } from '@/forms/output-form';
import type { OutputFormState } from '@/hooks/use-output-form';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/units';

import { Choice } from '../Choice';
import { Field } from '../Field';
import { Section } from '../Section';

export function TargetSection({
  source,
  form,
  controls,
  problems,
  change,
  plan,
}: OutputFormState & { plan: ReactNode }): ReactElement {
  const sizes = controls.targetsMb.map((mb) => ({ value: String(mb), label: formatBytes(mb * BYTES_PER_MB) }));
  const original = `The original is ${formatBytes(source.sizeBytes)}.`;
  return (
    <Section footer={controls.hasTarget && plan ? `${original} The result will fit.` : original}>
      <View>
        <Field
          label="Target size"
          suffix={/[a-z]/i.test(form.targetText) ? undefined : 'MB'}
          placeholder="No limit"
          inputMode="decimal"
          value={form.targetText}
          error={problems.target}
          onChangeText={(targetText) => change({ targetText })}
        >
          {plan}
        </Field>
        {sizes.length > 0 && (
          <View style={{ marginTop: -spacing.md }}>
            <Choice
              hideLabel
              label="Common sizes"
              options={[{ value: '', label: 'None' }, ...sizes]}
              value={controls.hasTarget ? String(targetBytes(form.targetText) / BYTES_PER_MB) : ''}
              onChange={(targetText) => change({ targetText })}
            />
          </View>
        )}
      </View>
    </Section>
  );
}

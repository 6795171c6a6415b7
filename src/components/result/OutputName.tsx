import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileNameProblem, formatOf, type ConversionJob } from '@/converter';
import { useAction } from '@/hooks/use-action';
import { outputName, outputStem, renameOutput } from '@/jobs';
import { MIN_TARGET, spacing } from '@/theme';

import { Button } from '../Button';
import { Field } from '../Field';
import { Label } from '../Label';
import { Section } from '../Section';

interface OutputNameProps {
  job: ConversionJob;
  /** The name being typed; undefined while the form is closed. */
  draft?: string;
  setDraft: (draft: string | undefined) => void;
}

/** The output's name, and the form that renames it. */
export function OutputName({ job, draft, setDraft }: OutputNameProps): ReactElement {
  const action = useAction();

  if (draft === undefined) {
    return (
      <Section>
        <View style={styles.line}>
          <Label style={styles.grow}>{outputName(job)}</Label>
          <Button label="Rename" variant="secondary" onPress={() => setDraft(outputStem(job))} style={styles.small} />
        </View>
      </Section>
    );
  }

  const problem = fileNameProblem(draft);
  const submit = (): void => action.run(() => renameOutput(job.id, draft).then(() => setDraft(undefined)));
  return (
    <Section>
      <Field
        label="File name"
        autoFocus
        selectTextOnFocus
        value={draft}
        suffix={`.${formatOf(job.output.format).extension}`}
        error={problem ?? action.error}
        onChangeText={setDraft}
        onSubmitEditing={problem ? undefined : submit}
      >
        <View style={styles.buttons}>
          <Button label="Cancel" variant="secondary" onPress={() => setDraft(undefined)} style={styles.grow} />
          <Button label="Rename" disabled={Boolean(problem)} busy={action.busy} onPress={submit} style={styles.grow} />
        </View>
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  buttons: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  grow: { flex: 1 },
  small: { minHeight: MIN_TARGET },
});

import type { ReactElement } from 'react';

import { fileNameProblem, formatOf, isNameShortened, type ConversionJob } from '@/converter';
import { useAction } from '@/hooks/use-action';
import { outputName, outputStem, renameOutput } from '@/jobs';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FileNameField } from '../FileNameField';
import { Row } from '../Row';
import { Section } from '../Section';
import { TextButton } from '../TextButton';

interface OutputNameProps {
  job: ConversionJob;
  /** The name being typed; undefined while the form is closed. */
  draft?: string;
  setDraft: (draft: string | undefined) => void;
}

/** The output's name, and the form that renames it. */
export function OutputName({ job, draft, setDraft }: OutputNameProps): ReactElement {
  const action = useAction();
  const { extension } = formatOf(job.output.format);

  if (draft === undefined) {
    const name = outputName(job);
    return (
      <Section>
        <Row
          label={name}
          detail={
            isNameShortened(job.output.fileName, extension, name)
              ? 'Shortened, since it was too long to store.'
              : undefined
          }
          action={<TextButton label="Rename" onPress={() => setDraft(outputStem(job))} />}
        />
      </Section>
    );
  }

  const problem = fileNameProblem(draft);
  const submit = (): void => action.run(() => renameOutput(job.id, draft).then(() => setDraft(undefined)));
  return (
    <Section>
      <FileNameField
        autoFocus
        selectTextOnFocus
        value={draft}
        extension={extension}
        error={problem ?? action.error}
        onChangeText={setDraft}
        onSubmitEditing={problem ? undefined : submit}
      >
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={() => setDraft(undefined)} />
          <Button label="Rename" disabled={Boolean(problem)} busy={action.busy} onPress={submit} />
        </ButtonRow>
      </FileNameField>
    </Section>
  );
}

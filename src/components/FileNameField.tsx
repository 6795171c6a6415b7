import type { ReactElement } from 'react';

import { fileNameProblem, fullFileName, isNameShortened } from '@/converter';

import { Field, type FieldProps } from './Field';

interface FileNameFieldProps extends Omit<FieldProps, 'label' | 'suffix'> {
  value: string;
  extension: string;
}

export function FileNameField({ value, extension, error, hint, ...field }: FileNameFieldProps): ReactElement {
  const ending = `.${extension}`;
  return (
    <Field
      {...field}
      label="File name"
      value={value}
      suffix={value.trim().toLowerCase().endsWith(ending) ? undefined : ending}
      error={fileNameProblem(value) ?? error}
      hint={
        isNameShortened(value, extension)
          ? `This is too long to store, so it will be shortened to “${fullFileName(value, extension)}”.`
          : hint
      }
    />
  );
}

import type { ReactElement } from 'react';

import type { RequestField } from '@/converter';
import { withChoices, type FormProps, type Problem } from '@/forms';

import { Notice } from '../Notice';
import { Remark } from './Remark';

/** For problems that are spelt out beside their control, which may be out of view. */
function reminderFor(field: RequestField, { recipe }: FormProps): string | undefined {
  if (field === 'size')
    return recipe.size.kind === 'target' ? 'Check the target size.' : 'Choose another size or format.';
  if (field === 'resolution' && recipe.resolution.kind === 'within') return 'Check the width.';
  if (field === 'fileName') return 'Check the file name.';
  return undefined;
}

/** Why Convert is disabled, for the footer above it. */
export function ConvertBlocker(props: FormProps): ReactElement | null {
  const { form, recipe, problems, onChange } = props;
  if (recipe.size.kind === 'target' && form.targetText === '') return <Notice message="Enter a target size." />;
  const [first] = Object.entries(problems) as [RequestField, Problem][];
  if (!first) return null;
  const [field, problem] = first;
  const message = reminderFor(field, props);
  return (
    <Remark tone="danger" remark={message ? { message } : problem} onFix={(fix) => onChange(withChoices(form, fix))} />
  );
}

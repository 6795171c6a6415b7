import type { ReactElement } from 'react';

import { withChoices, type FormProps } from '@/forms';

import { SwitchRow } from '../SwitchRow';

/** Turning it off again brings back no tag that was removed on its own. */
export function RemoveAllSwitch({ form, recipe: { tags }, onChange }: FormProps): ReactElement {
  const rules = Object.entries(tags.overrides);
  const removals = rules.filter(([, rule]) => rule === 'remove');
  const overrides = Object.fromEntries(removals);
  return (
    <SwitchRow
      label="Remove all metadata"
      value={tags.rest === 'remove' && removals.length === rules.length}
      onChange={(isOn) => onChange(withChoices(form, { tags: { rest: isOn ? 'remove' : 'keep', overrides } }))}
    />
  );
}

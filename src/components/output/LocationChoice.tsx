import type { ReactElement } from 'react';

import { keptTags, locationIn, removeLocation, restoreTag, type Metadata, type TagPolicy } from '@/converter';
import { withChoices, type FormProps, type FormSubject } from '@/forms';

import { LocationRow, type LocationState } from '../LocationRow';
import { TextButton } from '../TextButton';

function worstOf(lists: Metadata[]): LocationState {
  const states = lists.map(locationIn);
  return (['stated', 'possible'] as const).find((state) => states.includes(state)) ?? 'none';
}

export const anyHasLocation = (subjects: FormSubject[]): boolean =>
  worstOf(subjects.map(({ source }) => source.metadata)) !== 'none';

/** What the outputs will tell of where they were made, with Remove or Restore beside it. */
export function LocationChoice({
  subjects,
  form,
  recipe,
  onChange,
}: FormProps & { subjects: FormSubject[] }): ReactElement {
  const stateUnder = (tags: TagPolicy): LocationState =>
    worstOf(subjects.map((subject) => keptTags({ ...subject, recipe: { ...recipe, tags } })));
  const choose = (tags: TagPolicy): void => onChange(withChoices(form, { tags }));
  const state = stateUnder(recipe.tags);
  const restored = restoreTag(recipe.tags, 'location');

  const action =
    state === 'none' ? (
      stateUnder(restored) !== 'none' && (
        <TextButton label="Restore" name="Restore the location" onPress={() => choose(restored)} />
      )
    ) : (
      <TextButton label="Remove" name="Remove the location" onPress={() => choose(removeLocation(recipe.tags))} />
    );
  return <LocationRow state={state} action={action} />;
}

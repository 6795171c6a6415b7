import type { EditSpec } from '@/converter';
import { useDraft } from '@/stores/draft';

import type { ChoiceOption, ChoiceProps } from './Choice';

export const CHANNELS: ChoiceOption<EditSpec['channels']>[] = [
  { value: undefined, label: 'Auto' },
  { value: 'mono', label: 'Mono' },
  { value: 'stereo', label: 'Stereo' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function useChannelChoice(): ChoiceProps<EditSpec['channels']> {
  const { edit, changeEdit } = useDraft();
  return {
    label: 'Channels',
    options: CHANNELS,
    value: edit.channels,
    onChange: (channels) => changeEdit({ channels }),
  };
}

import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { SourceMedia } from '@/converter';
import { isEdited, undoing } from '@/hooks/editor/edits';
import { useDraft } from '@/stores/draft';

import { HeaderButton } from '../navigation/HeaderButtons';
import { PictureEditor } from './PictureEditor';
import { TimedEditor } from './TimedEditor';

export function EditorScreen({ source }: { source: SourceMedia }): ReactElement {
  const { edit, changeEdit } = useDraft();
  const [resets, setResets] = useState(0);
  const Editor = source.kind === 'image' ? PictureEditor : TimedEditor;

  function reset(): void {
    changeEdit(undoing(useDraft.getState().edit));
    // A new key also clears the zoom, the crop's shape and any half-typed time.
    setResets(resets + 1);
  }

  const canReset = isEdited(edit);
  return (
    <>
      <Stack.Screen
        options={{ headerRight: () => <HeaderButton label="Reset" disabled={!canReset} onPress={reset} /> }}
      />
      <Editor key={resets} source={source} />
    </>
  );
}

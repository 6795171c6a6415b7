import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { useDraft } from '@/stores/draft';

export default function EditorRoute(): ReactElement {
  const source = useDraft((draft) => draft.source);
  return source ? <EditorScreen key={source.id} source={source} /> : <Redirect href="/" />;
}

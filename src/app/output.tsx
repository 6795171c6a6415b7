import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { OutputScreen } from '@/components/output/OutputScreen';
import { useDraft } from '@/stores/draft';

export default function OutputRoute(): ReactElement {
  const source = useDraft((draft) => draft.source);
  return source ? <OutputScreen key={source.id} source={source} /> : <Redirect href="/" />;
}

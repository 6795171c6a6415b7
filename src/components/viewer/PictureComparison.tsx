import type { ReactElement } from 'react';

import { useStill, type Picture } from '@/hooks/use-still';

import { Comparison, type Compared } from './Comparison';

export function PictureComparison(compared: Compared<Picture>): ReactElement {
  const { result, source, edit } = compared;
  const stillFrameMs = source?.kind === 'image' ? undefined : (edit.stillFrameMs ?? 0);
  const stills = { after: useStill(result), before: useStill(source, { ...edit, stillFrameMs }) };
  return <Comparison {...compared} stills={stills} />;
}

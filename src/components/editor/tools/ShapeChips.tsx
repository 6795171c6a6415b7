import type { ReactElement } from 'react';

import { shapesBeside } from '@/hooks/editor/crop-shapes';
import type { Framing } from '@/hooks/editor/use-framing';

import { Chips } from './Chips';

export function ShapeChips({ framing: { shape, setShape } }: { framing: Framing }): ReactElement {
  const options = shapesBeside(shape).map((value) => ({ value, label: value }));
  return <Chips label="Shape of the crop" options={options} value={shape} onChange={setShape} />;
}

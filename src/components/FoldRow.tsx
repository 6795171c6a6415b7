import { useState, type ReactElement, type ReactNode } from 'react';

import { Row, type RowProps } from './Row';

interface FoldRowProps extends Pick<RowProps, 'label' | 'value' | 'action'> {
  /** Opens it and keeps it so, while there is a mistake inside. */
  mustShow?: boolean;
  children: ReactNode;
}

/** A row that shows its value, and opens on a tap to the controls that change it. */
export function FoldRow({ mustShow = false, children, ...row }: FoldRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <>
      <Row {...row} expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && children}
    </>
  );
}

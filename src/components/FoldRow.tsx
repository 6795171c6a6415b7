import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RevealContext } from '@/hooks/use-field-in-view';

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

  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const wasJustOpened = useRef(false);

  function toggle(): void {
    wasJustOpened.current = !isOpen;
    setOpen(!isOpen);
  }

  function showWhatOpened(): void {
    if (wasJustOpened.current) reveal?.(view.current);
    wasJustOpened.current = false;
  }

  return (
    <View ref={view} collapsable={false} onLayout={showWhatOpened}>
      <Row {...row} expanded={isOpen} onPress={toggle} />
      {isOpen && children}
    </View>
  );
}

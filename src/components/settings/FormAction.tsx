import { Button, ListItem, Row, Spacer } from '@expo/ui';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { MIN_TARGET } from '@/theme';

import { FormText } from './FormText';

/** A row of the form that is tapped as a whole. */
export function FormAction({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const text = <FormText as="action">{label}</FormText>;
  // A plain SwiftUI button takes taps only on its text. Elsewhere, a list item would pad the row a second time.
  if (Platform.OS === 'ios') return <ListItem onPress={onPress}>{text}</ListItem>;
  return (
    <Button variant="text" onPress={onPress} style={{ height: MIN_TARGET, paddingHorizontal: 0 }}>
      <Row alignment="center">
        {text}
        <Spacer flexible />
      </Row>
    </Button>
  );
}

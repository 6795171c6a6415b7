import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { spacing, type Colors } from '@/theme';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';

export const THUMBNAIL_SIDE = 56;

const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

/** What the list around a row decides. */
export interface ListedProps extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  createdAt?: string;
  onPress?: () => void;
}

interface FileRowProps extends ListedProps {
  thumbnail: ReactNode;
  name: string;
  facts?: string[];
  status?: string;
  tone: keyof Colors;
  /** For a row that can't be pressed. */
  trailing?: ReactNode;
}

/** A thumbnail, a name, a line of facts and a status line. */
export function FileRow(props: FileRowProps): ReactElement {
  const { thumbnail, name, facts = [], status, tone, createdAt, trailing, onPress, ...actions } = props;
  const date = createdAt && DATE.format(new Date(createdAt));
  const content = (
    <>
      {thumbnail}
      <View style={styles.text}>
        <Label numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Label>
        <View style={styles.line}>
          {facts.map((fact) => (
            <Label key={fact} variant="footnote" tone="secondary">
              {fact}
            </Label>
          ))}
        </View>
        <View style={styles.line}>
          {status ? (
            <Label variant="footnote" tone={tone} numberOfLines={onPress && 3} style={styles.shrink}>
              {status}
            </Label>
          ) : null}
          {date ? (
            <Label variant="footnote" tone="secondary">
              {date}
            </Label>
          ) : null}
        </View>
      </View>
      {onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...actions}
      onPress={onPress}
      aria-label={[name, status, ...facts, date].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  shrink: { flexShrink: 1 },
});

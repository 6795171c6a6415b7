import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET, spacing, type Colors, type Tint } from '@/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  /** Shown at the trailing edge. */
  value?: string;
  tone?: keyof Colors;
  icon?: IconName;
  tint?: Tint;
  /** Takes the place of the chevron; null for none. */
  trailing?: ReactNode;
  /** A button of its own at the end. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** For a row that folds something away. */
  expanded?: boolean;
}

function chevronFor(expanded: boolean | undefined): IconName {
  if (expanded === undefined) return 'chevron-forward';
  return expanded ? 'chevron-up' : 'chevron-down';
}

export function Row({ action, ...line }: RowProps): ReactElement {
  if (!action) return <Line {...line} />;
  return (
    <View style={styles.withAction}>
      <View style={styles.beforeAction}>
        <Line {...line} />
      </View>
      {action}
    </View>
  );
}

function Line(props: Omit<RowProps, 'action'>): ReactElement {
  const { label, detail, value, tone, icon, tint, trailing, onPress, disabled, expanded } = props;
  const content = (
    <>
      {icon && <IconTile name={icon} tint={tint} />}
      <View style={styles.text}>
        <Label tone={tone}>{label}</Label>
        {detail ? (
          <Label variant="footnote" tone="secondary">
            {detail}
          </Label>
        ) : null}
      </View>
      {value ? (
        <Label tone="secondary" style={styles.value}>
          {value}
        </Label>
      ) : null}
      {trailing === undefined && onPress ? <Icon name={chevronFor(expanded)} size={18} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-expanded={expanded}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  withAction: { flexDirection: 'row', alignItems: 'center' },
  beforeAction: { flex: 1, marginRight: -spacing.lg },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '62%', textAlign: 'right' },
});

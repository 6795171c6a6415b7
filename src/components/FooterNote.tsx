import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/stores/settings';

import { Label } from './Label';

export const FooterNote = ({ children }: { children: string }): ReactElement => (
  <Label variant="caption" tone="secondary" style={styles.note}>
    {children}
  </Label>
);

/** Warns that results won't last, while that is so. */
export function HistoryNote({ fileCount = 1 }: { fileCount?: number }): ReactElement | null {
  if (useSettings((settings) => settings.keepHistory)) return null;
  const files = fileCount === 1 ? 'this file is' : 'these files are';
  return <FooterNote>{`History is off: ${files} cleared at the next launch.`}</FooterNote>;
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });

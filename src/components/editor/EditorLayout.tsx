import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SourceMedia } from '@/converter';
import { useIsShort } from '@/hooks/editor/use-is-short';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { Screen } from '../Screen';
import { SourceFacts } from './SourceFacts';

const SIDEBAR_WIDTH = 390;

interface EditorLayoutProps {
  source: SourceMedia;
  /** The stage, which takes the room that is left. */
  children: ReactNode;
  timeline?: ReactNode;
  controls: ReactNode;
  footer: ReactNode;
}

/** It scrolls only under a keyboard or very large text. A phone on its side has the controls beside the stage. */
export function EditorLayout({ source, children, timeline, controls, footer }: EditorLayoutProps): ReactElement {
  const isShort = useIsShort();
  const isSideways = useWindowDimensions().width > MAX_CONTENT_WIDTH && isShort;
  return (
    <Screen wide footer={footer}>
      <View style={[styles.grow, isSideways && styles.row]}>
        <View style={[styles.grow, isSideways && styles.beside]}>
          <SourceFacts source={source} hasName={!isShort} />
          {children}
          {!isSideways && timeline}
        </View>
        <View style={[styles.controls, !isShort && styles.airy, isSideways && styles.sidebar]}>
          {isSideways && timeline}
          {controls}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  beside: { flexBasis: 0 },
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: 2 },
  airy: { gap: spacing.sm, paddingBottom: spacing.xs },
  sidebar: { width: SIDEBAR_WIDTH },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SourceMedia } from '@/converter';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { Screen } from '../Screen';
import { SourceFacts } from './SourceFacts';

const SHORT_WINDOW = 640;
const SIDEBAR_WIDTH = 340;

interface EditorLayoutProps {
  source: SourceMedia;
  /** The stage, which takes the room that is left, and its timeline. */
  children: ReactNode;
  controls: ReactNode;
  footer: ReactNode;
}

/** It scrolls only under a keyboard or very large text. A phone on its side has the controls beside the stage. */
export function EditorLayout({ source, children, controls, footer }: EditorLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW;
  const isSideways = isShort && width > MAX_CONTENT_WIDTH;
  return (
    <Screen wide footer={footer}>
      <View style={[styles.grow, isSideways && styles.row]}>
        <View style={[styles.grow, isSideways && styles.beside]}>
          <SourceFacts source={source} hasName={!isShort} />
          {children}
        </View>
        <View style={[styles.controls, !isShort && styles.airy, isSideways && styles.sidebar]}>{controls}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  beside: { flexBasis: 0 },
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.xs },
  airy: { gap: spacing.sm, paddingBottom: spacing.xs },
  sidebar: { width: SIDEBAR_WIDTH },
});

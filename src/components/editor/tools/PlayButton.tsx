import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Playhead } from '@/hooks/editor/use-playhead';
import { MIN_TARGET, radii, useTheme } from '@/theme';

import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';

export function PlayButton({ playhead, onPress }: { playhead: Playhead; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { playing, isWaiting } = playhead;
  return (
    <Touchable
      aria-label={playing ? 'Pause' : 'Play'}
      aria-busy={isWaiting}
      onPress={() => onPress()}
      style={[styles.play, { backgroundColor: colors.accentSoft }]}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={playing ? 'pause' : 'play'} size={22} tone="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  play: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

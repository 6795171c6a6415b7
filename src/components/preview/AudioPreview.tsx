import { useAudioPlayerStatus } from 'expo-audio';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_EDITS, type SourceMedia } from '@/converter';
import { useAction } from '@/hooks/use-action';
import { usePreviewUri } from '@/hooks/use-preview-uri';
import { sampleCutMs } from '@/hooks/use-sample-uri';
import { allowSoundWhenSilenced, useSoundPlayer } from '@/hooks/use-sound-player';
import { radii, spacing, useTheme } from '@/theme';
import { formatDuration } from '@/utils/units';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { PreviewPending } from './PreviewFrame';

/** Sound that the player can't open is played from a short render. */
export function AudioPreview({ source }: { source: SourceMedia }): ReactElement {
  const [step, setStep] = useState<'original' | 'clip' | 'failed'>('original');
  const { value: uri, error } = usePreviewUri(source, step === 'clip' ? 'clip' : 'original');

  if (!uri || step === 'failed') return <PreviewPending failed={step === 'failed' || error !== undefined} />;
  return (
    <Player
      key={uri}
      uri={uri}
      durationMs={(step === 'clip' ? sampleCutMs(source, NO_EDITS) : undefined) ?? source.durationMs ?? 0}
      onUnplayable={() => setStep(step === 'original' ? 'clip' : 'failed')}
    />
  );
}

interface PlayerProps {
  uri: string;
  durationMs: number;
  onUnplayable: () => void;
}

function Player({ uri, durationMs, onUnplayable }: PlayerProps): ReactElement {
  const { colors } = useTheme();
  const player = useSoundPlayer(uri, onUnplayable);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const action = useAction();

  async function play(): Promise<void> {
    await allowSoundWhenSilenced();
    if (duration > 0 && currentTime >= duration - 0.1) await player.seekTo(0);
    player.play();
  }

  return (
    <View style={styles.player}>
      <Touchable
        aria-label={playing ? 'Pause' : 'Play'}
        onPress={() => (playing ? player.pause() : action.run(play))}
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        <Icon name={playing ? 'pause' : 'play'} size={24} tone="onAccent" />
      </Touchable>
      <View style={styles.track}>
        <ProgressBar label="Playback position" fraction={durationMs ? (currentTime * 1000) / durationMs : 0} />
        <Label variant="footnote" tone={action.error ? 'danger' : 'secondary'}>
          {action.error ?? `${formatDuration(currentTime * 1000, durationMs)} of ${formatDuration(durationMs)}`}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  button: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  track: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
});

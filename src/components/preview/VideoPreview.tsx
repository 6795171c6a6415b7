import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SourceMedia } from '@/converter';
import { usePreviewUri } from '@/hooks/use-preview-uri';
import { palettes } from '@/theme';

import { FloatingButton } from '../FloatingButton';
import { PicturePreview } from './PicturePreview';
import { PreviewPending } from './PreviewFrame';

/** A video that the player can't open shows its poster, and renders a short clip on request. */
export function VideoPreview({ source, offersSample }: { source: SourceMedia; offersSample: boolean }): ReactElement {
  const [step, setStep] = useState<'original' | 'poster' | 'clip' | 'failed'>('original');
  const { value: uri, error } = usePreviewUri(source, step === 'clip' ? 'clip' : 'original');

  if (step === 'poster') {
    return (
      <>
        <PicturePreview source={source} />
        {offersSample && <FloatingButton label="Play a sample" icon="play" onPress={() => setStep('clip')} />}
      </>
    );
  }
  if (!uri || step === 'failed') return <PreviewPending failed={step === 'failed' || error !== undefined} />;
  return (
    <Player
      key={uri}
      uri={uri}
      autoPlay={step === 'clip'}
      onUnplayable={() => setStep(step === 'original' ? 'poster' : 'failed')}
    />
  );
}

interface PlayerProps {
  uri: string;
  autoPlay: boolean;
  onUnplayable: () => void;
}

function Player({ uri, autoPlay, onUnplayable }: PlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);

  useEventListener(player, 'statusChange', ({ status }) => {
    // A browser that lacks the video codec reports no error: it plays the sound under a picture 0 pixels wide.
    const element = view.current?.nativeRef.current as { videoWidth?: number } | null | undefined;
    if (status === 'error' || (status === 'readyToPlay' && element?.videoWidth === 0)) onUnplayable();
  });

  return (
    <VideoView
      ref={view}
      player={player}
      contentFit="contain"
      playsInline
      onFirstFrameRender={() => autoPlay && player.play()}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%', backgroundColor: palettes.dark.page } });

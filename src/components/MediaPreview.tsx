import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import type { SourceMedia } from '@/converter';

import { AudioPreview } from './preview/AudioPreview';
import { PicturePreview } from './preview/PicturePreview';
import { PreviewFrame } from './preview/PreviewFrame';
import { VideoPreview } from './preview/VideoPreview';

const PREVIEWS = { image: PicturePreview, gif: PicturePreview, video: VideoPreview, audio: AudioPreview };

interface MediaPreviewProps {
  source: SourceMedia;
  /** Off where the screen has a Play button of its own. */
  offersSample?: boolean;
}

/** Shows or plays any file that the converter can read. */
export function MediaPreview({ source, offersSample = true }: MediaPreviewProps): ReactElement {
  const Preview = PREVIEWS[source.kind];
  // A screen under another stays mounted: it must not go on playing, or keep the engine from a conversion.
  const isFocused = useIsFocused();
  return (
    <PreviewFrame kind={source.kind}>
      {isFocused && <Preview key={source.uri} source={source} offersSample={offersSample} />}
    </PreviewFrame>
  );
}

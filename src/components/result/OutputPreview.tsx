import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatOf, framingOf, type SourceMedia } from '@/converter';
import type { AsyncState } from '@/hooks/use-async';
import { isPicture, isTransparent, useStill } from '@/hooks/use-still';
import { outputName, type Job } from '@/jobs';
import { radii, useTheme } from '@/theme';

import { Badge } from '../Badge';
import { Chequerboard } from '../editor/Chequerboard';
import { FrameImage } from '../editor/FrameImage';
import { FloatingButton } from '../FloatingButton';
import { PreviewPending } from '../PreviewPending';
import { Touchable } from '../Touchable';
import { PictureComparison } from '../viewer/PictureComparison';
import { VideoComparison } from '../viewer/VideoComparison';
import { Viewer } from '../viewer/Viewer';

const SHARE_OF_WINDOW = 0.34;
const RENDERED_SIDE = 1280;
/** Leaves room for the badge on a panorama or a long screenshot. */
const LEAST_SIZE = { minWidth: 104, minHeight: 64 };

interface OutputPreviewProps {
  job: Job;
  output: AsyncState<SourceMedia>;
  original?: SourceMedia;
}

/** A picture or video in its own shape, which is known from the job before anything loads. A tap opens the viewer. */
export function OutputPreview({ job, output, original }: OutputPreviewProps): ReactElement {
  const { colors } = useTheme();
  const [viewer, setViewer] = useState<'paused' | 'playing'>();
  const [result, source] = [output.value, original].map((media) => (isPicture(media) ? media : undefined));
  const still = useStill(result, { side: RENDERED_SIDE });

  const { width = 1, height = 1 } = job.source;
  const shape = framingOf({ width, height }, job.edit).size;
  const aspectRatio = shape.width / shape.height;
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const { kind } = formatOf(job.output.format);
  const frame = { aspectRatio, maxWidth: maxHeight * aspectRatio, maxHeight };
  const name = outputName(job);

  return (
    <View style={[styles.frame, frame]}>
      <Touchable
        aria-label={source ? 'Compare with the original' : 'View full screen'}
        onPress={() => setViewer('paused')}
        style={[StyleSheet.absoluteFill, styles.picture, { backgroundColor: colors.card }]}
      >
        {result && still.uri && !still.hasFailed ? (
          <>
            {isTransparent(result) && <Chequerboard />}
            <FrameImage
              accessibilityLabel={`Preview of ${name}`}
              source={still.uri}
              contentFit="contain"
              onError={still.onUnreadable}
            />
          </>
        ) : (
          <PreviewPending failed={still.hasFailed || output.error !== undefined} />
        )}
        <Badge side="right" icon="expand" label={source ? 'Compare' : 'View'} />
      </Touchable>
      {kind === 'video' && (
        <FloatingButton label="Play" name="Play full screen" icon="play" onPress={() => setViewer('playing')} />
      )}
      {viewer && result && (
        <Viewer title={name} onClose={() => setViewer(undefined)}>
          {kind === 'image' ? (
            <PictureComparison result={result} source={source} edit={job.edit} />
          ) : (
            <VideoComparison result={result} source={source} edit={job.edit} startsPlaying={viewer === 'playing'} />
          )}
        </Viewer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...LEAST_SIZE, width: '100%', alignSelf: 'center' },
  picture: { justifyContent: 'center', borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
});

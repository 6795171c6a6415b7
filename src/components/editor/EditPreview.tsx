import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { outputKindOf, type EditSpec, type Size, type SourceMedia } from '@/converter';
import { useEditSample } from '@/hooks/use-edit-sample';
import { useRenderUri } from '@/hooks/use-render-uri';
import { stillRecipe } from '@/stores/renders';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Label } from '../Label';
import { MediaPreview } from '../MediaPreview';
import { Notice } from '../Notice';
import { PicturePreview } from '../preview/PicturePreview';
import { PreviewFrame, PreviewPending } from '../preview/PreviewFrame';
import { FramedStill } from './FramedStill';
import { SoundSample, VideoSample } from './SamplePlayers';
import { SourceWaveform } from './SourceWaveform';

const STILL_SIDE = 2048;

interface EditPreviewProps {
  source: SourceMedia;
  /** Set where rotation and crop apply. */
  upright?: Size;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

/** The source as it is being edited and, for video and audio, Play. */
export function EditPreview({ source, upright, edit, onChange }: EditPreviewProps): ReactElement {
  const isFramed = upright !== undefined && (edit.rotation !== 0 || edit.crop !== undefined);
  const recipe = useMemo(() => (isFramed ? stillRecipe(source, STILL_SIDE) : undefined), [source, isFramed]);
  const still = useRenderUri(source, recipe);
  const { isActive, uri, error, cutAtMs, play, stop, fail } = useEditSample(source, edit);
  const isSound = outputKindOf(source, edit) === 'audio';

  /** Undefined where the file itself is the preview. */
  function stage(): ReactElement | undefined {
    if (source.kind === 'audio') return <SourceWaveform source={source} edit={edit} />;
    // A poster, so that the video can't sound over its own sample.
    if (isActive && isSound) return <PicturePreview source={source} />;
    if (isActive) return uri ? <VideoSample uri={uri} onEnd={stop} onFail={fail} /> : <PreviewPending failed={false} />;
    if (!isFramed) return undefined;
    if (!still.value) return <PreviewPending failed={still.error !== undefined} />;
    return <FramedStill uri={still.value} upright={upright} edit={edit} onCrop={(crop) => onChange({ crop })} />;
  }

  const staged = stage();
  return (
    <View style={styles.preview}>
      {staged ? <PreviewFrame kind={source.kind}>{staged}</PreviewFrame> : <MediaPreview source={source} />}
      {(source.kind === 'video' || source.kind === 'audio') && (
        <View style={styles.playback}>
          <Button
            label={isActive ? 'Stop' : 'Play'}
            icon={isActive ? 'stop' : 'play'}
            variant="secondary"
            onPress={isActive ? stop : play}
            style={styles.button}
          />
          <View style={styles.status}>
            {isSound && uri && <SoundSample uri={uri} onEnd={stop} onFail={fail} />}
            <Label variant="footnote" tone="secondary" aria-live="polite">
              {isActive && !uri
                ? 'Preparing the preview…'
                : `${cutAtMs ? `The first ${cutAtMs / 1000} seconds` : 'A preview'} with your edits`}
            </Label>
          </View>
        </View>
      )}
      {error && <Notice tone="danger" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  playback: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { minWidth: 112 },
  status: { flex: 1, gap: spacing.sm },
});

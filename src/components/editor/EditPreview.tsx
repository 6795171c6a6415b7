import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { outputKindOf, type EditSpec, type Size, type SourceMedia } from '@/converter';
import { useEditSample } from '@/hooks/use-edit-sample';
import { STILL_SIDE } from '@/hooks/use-preview-uri';
import { useRenderUri } from '@/hooks/use-render-uri';
import { stillRecipe } from '@/jobs';
import { spacing } from '@/theme';

import { MediaPreview } from '../MediaPreview';
import { Notice } from '../Notice';
import { PicturePreview } from '../preview/PicturePreview';
import { PreviewFrame, PreviewPending } from '../preview/PreviewFrame';
import { FramedStill } from './FramedStill';
import { PreviewControl } from './PreviewControl';
import { SoundSample, VideoSample } from './SamplePlayers';

interface EditPreviewProps {
  source: SourceMedia;
  /** Set where rotation and crop apply. */
  upright?: Size;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

/** The source as it is being edited, and the button that shows or plays the result. */
export function EditPreview({ source, upright, edit, onChange }: EditPreviewProps): ReactElement {
  const isFramed = upright !== undefined && (edit.rotation !== 0 || edit.crop !== undefined);
  // The still is made once, however often the tools are turned off and on.
  const [needsStill, setNeedsStill] = useState(isFramed);
  if (isFramed && !needsStill) setNeedsStill(true);
  const recipe = useMemo(() => (needsStill ? stillRecipe(source, STILL_SIDE) : undefined), [source, needsStill]);
  const still = useRenderUri(source, recipe);

  const [cutEdit, setCutEdit] = useState<EditSpec>();
  const isCut = cutEdit === edit;
  const { isActive, uri, error, cutAtMs, play, stop, fail } = useEditSample(source, edit);
  const isSound = outputKindOf(source, edit) === 'audio';
  const playNote = `${cutAtMs ? `The first ${cutAtMs / 1000} seconds` : 'A preview'} with your edits`;

  /** Undefined where the file itself is the preview. */
  function stage(): ReactElement | undefined {
    // A poster, so that the video can't sound over its own sample.
    if (isActive && isSound) return <PicturePreview source={source} />;
    if (isActive) return uri ? <VideoSample uri={uri} onEnd={stop} onFail={fail} /> : <PreviewPending failed={false} />;
    if (!isFramed) return undefined;
    return (
      <FramedStill still={still} upright={upright} edit={edit} isCut={isCut} onCrop={(crop) => onChange({ crop })} />
    );
  }

  const staged = stage();
  return (
    <View style={styles.preview}>
      {source.kind !== 'audio' &&
        (staged ? (
          <PreviewFrame kind={source.kind}>{staged}</PreviewFrame>
        ) : (
          <MediaPreview source={source} offersSample={false} />
        ))}
      {(source.kind === 'video' || source.kind === 'audio') && (
        <PreviewControl
          label={isActive ? 'Stop' : 'Play'}
          icon={isActive ? 'stop' : 'play'}
          note={isActive && !uri ? 'Preparing the preview…' : playNote}
          onPress={isActive ? stop : play}
        >
          {isSound && uri && <SoundSample uri={uri} onEnd={stop} onFail={fail} />}
        </PreviewControl>
      )}
      {source.kind === 'image' && edit.crop && (
        <PreviewControl
          label={isCut ? 'Adjust' : 'Preview'}
          icon={isCut ? 'crop' : 'eye'}
          note={isCut ? 'The part that will be saved' : 'Drag the box or its corners'}
          onPress={() => setCutEdit(isCut ? undefined : edit)}
        />
      )}
      {error && <Notice tone="danger" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.md } });

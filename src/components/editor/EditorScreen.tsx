import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { outputKindOf, type SourceMedia } from '@/converter';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useOncePerVisit } from '@/hooks/use-once-per-visit';
import { useDraft } from '@/stores/draft';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { EditPreview } from './EditPreview';
import { CropRow, RotateRow } from './FramingRows';
import { GifFrame } from './GifFrame';
import { GifSection } from './GifSection';
import { SoundTools } from './SoundTools';
import { SourceFacts } from './SourceFacts';
import { TrimSection } from './TrimSection';

export function EditorScreen({ source }: { source: SourceMedia }): ReactElement {
  const edit = useDraft((draft) => draft.edit);
  const changeEdit = useDraft((draft) => draft.changeEdit);
  const next = useOncePerVisit(() => router.push('/output'));
  // The trial encodes that Output settings needs run while the user edits.
  useCapabilities(outputKindOf(source, edit));
  const { kind, width, height, durationMs = 0 } = source;
  const canFrame = kind === 'image' || (kind === 'video' && !edit.extractAudio);
  const upright = canFrame && width && height ? { width, height } : undefined;
  const trim = <TrimSection source={source} edit={edit} onChange={changeEdit} />;

  return (
    <Screen footer={<Button label="Next" onPress={next} />}>
      {kind === 'audio' && trim}
      {edit.gifMode === 'still' ? (
        <GifFrame source={source} frameMs={edit.stillFrameMs ?? 0} />
      ) : (
        <EditPreview source={source} upright={upright} edit={edit} onChange={changeEdit} />
      )}
      {source.image?.animated && <Notice message="This picture is animated. Only its first frame is converted." />}
      {(kind === 'image' || kind === 'video') && (
        <Section>
          {source.hasAudio && (
            <SwitchRow
              label="Extract audio"
              detail="Save only the sound"
              icon="musical-notes"
              tint="pink"
              value={edit.extractAudio}
              onChange={(extractAudio) => changeEdit({ extractAudio })}
            />
          )}
          {upright && <RotateRow upright={upright} edit={edit} onChange={changeEdit} />}
          {upright && <CropRow upright={upright} edit={edit} onChange={changeEdit} />}
        </Section>
      )}
      {kind === 'video' && trim}
      {kind === 'audio' && <SoundTools edit={edit} onChange={changeEdit} />}
      {kind === 'gif' && <GifSection durationMs={durationMs} edit={edit} onChange={changeEdit} />}
      <SourceFacts source={source} />
    </Screen>
  );
}

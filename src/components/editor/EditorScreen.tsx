import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { SourceMedia } from '@/converter';
import { useOncePerVisit } from '@/hooks/use-once-per-visit';
import { useDraft } from '@/stores/draft';

import { Button } from '../Button';
import { MediaPreview } from '../MediaPreview';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { GifSection } from './GifSection';
import { SourceFacts } from './SourceFacts';

export function EditorScreen({ source }: { source: SourceMedia }): ReactElement {
  const edit = useDraft((draft) => draft.edit);
  const changeEdit = useDraft((draft) => draft.changeEdit);
  const next = useOncePerVisit(() => router.push('/output'));

  return (
    <Screen footer={<Button label="Next" onPress={next} />}>
      <MediaPreview source={source} />
      {source.image?.animated && <Notice message="This picture is animated. Only its first frame is converted." />}
      {source.kind === 'video' && source.hasAudio && (
        <Section>
          <SwitchRow
            label="Extract audio"
            detail="Save only the sound"
            icon="musical-notes"
            tint="pink"
            value={edit.extractAudio}
            onChange={(extractAudio) => changeEdit({ extractAudio })}
          />
        </Section>
      )}
      {source.kind === 'gif' && <GifSection durationMs={source.durationMs ?? 0} edit={edit} onChange={changeEdit} />}
      <SourceFacts source={source} />
    </Screen>
  );
}

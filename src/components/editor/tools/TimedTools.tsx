import type { ReactElement } from 'react';

import { outputKindOf, type EditSpec, type SourceMedia } from '@/converter';
import { extracting } from '@/hooks/editor/edits';
import type { Framing } from '@/hooks/editor/use-framing';
import type { Timeline } from '@/hooks/editor/use-timeline';
import { useDraft } from '@/stores/draft';

import type { IconName } from '../../Icon';
import type { Panel } from './ToolPanel';
import { RotateTool, Tool, ToolRow } from './ToolRow';

interface TimedToolsProps {
  source: SourceMedia;
  timeline: Timeline;
  framing: Framing;
  panel: Panel | undefined;
  onPanel: (panel: Panel | undefined) => void;
  onSaveFrame: () => void;
}

export function TimedTools({ source, timeline, framing, panel, onPanel, onSaveFrame }: TimedToolsProps): ReactElement {
  const { edit, changeEdit } = useDraft();
  const { canTrim, trim, playhead } = timeline;
  const isSound = outputKindOf(source, edit) === 'audio';
  const isVideo = source.kind === 'video' && !isSound;

  function open(next: Panel | undefined): void {
    // On a phone, a tap on a tool doesn't take the focus from a field.
    trim.finishTyping();
    onPanel(next);
  }

  const opener = (name: Panel, icon: IconName, isUsed: boolean): ReactElement => (
    <Tool
      label={name}
      icon={icon}
      isOn={panel === name}
      isUsed={isUsed}
      onPress={() => open(panel === name ? undefined : name)}
    />
  );

  function switchOutput(change: Partial<EditSpec>): void {
    open(change.gifMode === 'still' ? undefined : 'Trim');
    trim.discardTyping();
    playhead.pause();
    changeEdit(change);
  }

  function toggleMute(): void {
    playhead.pause();
    changeEdit({ mute: !edit.mute || undefined });
  }

  return (
    <ToolRow>
      {canTrim && opener('Trim', 'cut-outline', (edit.trimStartMs ?? edit.trimEndMs) !== undefined)}
      {isSound ? (
        <>
          {opener('Volume', 'volume-medium-outline', edit.volume !== 1)}
          {opener('Speed', 'speedometer-outline', edit.speed !== 1)}
          {opener('Channels', 'headset-outline', edit.channels !== undefined)}
        </>
      ) : (
        <>
          {opener('Crop', 'crop', edit.crop !== undefined)}
          <RotateTool framing={framing} />
        </>
      )}
      {isVideo && source.hasAudio && (
        <Tool label="Mute" icon="volume-mute-outline" role="switch" isOn={edit.mute === true} onPress={toggleMute} />
      )}
      {(source.tracks?.audio.length ?? 0) > 1 && opener('Track', 'list-outline', edit.audioTrack !== undefined)}
      {isVideo && <Tool label={'Save this\nframe'} icon="camera-outline" onPress={onSaveFrame} />}
      {source.kind === 'video' && source.hasAudio && (
        <Tool
          label={'Extract\naudio'}
          icon="musical-notes-outline"
          role="switch"
          isOn={isSound}
          onPress={() => switchOutput(extracting(!isSound))}
        />
      )}
      {source.kind === 'gif' && (
        <>
          <Tool
            label="To video"
            icon="videocam-outline"
            role="radio"
            isOn={canTrim}
            onPress={() => switchOutput({ gifMode: 'video' })}
          />
          <Tool
            label="Still frame"
            icon="image-outline"
            role="radio"
            isOn={!canTrim}
            onPress={() => switchOutput({ gifMode: 'still' })}
          />
        </>
      )}
    </ToolRow>
  );
}

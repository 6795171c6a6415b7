import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';

import type { EditSpec, SourceMedia } from '@/converter';
import { partsOf } from '@/hooks/editor/playback';
import { lengthOf, type Span } from '@/hooks/editor/span';
import type { Playhead } from '@/hooks/editor/use-playhead';
import { useRenderedPart } from '@/hooks/editor/use-rendered-part';

import { SoundDeck } from './SoundDeck';
import { VideoDeck } from './VideoDeck';

const UNPLAYABLE = 'This device can’t play the preview. You can still convert the file.';

interface RenderedProps {
  source: SourceMedia;
  edit: EditSpec;
  span: Span;
  playhead: Playhead;
  isSound: boolean;
}

/** Plays a span of any length in parts, each rendered while the one before it plays. */
export function RenderedPlayback({ span, ...shared }: RenderedProps): ReactElement[] {
  const { playhead, isSound } = shared;
  const parts = useMemo(() => partsOf(span, isSound), [span, isSound]);
  const [current, setCurrent] = useState(0);
  const [renderedCount, setRenderedCount] = useState(0);

  function end(index: number): void {
    if (index === parts.length - 1) return playhead.finish();
    if (renderedCount === index + 1) playhead.wait();
    setCurrent(index + 1);
  }

  // The part before stays, so that its last frame is on the stage during a wait.
  const first = Math.max(0, current - 1);
  return parts
    .slice(first, Math.min(current + 1, renderedCount) + 1)
    .map((part, offset) => (
      <Part
        {...shared}
        key={part.start}
        span={part}
        turnsAway={first + offset - current}
        onRendered={() => setRenderedCount(first + offset + 1)}
        onEnd={() => end(first + offset)}
      />
    ));
}

interface PartProps extends RenderedProps {
  /** Zero while it plays, and negative afterwards. */
  turnsAway: number;
  onRendered: () => void;
  onEnd: () => void;
}

function Part({ source, edit, span, playhead, isSound, turnsAway, onRendered, onEnd }: PartProps): ReactElement | null {
  const { speed } = edit;
  const { value: uri, error } = useRenderedPart(source, edit, span, isSound);
  const settle = useEffectEvent(() => (error ? playhead.fail(error) : onRendered()));
  useEffect(() => {
    if (uri ?? error) settle();
  }, [uri, error]);

  if (!uri) return null;
  const deck = {
    uri,
    span: turnsAway === 0 ? { start: 0, end: lengthOf(span) / speed } : undefined,
    onTime: (ms: number) => playhead.advance(span.start + ms * speed),
    onEnd,
    onFail: () => playhead.fail(UNPLAYABLE),
  };
  return isSound ? <SoundDeck {...deck} /> : <VideoDeck {...deck} isHidden={turnsAway > 0} />;
}

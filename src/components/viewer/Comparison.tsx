import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditSpec, Rect, Size } from '@/converter';
import { useZoom } from '@/hooks/editor/use-zoom';
import { isTransparent, type Picture, type Still } from '@/hooks/use-still';
import { formatBytes } from '@/utils/units';

import { Badge } from '../Badge';
import { placedAt } from '../editor/placed-at';
import { ZoomRow } from '../editor/tools/ZoomRow';
import { ZoomArea } from '../editor/ZoomArea';
import { Divider } from './Divider';
import { Side } from './Side';

/** A result, and what it was made from while that is at hand. */
export interface Compared<Media> {
  result: Media;
  source?: Media;
  edit: EditSpec;
}

interface ComparisonProps extends Compared<Picture> {
  /** Without them, only the player shows. */
  stills?: { before: Still; after: Still };
  player?: ReactNode;
  timeline?: ReactNode;
  /** Between the zoom buttons. */
  controls?: ReactNode;
}

/** Both pictures are drawn in one rectangle, so that they stay aligned at any zoom and any resolution. */
export function Comparison({ result, source, stills, player, timeline, controls }: ComparisonProps): ReactElement {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [share, setShare] = useState(0.5);
  const zoom = useZoom(result, room);
  const split = source ? share * room.width : 0;
  const between = (left: number, right: number): Rect => ({ x: left, y: 0, width: right - left, height: room.height });

  return (
    <>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <ZoomArea controls={zoom} style={styles.room}>
          <View style={placedAt(zoom.place)}>{player}</View>
          {stills && source && (
            <Side
              name="Original"
              still={stills.before}
              part={between(0, split)}
              place={zoom.place}
              isTransparent={isTransparent(source)}
            />
          )}
          {stills && (
            <Side
              name="Result"
              still={stills.after}
              part={between(split, room.width)}
              place={zoom.place}
              isTransparent={isTransparent(result)}
              isOverPlayer
            />
          )}
        </ZoomArea>
        {stills && source && (
          <>
            <Divider room={room} share={share} onChange={setShare} />
            {share > 0.1 && <Badge side="left" label={`Original · ${formatBytes(source.sizeBytes)}`} />}
            {share < 0.9 && <Badge side="right" label={`Result · ${formatBytes(result.sizeBytes)}`} />}
          </>
        )}
      </View>
      {timeline}
      <ZoomRow zoom={zoom}>{controls}</ZoomRow>
    </>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/converter';
import type { Still } from '@/hooks/use-still';
import { palettes } from '@/theme';

import { Chequerboard } from '../editor/Chequerboard';
import { FrameImage } from '../editor/FrameImage';
import { placedAt } from '../editor/placed-at';
import { PreviewPending } from '../PreviewPending';

interface SideProps {
  name: string;
  still: Still;
  /** The part of the room that shows this side, and where in the room the whole picture lies. */
  part: Rect;
  place: Rect;
  isTransparent: boolean;
  /** Lets what lies beneath show until the still is there. */
  isOverPlayer?: boolean;
}

export function Side({ name, still, part, place, isTransparent, isOverPlayer }: SideProps): ReactElement {
  return (
    <View style={[placedAt(part), styles.side, !isOverPlayer && styles.opaque]}>
      {still.uri && !still.hasFailed ? (
        <>
          {isTransparent && <Chequerboard />}
          <View style={placedAt({ ...place, x: place.x - part.x })}>
            <FrameImage
              accessibilityLabel={name}
              source={still.uri}
              allowDownscaling={false}
              onError={still.onUnreadable}
            />
          </View>
        </>
      ) : (
        <PreviewPending failed={still.hasFailed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  opaque: { backgroundColor: palettes.dark.page },
});

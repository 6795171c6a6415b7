import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Grip } from '@/hooks/editor/crop';
import { boxOnStage, gripPoint } from '@/hooks/editor/crop-grips';
import type { Framing } from '@/hooks/editor/use-framing';
import type { Rect } from '@/converter';
import { ON_TINT, palettes, useTheme } from '@/theme';

import { GRIPS } from './CropHandles';

const MARK_LENGTH = 18;
const THIRDS = [1 / 3, 2 / 3];

const outline = ({ x, y, width, height }: Rect): string => `M${x} ${y}h${width}v${height}h${-width}Z`;

/** The shade over what is cut off, the box with its thirds, and a mark at each grip. */
export function CropBox({ framing }: { framing: Framing }): ReactElement {
  const { colors } = useTheme();
  const { room, zoom } = framing;
  const box = boxOnStage(framing);
  const { x, y, width, height } = box;
  const thirds = THIRDS.map((share) => `M${x + share * width} ${y}v${height}M${x} ${y + share * height}h${width}`);

  function mark(grip: Grip): string {
    const at = gripPoint(grip, box, room);
    const [across, down] = [width, height].map((side) => Math.min(MARK_LENGTH, side / 5));
    if (!grip.x) return `M${at.x - across / 2} ${at.y}h${across}`;
    if (!grip.y) return `M${at.x} ${at.y - down / 2}v${down}`;
    return `M${at.x - grip.x * across} ${at.y}H${at.x}v${-grip.y * down}`;
  }
  const marks = {
    d: Object.values(GRIPS).map(mark).join(''),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg aria-hidden width={room.width} height={room.height} fill="none" style={StyleSheet.absoluteFill}>
      <Path d={outline(zoom.place) + outline(box)} fillRule="evenodd" fill={palettes.dark.page} fillOpacity={0.6} />
      <Path d={thirds.join('')} stroke={ON_TINT} strokeOpacity={0.4} />
      <Path d={outline(box)} stroke={ON_TINT} strokeWidth={1.5} />
      <Path {...marks} stroke={colors.onAccent} strokeWidth={7} />
      <Path {...marks} stroke={colors.accent} strokeWidth={4} />
    </Svg>
  );
}

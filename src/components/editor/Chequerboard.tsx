import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const SQUARE = 8;
/** Middle greys in both schemes, so that neither a white logo nor a black one disappears. */
const [LIGHT, DARK] = ['#B4B4BB', '#929299'];

/** Fills its parent, to show through the transparent parts of a picture. */
export function Chequerboard(): ReactElement {
  const id = useId();
  const square = (at: number): string => `M${at} ${at}h${SQUARE}v${SQUARE}h${-SQUARE}Z`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={2 * SQUARE} height={2 * SQUARE} patternUnits="userSpaceOnUse">
          <Rect width={2 * SQUARE} height={2 * SQUARE} fill={LIGHT} />
          <Path d={square(0) + square(SQUARE)} fill={DARK} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

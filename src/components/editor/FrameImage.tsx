import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills a parent that carries its accessible name. No copy of a user's picture is left in the image cache. */
export const FrameImage = (props: ImageProps): ReactElement => (
  <Image accessibilityLabel="" cachePolicy="none" contentFit="fill" style={StyleSheet.absoluteFill} {...props} />
);

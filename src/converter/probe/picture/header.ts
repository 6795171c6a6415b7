import type { Density } from '../../metadata/image/density';
import type { ImageContainer, ImageFacts } from '../../model/picture-facts';

export type FlatContainer = Exclude<ImageContainer, 'heic' | 'avif'>;

export type Header = Omit<ImageFacts, 'container' | 'orientation'>;

export const PLAIN = { hasAlpha: false, isGrey: false, chromaStep: 1, depth: 8, animated: false, bytesPerPixel: 4 };

/** Densities closer than this differ by rounding, and those further apart than that are junk. */
const [LEAST_STRETCH, MOST_STRETCH] = [1.02, 4.2];

/**
 * Undefined for square pixels.
 * A ratio without a unit doesn't count: tools leave those behind when they resize, and viewers ignore them.
 */
export function pixelAspectOf(density: Density | undefined): number | undefined {
  if (!density?.unitsPerInch) return undefined;
  const { across, down } = density;
  const stretch = Math.max(across / down, down / across);
  return stretch > LEAST_STRETCH && stretch < MOST_STRETCH ? down / across : undefined;
}

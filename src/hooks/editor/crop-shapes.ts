import type { Size } from '@/converter';

export type CropShape = 'Free' | 'Original' | `${number}:${number}`;

const SHAPES: CropShape[] = ['Free', 'Original', '1:1', '4:5', '3:4', '16:9', '9:16'];

export const rotatedShape = (shape: CropShape): CropShape => shape.split(':').reverse().join(':') as CropShape;

/** A box of 4:5 that has turned with the picture is listed as the 5:4 that it now is. */
export const shapesBeside = (chosen: CropShape): CropShape[] =>
  SHAPES.includes(chosen) ? SHAPES : SHAPES.map((shape) => (shape === rotatedShape(chosen) ? chosen : shape));

export function ratioOf(shape: CropShape, picture: Size): number | undefined {
  if (shape === 'Free') return undefined;
  const [width, height] = shape === 'Original' ? [picture.width, picture.height] : shape.split(':').map(Number);
  return width / height;
}

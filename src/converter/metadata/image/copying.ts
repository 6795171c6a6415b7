import { framingOf, isReframed, isSameSize, sizeAt } from '../../model/geometry';
import type { ConversionRequest } from '../../model/request';

/** Whether the source's coded picture is what the request asks for, its choice of size aside. */
export function picturesMatch({ source, edit, recipe }: ConversionRequest): boolean {
  const { image, width = 0, height = 0 } = source;
  if (!image || image.animated || image.container !== recipe.format) return false;
  const framing = framingOf({ width, height }, edit);
  return !isReframed(framing) && isSameSize(sizeAt(recipe.resolution, framing.size), { width, height });
}

export const onlyTagsChange = (request: ConversionRequest): boolean =>
  request.recipe.size.kind === 'same' && picturesMatch(request);

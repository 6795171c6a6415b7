import type { EditSpec } from './edit';
import type { Recipe } from './recipe';
import type { SourceMedia } from './source';

export interface ConversionRequest {
  source: SourceMedia;
  edit: EditSpec;
  recipe: Recipe;
}

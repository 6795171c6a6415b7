import type { Pipeline } from '../pipeline';
import { summarizeImage } from './plan';
import { runImage } from './run';

export { DEFAULT_IMAGE_QUALITY } from './plan';
export { findStillEncoder } from './trial';

export const imagePipeline: Pipeline = { summarize: summarizeImage, run: runImage };

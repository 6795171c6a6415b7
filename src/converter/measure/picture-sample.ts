import type { SourceContext } from '../engine/context';
import { encodePicture } from '../ffmpeg/picture/encode';
import { openPicture } from '../ffmpeg/picture/open-picture';
import type { Picture } from '../ffmpeg/picture/picture';
import { fixedBytesOf } from '../fit/picture/encode-to-target';
import { Failure } from '../model/failure';
import { scaleSize } from '../model/geometry';
import type { PictureSample } from '../model/picture-facts';
import type { Preset, Recipe } from '../model/recipe';
import { planPicture, type PicturePlan } from '../plan/picture/picture-plan';
import { FULL_CHROMA_QUALITY } from '../plan/picture/quality';
import { prepare } from '../plan/prepare';
import { measureBytes } from './picture-bytes';
import { mayBeGraphic, measureContent } from './picture-content';
import type { SampleTask } from './sampler';

/** Text at this quality has no visible noise round it. */
const CRISP_QUALITY = 80;
/** More than any format needs for the smallest picture that Auto tries. */
const THUMBNAIL_BYTES = 5000;

/** The first PNG preset whose whole file is within `bytes`. */
async function presetUnder(
  bytes: number,
  { request, facts }: PicturePlan,
  context: SourceContext,
): Promise<Preset | undefined> {
  for (const preset of ['smaller', 'smallest'] as const) {
    const recipe: Recipe = { ...request.recipe, format: 'png', size: { kind: 'preset', preset } };
    const { plan } = prepare(request.source, request.edit, recipe, facts);
    if (plan?.kind !== 'picture') continue;
    const { sizeBytes } = await encodePicture(await openPicture(plan, context), plan, plan.request.tags, context);
    if (sizeBytes <= bytes) return preset;
  }
  return undefined;
}

/** What decides how text and flat graphics are best brought under a ceiling. */
async function sampleForText(
  picture: Picture,
  plan: PicturePlan,
  context: SourceContext,
): Promise<Partial<PictureSample>> {
  const { ceiling, encoder, request } = plan;
  if (!ceiling) return {};
  const bytesAt = (quality: number, pixelFormat = plan.pixelFormat): Promise<number> =>
    measureBytes(picture, { ...plan, quality, pixelFormat }, request.tags, context);
  const { fullChromaFormat } = encoder;
  const isBlurred = ceiling.isStrict && (await bytesAt(CRISP_QUALITY, fullChromaFormat)) > ceiling.bytes;
  return {
    fullChromaBytes: fullChromaFormat
      ? await bytesAt(Math.max(FULL_CHROMA_QUALITY, ceiling.lowestQuality), fullChromaFormat)
      : undefined,
    crispPreset: isBlurred ? await presetUnder(ceiling.bytes, plan, context) : undefined,
  };
}

/** The two ends of what the plan can come to. */
async function sampleSizes(
  picture: Picture,
  plan: PicturePlan,
  context: SourceContext,
): Promise<Partial<PictureSample>> {
  const { ceiling, request } = plan;
  const fullBytes = await measureBytes(picture, plan, request.tags, context);
  if (!ceiling || fullBytes <= ceiling.bytes) return { fullBytes };

  const { bytes, isStrict, scales, lowestQuality } = ceiling;
  const isSureToFit = isStrict && scales.length > 1 && bytes > fixedBytesOf(picture, request.tags) + THUMBNAIL_BYTES;
  if (isSureToFit) return { fullBytes };
  // A size that a refusal names must work, so this one is never extrapolated.
  const lastResort = { ...plan, size: scaleSize(plan.size, scales[scales.length - 1]), quality: lowestQuality };
  return { fullBytes, leastBytes: (await encodePicture(picture, lastResort, request.tags, context)).sizeBytes };
}

async function samplePicture(
  draft: PicturePlan,
  needsContent: boolean,
  context: SourceContext,
): Promise<PictureSample> {
  const planWith = (picture: PictureSample): PicturePlan =>
    planPicture(draft.request, draft.format, { ...draft.facts, sample: { picture } });
  const asPhoto = await openPicture(draft, context);
  const content = needsContent ? await measureContent(asPhoto, context) : 'photo';
  if (content === 'photo') return { content, ...(await sampleSizes(asPhoto, draft, context)) };

  const plan = planWith({ content });
  const picture = await openPicture(plan, context);
  const forText = { content, ...(await sampleForText(picture, plan, context)) };
  return { ...forText, ...(await sampleSizes(picture, planWith(forText), context)) };
}

export function pictureTask(draft: PicturePlan): SampleTask | undefined {
  if (draft.summary.isCopy) return undefined;
  const { source, edit, recipe, tags } = draft.request;
  const shapesOutput = (recipe.size.kind === 'target' || recipe.size.kind === 'preset') && mayBeGraphic(source);
  // Tags hardly move an estimate, but can decide whether a target is met.
  const countedTags = recipe.size.kind === 'target' && tags;
  return {
    key: JSON.stringify([source.id, edit, recipe.format, recipe.size, recipe.resolution, countedTags]),
    shapesOutput,
    async take(context) {
      try {
        return { picture: await samplePicture(draft, shapesOutput, context) };
      } catch (error) {
        if (error instanceof Failure) return {};
        throw error;
      }
    },
  };
}

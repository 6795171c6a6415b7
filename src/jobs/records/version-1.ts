import {
  KEEP_TAGS,
  recipeIn,
  type ConversionJob,
  type Metadata,
  type OutputSpec,
  type Resolution,
  type TagPolicy,
} from '@/converter';

/** A job as releases up to 0.2.0 stored it. */
type Version1Job = Omit<ConversionJob, 'recipe' | 'failure'>;

/**
 * Today's probe lists rows that the user never saw, and one of them may repeat what they took out. So once they touched
 * the list, only the rows on it are kept. An empty list may have been Remove all.
 */
function policyOf(listed: Metadata, own: Metadata): TagPolicy {
  const rows = Object.entries(listed);
  const isUntouched = rows.length === Object.keys(own).length && rows.every(([key, text]) => text === own[key]);
  if (isUntouched && rows.length > 0) return KEEP_TAGS;
  const rules = rows.map(([key, text]) => [key, text === own[key] ? 'keep' : { text }]);
  return { rest: 'remove', overrides: Object.fromEntries(rules) };
}

/** The screen stated "Original" as both sides, and a wide picture's preset as a height. */
function resolutionOf({ width, height }: OutputSpec): Resolution | undefined {
  if (!height) return undefined;
  return width ? { kind: 'original' } : { kind: 'shortSide', pixels: height };
}

export function fromVersion1(job: Version1Job): ConversionJob {
  const { source, output, status } = job;
  const implied = recipeIn(output);
  const recipe = {
    ...implied,
    resolution: resolutionOf(output) ?? implied.resolution,
    frameRate: implied.frameRate === source.frameRate ? ('original' as const) : implied.frameRate,
    tags: policyOf(output.metadata, source.metadata),
  };
  // Only the sentence was stored. This code lets Retry lead, as it did.
  return { ...job, recipe, failure: status === 'failed' ? { code: 'unexpected' } : undefined };
}

import { formatOf, VIDEO_CODEC_LABELS, type Preset, type Recipe, type Resolution, type SizeChoice } from '@/converter';
import { formatBitrate, formatBytes, formatSampleRate } from '@/utils/units';

/** The sizes that take one tap. */
export type QuickSize = 'same' | Preset;

export const QUICK_SIZES: QuickSize[] = ['same', 'smaller', 'smallest'];

export const sizeChoiceOf = (quick: QuickSize): SizeChoice =>
  quick === 'same' ? { kind: 'same' } : { kind: 'preset', preset: quick };

export function sizeLabel(size: SizeChoice): string {
  if (size.kind === 'preset') return { smaller: 'Smaller', smallest: 'Smallest' }[size.preset];
  if (size.kind === 'quality') return `Quality ${size.level}`;
  return size.kind === 'target' ? formatBytes(size.bytes) : 'Same quality';
}

const UNSET_LABELS = { auto: 'Auto', original: 'Original' };

export const frameRateLabel = (rate: Recipe['frameRate']): string =>
  typeof rate === 'number' ? `${Math.round(rate)} fps` : UNSET_LABELS[rate];

export function resolutionLabel(resolution: Resolution): string {
  if (resolution.kind === 'shortSide') return `${resolution.pixels}p`;
  if (resolution.kind !== 'within') return UNSET_LABELS[resolution.kind];
  return resolution.width === undefined ? `${resolution.height} px high` : `${resolution.width} px wide`;
}

/** Words the button that applies a refusal's, a notice's or a failure's fix. */
export function fixLabel(fix: Partial<Recipe>): string {
  const { format, videoCodec, size, resolution, frameRate, audioBitrateKbps, sampleRateHz } = fix;
  const changes = [
    format && formatOf(format).label,
    videoCodec && VIDEO_CODEC_LABELS[videoCodec],
    size && sizeLabel(size),
    resolution && resolutionLabel(resolution) + (resolution.kind in UNSET_LABELS ? ' resolution' : ''),
    frameRate && frameRateLabel(frameRate) + (frameRate in UNSET_LABELS ? ' frame rate' : ''),
    audioBitrateKbps && formatBitrate(audioBitrateKbps),
    sampleRateHz && formatSampleRate(sampleRateHz),
  ].filter(Boolean);
  return changes.length > 0 ? `Use ${changes.join(', ')}` : 'Make this change';
}

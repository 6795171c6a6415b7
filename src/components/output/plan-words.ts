import { formatOf, shortSideOf, type Plan } from '@/converter';
import type { Forecast } from '@/hooks/use-plans';
import { formatBitrate, formatBytes, formatDimensions } from '@/utils/units';

/** Under a size choice. The dots say that the content is still being measured. */
export function outlookOf({ plan, refusal, awaited }: Forecast): string | undefined {
  if (plan) return `~${formatBytes(plan.summary.estimatedBytes)}${awaited ? '…' : ''}`;
  return refusal.fix?.format && `As ${formatOf(refusal.fix.format).label}`;
}

export function describePlan({ format: { kind }, request, summary }: Plan, isMeasured: boolean): string {
  const { size, frameRate, estimatedBytes } = summary;
  if (!isMeasured) return `Roughly ${formatBytes(estimatedBytes)} · Measuring…`;
  const facts = [`About ${formatBytes(estimatedBytes)}`];
  if (summary.isCopy) return `${facts[0]} · A copy, so nothing will shrink`;

  if (size)
    facts.push(
      kind === 'video' ? `${shortSideOf(size)}p` : `${summary.mayShrink ? 'Up to ' : ''}${formatDimensions(size)}`,
    );
  const isRateLowered = frameRate && Math.round(frameRate) < Math.round(request.source.frameRate ?? 0);
  if (isRateLowered) facts.push(`${Math.round(frameRate)} fps`);
  const kbps = kind === 'video' ? summary.videoKbps : summary.audioKbps;
  if (kbps) facts.push(formatBitrate(kbps));
  return facts.join(' · ');
}

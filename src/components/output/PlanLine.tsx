import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatOf, type ConversionRequest, type Plan, type PlanSummary } from '@/converter';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/units';

import { Label } from '../Label';
import { Notice } from '../Notice';

const formatBitrate = (kbps: number): string =>
  kbps < 999.5 ? `${Math.round(kbps)} kbit/s` : `${(kbps / 1000).toFixed(1)} Mbit/s`;

function describe({ source, recipe }: ConversionRequest, plan: PlanSummary): string {
  const { size, frameRate } = plan;
  const { kind } = formatOf(recipe.format);
  const facts = [`About ${formatBytes(plan.estimatedBytes)}`];
  if (plan.isCopy) return `${facts[0]} · A copy, so nothing will shrink`;

  if (size && kind === 'video') facts.push(`${Math.min(size.width, size.height)}p`);
  if (size && kind === 'image') facts.push(`${plan.mayShrink ? 'Up to ' : ''}${size.width} × ${size.height}`);
  if (frameRate && Math.round(frameRate) < Math.round(source.frameRate ?? 0))
    facts.push(`${Math.round(frameRate)} fps`);
  const kbps = kind === 'video' ? plan.videoKbps : plan.audioKbps;
  if (kbps) facts.push(formatBitrate(kbps));
  return facts.join(' · ');
}

/** What Convert will do. */
export function PlanLine({ plan: { request, summary, notices } }: { plan: Plan }): ReactElement {
  return (
    <View style={{ gap: spacing.sm }}>
      <Label role="status" aria-live="polite" variant="subhead" tone="accent" style={{ fontWeight: '600' }}>
        {describe(request, summary)}
      </Label>
      {notices.map(({ code, message }) => (
        <Notice key={code} tone="warning" message={message} />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';

import { formatOf, type ConversionRequest, type PlanSummary } from '@/converter';
import type { Verdict } from '@/hooks/use-output-form';
import { formatBytes } from '@/utils/units';

import { Label } from '../Label';
import { Notice } from '../Notice';

const formatBitrate = (kbps: number): string =>
  kbps < 999.5 ? `${Math.round(kbps)} kbit/s` : `${(kbps / 1000).toFixed(1)} Mbit/s`;

function describe({ source, output }: ConversionRequest, plan: PlanSummary): string {
  const { size, frameRate } = plan;
  const { kind } = formatOf(output.format);
  const facts = [`About ${formatBytes(plan.estimatedBytes)}`];
  if (plan.isCopy) return `${facts[0]} · A copy, so nothing will shrink`;

  if (size) facts.push(kind === 'video' ? `${Math.min(size.width, size.height)}p` : `${size.width} × ${size.height}`);
  if (frameRate && Math.round(frameRate) < Math.round(source.frameRate ?? 0))
    facts.push(`${Math.round(frameRate)} fps`);
  const kbps = kind === 'video' ? plan.videoKbps : plan.audioKbps;
  if (kbps) facts.push(formatBitrate(kbps));
  return facts.join(' · ');
}

interface PlanLineProps {
  request: ConversionRequest;
  verdict: Verdict;
}

/** What Convert will do, or why it is disabled. */
export function PlanLine({ request, verdict: { summary, problem } }: PlanLineProps): ReactElement {
  return (
    <>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      {summary?.warning ? <Notice tone="warning" message={summary.warning} /> : null}
      {summary && (
        <Label role="status" variant="subhead" tone="secondary" style={{ textAlign: 'center' }}>
          {describe(request, summary)}
        </Label>
      )}
    </>
  );
}

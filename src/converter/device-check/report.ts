import type { CheckResults } from './check-device';
import { CHECK_GROUPS, CHECKS } from './checks';
import type { CheckResult } from './run-check';

export function describeSpeed({ elapsedMs, durationMs }: CheckResult): string | undefined {
  if (elapsedMs === undefined) return undefined;
  if (!durationMs) return `${(elapsedMs / 1000).toFixed(2)} s`;
  return `${Number((durationMs / Math.max(1, elapsedMs)).toPrecision(2))}× real time`;
}

export const describeCoders = ({ coders }: CheckResult): string | undefined =>
  coders && `Encoder ${coders.encoder}, decoder ${coders.decoder}`;

export const failedChecks = (results: CheckResults): string[] =>
  CHECKS.map(({ label }) => label).filter((label) => results[label]?.problem);

export function summarizeChecks(results: CheckResults): string {
  const [ran, failed] = [Object.keys(results).length, failedChecks(results).length];
  if (failed > 0) return `${failed} of ${CHECKS.length} checks failed`;
  return ran < CHECKS.length ? `Stopped after ${ran} of ${CHECKS.length} checks` : `All ${ran} checks passed`;
}

function linesFor(label: string, result?: CheckResult): string[] {
  if (!result) return [`NOT RUN ${label}`];
  const { problem, detail } = result;
  const facts = [label, describeCoders(result), describeSpeed(result)].filter(Boolean).join(' | ');
  if (!problem) return [`PASS ${facts}`];
  return [`FAIL ${facts}`, ...[problem, ...(detail?.trim().split('\n') ?? [])].map((line) => `     ${line}`)];
}

/** Plain text, to paste into a bug report. */
export const checkReport = (device: string, results: CheckResults): string =>
  [
    device,
    summarizeChecks(results),
    ...CHECK_GROUPS.flatMap(({ title, checks }) => [
      '',
      title,
      ...checks.flatMap(({ label }) => linesFor(label, results[label])),
    ]),
  ].join('\n');

import type { OutputKind, PlanSummary } from '@/converter';
import { BYTES_PER } from '@/utils/units';

export interface SizeLimit {
  /** The service that sets it. */
  name?: string;
  bytes: number;
}

const { KB, MB } = BYTES_PER;

const SERVICES = [
  { name: 'Discord', bytes: 10 * MB },
  { name: 'WhatsApp', bytes: 16 * MB },
  { name: 'Email', bytes: 25 * MB },
];

const SIZE_LIMITS: Record<OutputKind, SizeLimit[]> = {
  video: SERVICES,
  audio: SERVICES,
  image: [100 * KB, 200 * KB, 500 * KB, 1 * MB, 2 * MB].map((bytes) => ({ bytes })),
};

/** An encode of unusual content can come out this many times its estimate. */
const WORST_MISS = 2;

/** A size that a plan's output is sure to stay under. Without a plan, nothing is sure. */
export const mostBytesOf = (summary: PlanSummary | undefined): number =>
  summary ? summary.estimatedBytes * (summary.isCopy ? 1 : WORST_MISS) : Infinity;

/** The named limits that a file of `bytes` would be over. */
export const limitsBelow = (bytes: number, kind: OutputKind): SizeLimit[] =>
  SIZE_LIMITS[kind].filter((limit) => limit.bytes < bytes);

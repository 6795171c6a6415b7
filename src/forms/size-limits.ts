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

/** HEIC to JPEG, or HEVC to H.264, can grow a file this much. */
const MOST_GROWTH = 4;

/** The size above which a limit is of no use for a file. No sample changes it, so no chip moves under a finger. */
export const reachOf = (sourceBytes: number, sameQuality: PlanSummary | undefined): number =>
  sourceBytes * (sameQuality?.isCopy ? 1 : MOST_GROWTH);

/** The named limits that a file of `bytes` would be over. */
export const limitsBelow = (bytes: number, kind: OutputKind): SizeLimit[] =>
  SIZE_LIMITS[kind].filter((limit) => limit.bytes < bytes);

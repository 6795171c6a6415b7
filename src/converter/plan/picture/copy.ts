import { picturesMatch } from '../../metadata/image/copying';
import { attachedBytes } from '../../metadata/image/inventory';
import type { PlanRequest, PlanSummary } from '../../model/plan';

/** What a copy with new tags would be, whatever size the recipe asks for. Undefined where the picture has to change. */
export function planCopy(request: PlanRequest): PlanSummary | undefined {
  if (!picturesMatch(request)) return undefined;
  const { width = 0, height = 0, sizeBytes, metadata } = request.source;
  const leftOut = Object.entries(metadata).filter(([key]) => !request.tags[key]);
  const estimatedBytes = Math.max(1, sizeBytes - attachedBytes(Object.fromEntries(leftOut)));
  return { isCopy: true, size: { width, height }, estimatedBytes };
}

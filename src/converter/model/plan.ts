import type { Capabilities } from './capabilities';
import type { FailureCode, RequestField } from './failure';
import type { Notice } from './notices';
import type { Recipe } from './recipe';
import type { ConversionRequest } from './request';
import type { ContentSample } from './samples';
import type { Metadata, Size } from './types';

/** What was measured for a plan, so that planning itself is pure. */
export interface Facts {
  capabilities: Capabilities;
  sample?: ContentSample;
}

export interface PlanRequest extends ConversionRequest {
  /** The rows that the output gets: the recipe's policy, less what the format or an edit leaves out. */
  tags: Metadata;
}

/** What Output settings shows of a plan. */
export interface PlanSummary {
  /** Nothing is re-encoded, so nothing will shrink. */
  isCopy: boolean;
  size?: Size;
  /** `size` is the most: only the search for a target shows whether the picture has to shrink. */
  mayShrink?: boolean;
  frameRate?: number;
  durationMs?: number;
  videoKbps?: number;
  audioKbps?: number;
  estimatedBytes: number;
}

/** What every kind of plan states. */
export interface PlanBase {
  request: PlanRequest;
  facts: Facts;
  summary: PlanSummary;
  notices: Notice[];
  /** The most that the run holds at once. A plan that doesn't say runs alone. */
  memoryBytes?: number;
}

/** Why a request has no plan. */
export interface Refusal {
  code: FailureCode;
  field: RequestField;
  message: string;
  /** A change of the recipe that would work. */
  fix?: Partial<Recipe>;
}

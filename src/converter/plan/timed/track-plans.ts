import type { AudioFormat, VideoFormat } from '../../model/formats';
import type { Facts, PlanRequest } from '../../model/plan';
import type { AudioPlan } from '../audio/audio-plan';
import type { BitrateBudget } from '../budget/budget';
import type { VideoPlan } from '../video/video-plan';
import type { Timeline } from './timeline';

/** What is done with each track. */
export interface TrackPlans {
  request: PlanRequest;
  facts: Facts;
  format: VideoFormat | AudioFormat;
  timeline: Timeline;
  video?: VideoPlan;
  /** With a target, and for audio output, there is one at most. */
  audio: AudioPlan[];
  /** Set when the size has a ceiling: a target, or what a preset promises. */
  budget?: BitrateBudget;
}

/** What a job reads of its source. */
export interface TrackUse extends Pick<TrackPlans, 'request' | 'timeline'> {
  video?: Pick<VideoPlan, 'track' | 'copy'>;
  audio: Pick<AudioPlan, 'track' | 'copy'>[];
}

import type { SourceMedia } from '../../model/source';
import type { AudioTrack, VideoTrack } from '../../model/track-facts';
import type { Timeline } from './timeline';

// Other containers lack the timestamps that a copy needs.
const COPYABLE_DEMUXERS = ['mov', 'matroska', 'mpegts', 'flv'];

/** Whether copied packets would play for the right part of the source, at the right times. */
export const timingAllowsVideoCopy = (track: VideoTrack, { tracks }: SourceMedia, timeline: Timeline): boolean =>
  COPYABLE_DEMUXERS.includes(tracks?.demuxer ?? '') &&
  !timeline.retimed &&
  !track.hasCuts &&
  // The frame on screen at the cut may last long past it.
  !(timeline.cutsEnd && track.variableRate);

export const timingAllowsAudioCopy = (track: AudioTrack, source: SourceMedia, timeline: Timeline): boolean =>
  !timeline.retimed && !track.hasCuts && !track.hasGaps && !mayChangeLayout(track, source);

/** Broadcasts switch between stereo and surround, which the header of a copy can't follow. */
export const mayChangeLayout = ({ codec }: AudioTrack, { tracks }: SourceMedia): boolean =>
  /^mpeg/.test(tracks?.demuxer ?? '') || /^e?ac3$/.test(codec);

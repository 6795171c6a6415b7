export const VIDEO_NOTICES = {
  lowBitrate: ({ underKbps, autoSize }: { underKbps: number; autoSize: boolean }) =>
    `This leaves under ${underKbps} kbps for the picture, so it will look poor. ` +
    (autoSize
      ? 'Auto uses a lower resolution to help; a larger target or a shorter clip would help more.'
      : 'Try a lower resolution or a larger target.'),
  frameRateLowered: ({ from, to }: { from: number; to: number }) =>
    `The frame rate goes from ${Math.round(from)} to ${Math.round(to)} fps, so that each frame looks better.`,
  projectionDropped: 'Players will show this 360° video as a flat picture.',
  videoShrunkForMemory: ({ shortSide }: { shortSide: number }) =>
    `The video is reduced to ${shortSide}p, the most that the available memory allows.`,
  targetMayNotFit: 'Only calm footage fits so small a target at this resolution, so the conversion may fail.',
  targetMoreThanNeeded: 'The result stays well under the target, because more bytes would not make it any better.',
};

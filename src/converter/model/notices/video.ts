export const VIDEO_NOTICES = {
  lowBitrate: ({ underKbps, autoSize }: { underKbps: number; autoSize: boolean }) =>
    `This leaves under ${underKbps} kbps for the picture, so it will look poor. ` +
    (autoSize
      ? 'Auto uses a lower resolution to help; a larger target or a shorter clip would help more.'
      : 'Try a lower resolution or a larger target.'),
};

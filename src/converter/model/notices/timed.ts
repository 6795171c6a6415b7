export const TIMED_NOTICES = {
  soundUnreadable: ({ isOnlySound }: { isOnlySound: boolean }) =>
    isOnlySound
      ? "This file's sound is of a kind that can't be read, so the result is silent."
      : "A sound track that can't be read, such as spatial audio, is left out. The ordinary sound is kept.",
  otherSoundDropped: 'Only the main sound track is kept. The Editor lets you choose another.',
  otherVideoDropped: 'Only the main video track is kept.',
  pictureSubtitlesDropped: "Subtitles that are stored as pictures can't be kept.",
  subtitlesDropped: 'Subtitles are left out, to leave the target size to picture and sound.',
  coverDropped: 'The cover art is left out, since it would take too much of the smaller file.',
  bitrateClamped: ({ wantedKbps, kbps }: { wantedKbps: number; kbps: number }) =>
    `This sound can't be written at ${wantedKbps} kbit/s, so it gets ${kbps}.`,
  channelsMixed: ({ from, to }: { from: number; to: number }) =>
    `The ${from} channels are mixed down to ${to === 1 ? 'mono' : 'stereo'}.`,
  sampleRateLowered: ({ hz }: { hz: number }) => `The sample rate is lowered to ${hz / 1000} kHz.`,
  levelLowered: ({ decibels }: { decibels: number }) =>
    `The recording passes full scale, so it is made ${decibels.toFixed(1)} dB quieter to keep it from clipping.`,
  channelInverted: 'The two channels would cancel each other, so one is inverted.',
  soundCannotFill: ({ kbps }: { kbps: number }) =>
    `This sound can't use more than ${kbps} kbit/s in this format, so the file stays under the target.`,
  partUnreadable: ({ lostMs }: { lostMs: number }) =>
    `About ${(Math.max(100, lostMs) / 1000).toFixed(1)} s of the original is damaged, and is missing from the result.`,
  gifIsSilent: 'A GIF has no sound.',
  gifRateLowered: ({ frameRate }: { frameRate: number }) =>
    `The GIF gets about ${Math.round(frameRate)} frames a second.`,
};

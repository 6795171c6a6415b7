import { formatBytes } from '../../utils/units';
import { APP_FAILURES } from './app-failure-words';

/** The file is not of a type that the app reads. */
export const UNSUPPORTED = {
  empty: 'This file is empty.',
  notMedia: "This file can't be read. It isn't a photo, video or audio file of a kind that this app knows.",
  foreignFormat: ({ name }: { name: string }) =>
    `${name} can't be read by this app. Choose a photo, video or audio file.`,
  unsupportedKind: ({ name }: { name: string }) => `${name} can't be read by this app.`,
  unsupportedHere: ({ name }: { name: string }) => `${name} can't be read on this device.`,
};

/** The file is broken, or past a limit. */
const SOURCE_FAULTS = {
  damaged: "This file is damaged, so it can't be converted.",
  cutOff: 'This file is incomplete: its end is missing. Try copying or downloading it again.',
  damagedCover: "This file's cover art is damaged. Remove the Cover art row to convert the sound.",
  tooManyPixels: "Pictures over 250 megapixels can't be converted.",
  fileOverMemory: 'This picture file is too large for the memory available.',
  blockTooLarge: ({ block }: { block: string }) =>
    `This picture's ${block} metadata is over 16 MB, which is more than this app can read.`,
  missingSource: 'The original file is no longer available. Please pick it again.',
};

/** Other settings would work. */
const SETTINGS_FAULTS = {
  /** Each kind of value words its own rule. */
  invalidValue: ({ rule }: { rule: string }) => rule,
  unknownField: ({ name }: { name: string }) => `“${name}” isn’t a setting that this app knows.`,
  unknownFormat: ({ id }: { id: string }) => `“${id}” isn’t a format that this app writes.`,
  wrongKind: ({ source, format }: { source: string; format: string }) => `${source} can’t be saved as ${format}.`,
  noSound: ({ format }: { format: string }) => `This file has no sound to save as ${format}.`,
  noSoundKept: 'There is no sound in the part that you kept.',
  formatUnavailable: ({ format }: { format: string }) => `This device can’t write ${format}. Choose another format.`,
  codecUnavailable: ({ format, codec }: { format: string; codec: string }) =>
    `${format} with ${codec} isn’t available. Choose another codec or format.`,
  cropOutside: 'The crop lies outside the picture.',
  trimTooShort: 'The trim must end at least 0.1 seconds after it starts.',
  targetUnsupported: ({ format }: { format: string }) => `${format} can’t be made to fit a target size.`,
  targetNotSmaller: 'The target must be smaller than the original file.',
  targetTooSmall: ({ smallestBytes, orElse }: { smallestBytes: number; orElse: string }) =>
    `That target is too small. The smallest size possible is about ${formatBytes(smallestBytes)}. Raise the target or ${orElse}.`,
  presetUnsupported: ({ format }: { format: string }) => `${format} keeps every detail, so it can’t be made smaller.`,
  sideTooLong: ({ format, maxSide }: { format: string; maxSide: number }) =>
    `${format} can't be over ${maxSide} pixels a side. Choose a lower resolution or another format.`,
  pictureOverMemory: ({ width }: { width?: number }) =>
    `This picture is too large for the memory available.${width ? ` Choose a width of ${width} pixels or less.` : ''}`,
  videoOverMemory: ({ shortSide }: { shortSide?: number }) =>
    `This video is too large for the memory available.${shortSide ? ` Choose ${shortSide}p or lower.` : ''}`,
  outOfMemory: 'This file is too large for the memory available. Try a lower resolution.',
  outputTooLarge: ({ limitBytes }: { limitBytes: number }) =>
    `The result would be over the ${formatBytes(limitBytes)} that can be written here. Trim it or choose lower settings.`,
  tagsTooLong: 'The metadata is too long for a JPEG. Shorten or remove the longest rows.',
  encoderRefused: "This device's encoder doesn't take these settings. Try another resolution, codec or format.",
};

/** The same job may work another time. */
export const MISHAPS = {
  noStorage: 'Not enough storage',
  interrupted: 'Interrupted — tap Retry',
  cancelled: 'Cancelled',
  sessionLost: 'The system took its video hardware away. Please try again with the app open.',
  wrongOutput: "The result didn't come out whole, so it wasn't kept. Please try again, or choose another format.",
  engineFailed: 'The conversion stopped with an error. Please try again, or choose other settings.',
  engineMissing: ({ program }: { program: string }) =>
    `${program} couldn't be started. Install FFmpeg and put it on the PATH.`,
  engineUnavailable: "The converter couldn't start on this device. Restart the app, or check for an update.",
  unexpected: 'Something went wrong. Please try again.',
};

export const FAILURE_WORDS = { ...UNSUPPORTED, ...SOURCE_FAULTS, ...SETTINGS_FAULTS, ...MISHAPS, ...APP_FAILURES };

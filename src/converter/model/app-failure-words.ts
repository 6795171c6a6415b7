/** What can go wrong around a conversion: bringing a file in, loading the engine and sending the result out. */
export const APP_FAILURES = {
  pickFailed: "This file couldn't be opened. If it's in the cloud, check your connection and try again.",
  tooManyFiles: ({ count, limit }: { count: number; limit: number }) =>
    `Up to ${limit} files can be converted at once. That was ${count}.`,
  noneReadable: ({ name, reason }: { name: string; reason: string }) =>
    `None of these files can be converted. ${name}: ${reason}`,
  wrongPick: ({ name }: { name: string }) => `That isn’t the original. Pick “${name}” to go on with your edits.`,
  shareUnreadable: "What was shared couldn't be opened. Save it to this device, then pick it from Photos or Files.",
  clipboardDenied: "The clipboard couldn't be read. Allow pasting and try again.",
  nothingToPaste: 'Nothing to paste',
  linkInvalid: 'Enter a link that starts with http:// or https://',
  linkTooLarge: "Files over 150 MB can't be imported from a link.",
  linkUnsupported: "This link doesn't point to a supported media file.",
  linkUnreachable: "The download didn't get through. Check the link, or save the file and open it from Files.",
  offline: "You're offline",
  pageNotIsolated: "This browser can't run the converter here. Open the app over HTTPS, outside private browsing.",
  engineNotLoaded: "The converter couldn't be loaded. Reload the page and try again.",
  browserLacksAv1: "This browser can't read this AV1 video. Try a recent Chrome, Edge or Firefox.",
  renameNotStored: "The new name couldn't be stored, so the file keeps its old one.",
  outputsGone: 'These files are no longer available.',
  zipTooLarge: "Files over 4 GB in all can't go into one ZIP. Open each to save it.",
  folderRefused: "The files couldn't all be saved in that folder. Choose another.",
  photosRefused: 'Photos didn’t accept this file. Share it to save it somewhere else.',
  photosRefusedSome: ({ names: [first, ...others], saved }: { names: string[]; saved: number }) =>
    `Photos took ${saved}, but not ${first}${others.length > 0 ? ` and ${others.length} more` : ''}. Save to a folder instead.`,
};

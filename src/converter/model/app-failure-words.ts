/** What can go wrong around a conversion: bringing a file in, loading the engine and sending the result out. */
export const APP_FAILURES = {
  pickFailed: "This file couldn't be opened. If it's in the cloud, check your connection and try again.",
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
  photosRefused: 'Photos didn’t accept this file. Share it to save it somewhere else.',
};

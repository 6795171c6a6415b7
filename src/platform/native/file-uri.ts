// FFmpeg takes plain paths and Expo takes URIs. Android's parser refuses characters that `encodeURI` leaves alone, and
// it finds no extension, so no media type, in a name with one of the marks that `encodeURIComponent` leaves.

const encodeName = (name: string): string =>
  encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

export const uriOf = (path: string): string => `file://${path.split('/').map(encodeName).join('/')}`;

export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/*/, '/')).replace(/\/$/, '');

// FFmpeg takes plain paths and Expo takes URIs. Android's parser refuses characters that `encodeURI` leaves alone.

export const uriOf = (path: string): string => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/*/, '/')).replace(/\/$/, '');

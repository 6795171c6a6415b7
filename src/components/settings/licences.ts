import { Platform } from 'react-native';

const ENGINE = Platform.select({
  web: { licence: 'GPL 2 or later', build: 'the ffmpeg.wasm build, with x264 and x265' },
  default: { licence: 'LGPL 3', build: 'used through FFmpegKit' },
});

export const LICENCES = [
  { name: 'This app', licence: 'MIT' },
  { name: 'FFmpeg', licence: ENGINE.licence },
  { name: 'Expo, React Native', licence: 'MIT' },
  { name: 'ExifReader', licence: 'MPL 2.0' },
  { name: 'Mediabunny', licence: 'MPL 2.0' },
  { name: 'MP4Box.js', licence: 'BSD 3-Clause' },
];

export const SOURCE_NOTE = `FFmpeg is ${ENGINE.build}. Its source is at ffmpeg.org. Every conversion runs on this device, with no account and no tracking.`;

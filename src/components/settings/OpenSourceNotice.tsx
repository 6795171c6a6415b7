import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Row } from '../Row';
import { Section } from '../Section';

const ENGINE = Platform.select({
  web: { licence: 'GPL 2 or later', detail: 'The ffmpeg.wasm build, with x264 and x265. Source: ffmpeg.org' },
  default: { licence: 'LGPL 3', detail: 'Through FFmpegKit. Source: ffmpeg.org' },
});

export function OpenSourceNotice(): ReactElement {
  return (
    <Section title="Open source" footer="Every conversion runs on this device. There is no account and no tracking.">
      <Row label="This app" value="MIT" />
      <Row label="FFmpeg" detail={ENGINE.detail} value={ENGINE.licence} />
      <Row label="Expo and React Native" value="MIT" />
      <Row label="ExifReader and Mediabunny" value="MPL 2.0" />
      <Row label="MP4Box.js" value="BSD 3-Clause" />
    </Section>
  );
}

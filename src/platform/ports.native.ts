import type { Ports } from '@/converter';

import { ffmpeg } from './native/ffmpeg';
import { files } from './native/files';

export const ports: Ports = { ffmpeg, files };

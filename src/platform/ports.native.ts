import type { Ports } from '@/converter/ports';

import { ffmpeg } from './native/ffmpeg';
import { files } from './native/files';

export const ports: Ports = { ffmpeg, files };

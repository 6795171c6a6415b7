import type { Ports } from '@/converter';

import { ffmpeg } from './web/ffmpeg';
import { files } from './web/files';

export const ports: Ports = { ffmpeg, files };

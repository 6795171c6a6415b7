import type { Ports } from '@/converter/ports';

import { ffmpeg } from './web/ffmpeg';
import { files } from './web/files';

export const ports: Ports = { ffmpeg, files };

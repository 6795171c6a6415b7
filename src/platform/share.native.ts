import { shareAsync } from 'expo-sharing';

import { uriOf } from './native/file-uri';
import type { ShareModule } from './types';

export const SHARE_LABEL: ShareModule['SHARE_LABEL'] = 'Share or save';

export const shareFile: ShareModule['shareFile'] = (path, mimeType) => shareAsync(uriOf(path), { mimeType });

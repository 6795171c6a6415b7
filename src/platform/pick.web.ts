import { getDocumentAsync } from 'expo-document-picker';

import { explainFailedPick, importCopy } from './import-copy';
import type { PickModule, PickOrigin } from './types';
import { writeFile } from './web/write';

// expo-image-picker refuses a file whose type the system doesn't know, which on Windows and Linux includes HEIC.
const ACCEPTED: Record<PickOrigin, string[]> = {
  photos: ['image/*', 'video/*', '.heic', '.heif', '.avif'],
  files: ['*/*'],
};

export const pickMedia: PickModule['pickMedia'] = async (origin) => {
  const { assets } = await getDocumentAsync({ type: ACCEPTED[origin], base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return undefined;
  const { file, name, uri } = asset;
  URL.revokeObjectURL(uri);
  return importCopy(name, (path) => writeFile(path, [file])).catch(explainFailedPick);
};

import { getDocumentAsync } from 'expo-document-picker';

import { ConversionError, messageFor } from '@/converter/errors';
import { newId } from '@/converter/ids';

import { importsDir } from './storage.web';
import type { PickedMedia, PickOrigin } from './types';
import { files } from './web/files';
import { writeFile } from './web/opfs';

// expo-image-picker refuses a file whose type the system doesn't know, which on Windows and Linux includes HEIC.
const ACCEPTED: Record<PickOrigin, string[]> = {
  photos: ['image/*', 'video/*', '.heic', '.heif', '.avif'],
  files: ['*/*'],
};

export async function pickMedia(origin: PickOrigin): Promise<PickedMedia | undefined> {
  const { assets } = await getDocumentAsync({ type: ACCEPTED[origin], base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return undefined;
  URL.revokeObjectURL(asset.uri);

  const path = `${importsDir}/${newId()}`;
  try {
    await writeFile(path, [asset.file]);
  } catch (cause) {
    await files.remove(path);
    throw new ConversionError(messageFor(cause), { cause });
  }
  return { path, name: asset.name };
}

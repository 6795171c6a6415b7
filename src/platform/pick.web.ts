import { getDocumentAsync } from 'expo-document-picker';

import type { PickModule, PickOrigin } from './types';
import { offerOf } from './web/offer';

// expo-image-picker refuses a file whose type the system doesn't know, which on Windows and Linux includes HEIC.
const ACCEPTED: Record<PickOrigin, string[]> = {
  photos: ['image/*', 'video/*', '.heic', '.heif', '.avif'],
  files: ['*/*'],
};

export const pickMedia: PickModule['pickMedia'] = async (origin, limit) => {
  const { assets } = await getDocumentAsync({ type: ACCEPTED[origin], multiple: limit > 1, base64: false });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return offerOf(assets?.flatMap(({ file }) => file ?? []) ?? []);
};

import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { ConversionError, type Format } from '@/converter';

import { uriOf } from './native/file-uri';

/** Undefined for what a photo library doesn't take: sound and WebM. */
export const photoSaverFor = ({ savesToPhotos }: Format): ((path: string) => Promise<void>) | undefined =>
  savesToPhotos ? saveToPhotos : undefined;

async function saveToPhotos(path: string): Promise<void> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) throw new ConversionError('To save here, allow this app to add to Photos in your device’s Settings.');
  try {
    await Asset.create(uriOf(path));
  } catch (cause) {
    throw new ConversionError('Photos didn’t accept this file. Share it to save it somewhere else.', { cause });
  }
}

import { getMediaLibraryPermissionsAsync, PermissionStatus } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { failure } from '@/converter';

import { uriOf } from './native/file-uri';
import type { PhotoSaver, PhotosModule } from './types';

const saveToPhotos: PhotoSaver = async (path) => {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) return 'denied';
  try {
    await Asset.create(uriOf(path));
    return 'saved';
  } catch (cause) {
    throw failure('photosRefused', { cause });
  }
};

export const photoSaverFor: PhotosModule['photoSaverFor'] = ({ savesToPhotos }) =>
  savesToPhotos ? saveToPhotos : undefined;

export const isPhotoAccessDenied: PhotosModule['isPhotoAccessDenied'] = async () =>
  (await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED;

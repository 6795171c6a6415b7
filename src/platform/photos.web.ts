import type { PhotosModule } from './types';

// A browser has no photo library.

export const photoSaverFor: PhotosModule['photoSaverFor'] = () => undefined;

export const isPhotoAccessDenied: PhotosModule['isPhotoAccessDenied'] = async () => false;

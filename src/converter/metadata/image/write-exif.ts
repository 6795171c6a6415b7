export * from './exif/write';

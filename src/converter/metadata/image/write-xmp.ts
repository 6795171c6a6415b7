export * from './xmp/write';

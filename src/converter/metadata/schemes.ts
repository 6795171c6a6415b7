export type SchemeName =
  'exif' | 'png' | 'mp4' | 'quicktime' | 'matroska' | 'itunes' | 'adts' | 'riff' | 'id3' | 'vorbis';

import type { MediaKind, OutputKind, VideoCodec } from './types';

/** The ways of storing metadata. */
export type SchemeName =
  'exif' | 'png' | 'itunes' | 'mp4' | 'quicktime' | 'matroska' | 'id3' | 'adts' | 'riff' | 'vorbis' | 'none';

export type AudioCodec = 'aac' | 'pcm' | 'mp3' | 'flac' | 'vorbis' | 'opus';

interface RowBase {
  id: string;
  label: string;
  extension: string;
  mimeType: string;
  /** A lossy format takes a quality or a bitrate. */
  lossy: boolean;
  supportsTargetSize: boolean;
  /** How it stores metadata, which decides the rows that it can hold. */
  tags: SchemeName;
  /** Whether a phone's photo library takes it. */
  savesToPhotos: boolean;
}

interface ImageRow extends RowBase {
  kind: 'image';
  keepsAlpha: boolean;
  /** Offered only where a trial encode of an HEVC still works. */
  hevcStill?: true;
}

interface TimedRow extends RowBase {
  muxer: string;
  muxerArgs?: readonly string[];
  audioCodec: AudioCodec;
  /** Bytes that the muxer adds once, and for each packet. A target size allows for them. */
  overhead: { header: number; packet: number };
}

interface VideoRow extends TimedRow {
  kind: 'video';
  /** In order of preference. */
  videoCodecs: readonly VideoCodec[];
  subtitleCodec: string;
  /** Can tell players to turn the picture, so a turned stream can be copied. */
  keepsRotation: boolean;
  /** Can say that the picture is a 360° view. */
  keepsProjection: boolean;
}

interface AudioRow extends TimedRow {
  kind: 'audio';
  keepsCover: boolean;
  keepsChapters: boolean;
}

/** Made from a video or a GIF, and listed with the video formats. It has no sound. */
interface GifRow extends RowBase {
  kind: 'gif';
}

const FITTED = { lossy: true, supportsTargetSize: true };
const LOSSLESS = { lossy: false, supportsTargetSize: false };
const IMAGE = { kind: 'image', tags: 'exif', savesToPhotos: true } as const;
const AUDIO = { kind: 'audio', savesToPhotos: false, keepsCover: false, keepsChapters: false } as const;
// The index goes at the front, and a source's timecode doesn't become a data track.
const INDEXED = { muxerArgs: ['-movflags', '+faststart', '-write_tmcd', '0'], audioCodec: 'aac' } as const;
// prettier-ignore
const QUICKTIME = {
  kind: 'video', ...FITTED, ...INDEXED, videoCodecs: ['h264', 'hevc'], overhead: { header: 2000, packet: 14 },
  subtitleCodec: 'mov_text', keepsRotation: true, savesToPhotos: true,
} as const;

// prettier-ignore
const ROWS = [
  { id: 'jpeg', label: 'JPEG', extension: 'jpg', mimeType: 'image/jpeg', ...IMAGE, ...FITTED, keepsAlpha: false },
  { id: 'png', label: 'PNG', extension: 'png', mimeType: 'image/png', ...IMAGE, ...LOSSLESS, keepsAlpha: true, tags: 'png' },
  { id: 'heic', label: 'HEIC', extension: 'heic', mimeType: 'image/heic', ...IMAGE, ...FITTED, keepsAlpha: false, hevcStill: true },
  { id: 'webp', label: 'WebP', extension: 'webp', mimeType: 'image/webp', ...IMAGE, ...FITTED, keepsAlpha: true },
  { id: 'tiff', label: 'TIFF', extension: 'tiff', mimeType: 'image/tiff', ...IMAGE, ...LOSSLESS, keepsAlpha: true },
  { id: 'mp4', label: 'MP4', extension: 'mp4', mimeType: 'video/mp4', ...QUICKTIME, muxer: 'mp4', tags: 'mp4', keepsProjection: true },
  { id: 'mov', label: 'MOV', extension: 'mov', mimeType: 'video/quicktime', ...QUICKTIME, muxer: 'mov', tags: 'quicktime', keepsProjection: false },
  { id: 'webm', label: 'WebM', extension: 'webm', mimeType: 'video/webm', kind: 'video', ...FITTED,
    muxer: 'webm', muxerArgs: ['-cues_to_front', '1'], videoCodecs: ['vp9'], audioCodec: 'opus', subtitleCodec: 'webvtt',
    overhead: { header: 1000, packet: 8 }, tags: 'matroska', keepsRotation: false, keepsProjection: true, savesToPhotos: false },
  { id: 'gif', label: 'GIF', extension: 'gif', mimeType: 'image/gif', kind: 'gif', ...FITTED, tags: 'none', savesToPhotos: true },
  { id: 'm4a', label: 'M4A', extension: 'm4a', mimeType: 'audio/mp4', ...AUDIO, ...FITTED, ...INDEXED,
    muxer: 'ipod', overhead: { header: 900, packet: 4 }, tags: 'itunes', keepsCover: true, keepsChapters: true },
  { id: 'aac', label: 'AAC', extension: 'aac', mimeType: 'audio/aac', ...AUDIO, ...FITTED,
    muxer: 'adts', audioCodec: 'aac', overhead: { header: 0, packet: 7 }, tags: 'adts' },
  { id: 'wav', label: 'WAV', extension: 'wav', mimeType: 'audio/wav', ...AUDIO, ...LOSSLESS,
    muxer: 'wav', muxerArgs: ['-rf64', 'auto'], audioCodec: 'pcm', overhead: { header: 120, packet: 0 }, tags: 'riff' },
  { id: 'mp3', label: 'MP3', extension: 'mp3', mimeType: 'audio/mpeg', ...AUDIO, ...FITTED,
    muxer: 'mp3', audioCodec: 'mp3', overhead: { header: 500, packet: 0 }, tags: 'id3', keepsCover: true, keepsChapters: true },
  { id: 'flac', label: 'FLAC', extension: 'flac', mimeType: 'audio/flac', ...AUDIO, ...LOSSLESS,
    muxer: 'flac', audioCodec: 'flac', overhead: { header: 8300, packet: 0 }, tags: 'vorbis', keepsCover: true },
  { id: 'ogg', label: 'Ogg Vorbis', extension: 'ogg', mimeType: 'audio/ogg', ...AUDIO, lossy: true, supportsTargetSize: false,
    muxer: 'ogg', audioCodec: 'vorbis', overhead: { header: 4000, packet: 2 }, tags: 'vorbis' },
  { id: 'opus', label: 'Opus', extension: 'opus', mimeType: 'audio/ogg', ...AUDIO, ...FITTED,
    muxer: 'opus', audioCodec: 'opus', overhead: { header: 200, packet: 2 }, tags: 'vorbis', keepsChapters: true },
] as const satisfies readonly (ImageRow | VideoRow | GifRow | AudioRow)[];

type IdOf<Kind extends MediaKind> = Extract<(typeof ROWS)[number], { kind: Kind }>['id'];

export type FormatId = IdOf<MediaKind>;
export type ImageFormatId = IdOf<'image'>;
export type ImageFormat = ImageRow & { id: ImageFormatId };
export type VideoFormat = VideoRow & { id: IdOf<'video'> };
export type AudioFormat = AudioRow & { id: IdOf<'audio'> };
export type GifFormat = GifRow & { id: IdOf<'gif'> };
export type Format = ImageFormat | VideoFormat | GifFormat | AudioFormat;

export const FORMATS: readonly Format[] = ROWS;

export const VIDEO_CODEC_LABELS: Record<VideoCodec, string> = { h264: 'H.264', hevc: 'HEVC', vp9: 'VP9' };

export const DEFAULT_FORMATS: Record<OutputKind, FormatId> = { image: 'jpeg', video: 'mp4', audio: 'm4a' };

export const findFormat = (id: string): Format | undefined => FORMATS.find((format) => format.id === id);

export const formatOf = (id: FormatId): Format => findFormat(id)!;

/** Also names formats that are read but not written. */
export const formatLabel = (id: string): string => findFormat(id)?.label ?? id.toUpperCase();

export const listedUnder = ({ kind }: Format): OutputKind => (kind === 'gif' ? 'video' : kind);

import type { AudioFormatId, FormatId, ImageFormatId, OutputKind, VideoCodec, VideoFormatId } from './types';

interface FormatBase {
  label: string;
  extension: string;
  mimeType: string;
  /** A lossy format takes a quality or a bitrate. */
  lossy: boolean;
  supportsTargetSize: boolean;
}

export type AudioCodec = 'aac' | 'pcm' | 'mp3' | 'flac' | 'vorbis' | 'opus';

export interface ImageFormat extends FormatBase {
  id: ImageFormatId;
  kind: 'image';
  keepsAlpha: boolean;
  /** Offered only where a trial encode of an HEVC still works. */
  hevcStill?: true;
}

export interface VideoFormat extends FormatBase {
  id: VideoFormatId;
  kind: 'video';
  muxer: string;
  /** In order of preference. */
  videoCodecs: VideoCodec[];
  audioCodec: AudioCodec;
}

export interface AudioFormat extends FormatBase {
  id: AudioFormatId;
  kind: 'audio';
  muxer: string;
  audioCodec: AudioCodec;
}

export type Format = ImageFormat | VideoFormat | AudioFormat;

const FITTED = { lossy: true, supportsTargetSize: true };
const LOSSLESS = { lossy: false, supportsTargetSize: false };

// prettier-ignore
export const FORMATS: Format[] = [
  { id: 'jpeg', kind: 'image', label: 'JPEG', extension: 'jpg', mimeType: 'image/jpeg', ...FITTED, keepsAlpha: false },
  { id: 'png', kind: 'image', label: 'PNG', extension: 'png', mimeType: 'image/png', ...LOSSLESS, keepsAlpha: true },
  { id: 'heic', kind: 'image', label: 'HEIC', extension: 'heic', mimeType: 'image/heic', ...FITTED, keepsAlpha: false, hevcStill: true },
  { id: 'webp', kind: 'image', label: 'WebP', extension: 'webp', mimeType: 'image/webp', ...FITTED, keepsAlpha: true },
  { id: 'tiff', kind: 'image', label: 'TIFF', extension: 'tiff', mimeType: 'image/tiff', ...LOSSLESS, keepsAlpha: true },
  { id: 'mp4', kind: 'video', label: 'MP4', extension: 'mp4', mimeType: 'video/mp4', ...FITTED, muxer: 'mp4', videoCodecs: ['h264', 'hevc'], audioCodec: 'aac' },
  { id: 'mov', kind: 'video', label: 'MOV', extension: 'mov', mimeType: 'video/quicktime', ...FITTED, muxer: 'mov', videoCodecs: ['h264', 'hevc'], audioCodec: 'aac' },
  { id: 'webm', kind: 'video', label: 'WebM', extension: 'webm', mimeType: 'video/webm', ...FITTED, muxer: 'webm', videoCodecs: ['vp9'], audioCodec: 'opus' },
  { id: 'm4a', kind: 'audio', label: 'M4A', extension: 'm4a', mimeType: 'audio/mp4', ...FITTED, muxer: 'ipod', audioCodec: 'aac' },
  { id: 'aac', kind: 'audio', label: 'AAC', extension: 'aac', mimeType: 'audio/aac', ...FITTED, muxer: 'adts', audioCodec: 'aac' },
  { id: 'wav', kind: 'audio', label: 'WAV', extension: 'wav', mimeType: 'audio/wav', ...LOSSLESS, muxer: 'wav', audioCodec: 'pcm' },
  { id: 'mp3', kind: 'audio', label: 'MP3', extension: 'mp3', mimeType: 'audio/mpeg', ...FITTED, muxer: 'mp3', audioCodec: 'mp3' },
  { id: 'flac', kind: 'audio', label: 'FLAC', extension: 'flac', mimeType: 'audio/flac', ...LOSSLESS, muxer: 'flac', audioCodec: 'flac' },
  { id: 'ogg', kind: 'audio', label: 'Ogg Vorbis', extension: 'ogg', mimeType: 'audio/ogg', lossy: true, supportsTargetSize: false, muxer: 'ogg', audioCodec: 'vorbis' },
  { id: 'opus', kind: 'audio', label: 'Opus', extension: 'opus', mimeType: 'audio/ogg', ...FITTED, muxer: 'opus', audioCodec: 'opus' },
];

export const VIDEO_CODEC_LABELS: Record<VideoCodec, string> = { h264: 'H.264', hevc: 'HEVC', vp9: 'VP9' };

export const DEFAULT_FORMATS: Record<OutputKind, FormatId> = { image: 'jpeg', video: 'mp4', audio: 'm4a' };

export const findFormat = (id: string): Format | undefined => FORMATS.find((format) => format.id === id);

export const formatOf = (id: FormatId): Format => findFormat(id)!;

/** Also names formats that are read but not written. */
export const formatLabel = (id: string): string => findFormat(id)?.label ?? id.toUpperCase();

import type { Workspace } from './workspace';

// No playlists, concat scripts or image sequences: those open other files.
const DEMUXERS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,dv,gif,ogg,wav,w64,aiff,caf,au,flac,mp3,aac,ac3,eac3,amr,wv,ape';

/** Opens a file as plain media and nothing else. */
export const guardedInput = (path: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', DEMUXERS],
  ...['-i', path],
];

export interface ProbedStream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  codec_tag_string?: string;
  start_time?: string;
  duration?: string;
  bit_rate?: string;
  nb_frames?: string;
  nb_read_packets?: string;
  nb_read_frames?: string;
  disposition?: { default?: number; attached_pic?: number; timed_thumbnails?: number };
  width?: number;
  height?: number;
  pix_fmt?: string;
  sample_aspect_ratio?: string;
  field_order?: string;
  r_frame_rate?: string;
  avg_frame_rate?: string;
  color_space?: string;
  color_range?: string;
  color_transfer?: string;
  color_primaries?: string;
  side_data_list?: { rotation?: number; displaymatrix?: string; projection?: string }[];
  tags?: Record<string, string>;
  sample_fmt?: string;
  sample_rate?: string;
  channels?: number;
  channel_layout?: string;
  bits_per_sample?: number;
  bits_per_raw_sample?: string;
}

export interface ProbedPacket {
  stream_index: number;
  pts_time?: string;
  dts_time?: string;
  duration_time?: string;
  size?: string;
  pos?: string;
}

export interface ProbedFormat {
  format_name: string;
  start_time?: string;
  duration?: string;
  size?: string;
  tags?: Record<string, string>;
}

export interface ProbeReport {
  format?: ProbedFormat;
  streams?: ProbedStream[];
  packets?: ProbedPacket[];
  frames?: { interlaced_frame?: number }[];
  chapters?: { start_time?: string; tags?: { title?: string } }[];
}

export const PACKET_TIMES = ['-show_entries', 'packet=stream_index,pts_time,dts_time,duration_time,size,pos'];

/** Gives an empty report where ffprobe fails. */
export async function ffprobe(path: string, args: string[], { ffmpeg }: Workspace): Promise<ProbeReport> {
  const report = await ffmpeg.probe(['-v', 'error', '-hide_banner', '-of', 'json', ...args, ...guardedInput(path)]);
  return (report ?? {}) as ProbeReport;
}

/** Reads "1.5", "30000/1001" or "63:44". Gives 0 for what is missing or not a number. */
export function numberOf(text: string | undefined): number {
  const [top, bottom = 1] = (text ?? '').split(/[/:]/).map(Number);
  return Number.isFinite(top / bottom) ? top / bottom : 0;
}

export const packetSeconds = (packet: ProbedPacket): number => numberOf(packet.pts_time ?? packet.dts_time);

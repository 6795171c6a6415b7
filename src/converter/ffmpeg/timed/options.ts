import { seconds, type Timeline } from '../../plan/timed/timeline';

/** Options for one output stream, such as "a:1". */
export const streamOptions = (stream: string, options: Record<string, string>): string[] =>
  Object.entries(options).flatMap(([name, value]) => [`-${name}:${stream}`, value]);

/** The filters make the exact cut, since they need the frame that is already on screen. */
export const seekOptions = ({ seekMs }: Timeline): string[] =>
  seekMs > 0 ? ['-noaccurate_seek', '-ss', seconds(seekMs)] : [];

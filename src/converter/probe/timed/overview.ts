import { textAt } from '../../containers/bytes';
import { ffprobe, PACKET_TIMES, type ProbeReport } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';

export const FIRST_PACKET_COUNT = 240;
const FIRST_PACKETS = `%+#${FIRST_PACKET_COUNT}`;
/**
 * The seek lands on the last keyframe, so that a long file's packets aren't all listed. The count is never reached:
 * without one, the browser's ffprobe lists nothing for a second interval.
 */
export const LAST_PACKETS = '999999%+#999999999';

/** How Matroska, MP3 and ADTS files start. Their length has to be measured. */
const UNSTATED_LENGTH = /^(\x1aE\xdf\xa3|ID3|\xff)/;

export interface Overview extends ProbeReport {
  /** The last packets follow the first. */
  reachesEnd: boolean;
}

/** A file's format, streams, chapters and first packets. The last come too where that saves a second launch. */
export async function readOverview(path: string, workspace: Workspace): Promise<Overview> {
  const show = ['-show_format', '-show_streams', '-show_chapters', ...PACKET_TIMES, '-read_intervals'];
  if (UNSTATED_LENGTH.test(textAt(await workspace.files.read(path, 0, 4), 0))) {
    const report = await ffprobe(path, [...show, `${FIRST_PACKETS},${LAST_PACKETS}`], workspace);
    // A seek that fails takes the whole report with it.
    if (report.format) return { ...report, reachesEnd: true };
  }
  return { ...(await ffprobe(path, [...show, FIRST_PACKETS], workspace)), reachesEnd: false };
}

import { areaOf } from '../../model/geometry';
import type { Picture } from '../budget/auto-picture';

const USUAL_KBPS_AT_1080P30 = 7000;

/** What x264 needs to keep ordinary footage as it is. Bitrate grows more slowly than the number of pixels or frames. */
export const usualKbps = ({ size, frameRate }: Picture): number =>
  USUAL_KBPS_AT_1080P30 * (areaOf(size) / (1920 * 1080)) ** 0.8 * (frameRate / 30) ** 0.6;

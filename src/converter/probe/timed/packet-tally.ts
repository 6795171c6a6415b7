import type { Steps } from '../../containers/mp4/track-times';
import type { Listed } from '../../engine/listing';

/** Codecs store a frame at most this far from its turn. */
const REORDER_PACKETS = 32;
/** Some containers round times to whole milliseconds. */
const ROUNDING_MS = 1.01;
/** An unfinished recording ends in broken packets, which are no damage. */
const TAIL_PACKETS = 8;

/** Sums up one stream's packets as they are listed, so that a long file takes no more memory than a short one. */
export class PacketTally {
  private readonly steps: Steps[] = [];
  /** In order of time. */
  private readonly waiting: number[] = [];
  private readonly totals = { endMs: 0, bytes: 0, longestKeyGapMs: 0 };
  private lastKeyMs = 0;
  private sinceFirstCorrupt = 0;

  get losesPackets(): boolean {
    return this.sinceFirstCorrupt > TAIL_PACKETS;
  }

  add({ ms, durationMs, bytes, isKey, isCorrupt }: Listed): void {
    const { totals, waiting } = this;
    totals.bytes += bytes;
    if (isCorrupt || this.sinceFirstCorrupt > 0) this.sinceFirstCorrupt++;
    if (ms < 0) return;
    totals.endMs = Math.max(totals.endMs, ms + durationMs);
    totals.longestKeyGapMs = Math.max(totals.longestKeyGapMs, ms - this.lastKeyMs);
    if (isKey) this.lastKeyMs = ms;

    let place = waiting.length;
    while (waiting[place - 1] > ms) place--;
    waiting.splice(place, 0, ms);
    if (waiting.length > REORDER_PACKETS) this.takeStep();
  }

  finish(): { steps: Steps[]; endMs: number; bytes: number; longestKeyGapMs: number } {
    while (this.waiting.length > 1) this.takeStep();
    return { ...this.totals, steps: this.steps };
  }

  private takeStep(): void {
    const ms = this.waiting[1] - this.waiting[0];
    this.waiting.shift();
    const run = this.steps.at(-1);
    if (run && Math.abs(run.ms - ms) <= ROUNDING_MS) run.ms += (ms - run.ms) / ++run.count;
    else this.steps.push({ count: 1, ms });
  }
}

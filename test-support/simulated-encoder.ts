import type { DeviceNotes } from '@/converter';
import type { RunOutcome } from '@/converter/engine/context';
import type { BitrateBudget } from '@/converter/plan/budget/budget';
import { fitBitrate, type Attempt } from '@/converter/fit/bitrate/fit-bitrate';
import type { Progress } from '@/converter/model/types';

/** The ways in which hardware encoders are reported to miss their bitrate. */
export interface Quirks {
  /** Bytes written ÷ bytes asked for. */
  bias?: number;
  /** A further factor for each pass. */
  noise?: number[];
  /** It writes at least this at the planned size, and less in proportion to the area. */
  floorKbps?: number;
  /** The content can't use more. */
  ceilingKbps?: number;
  /** From this pass on, it exits normally without writing a frame. */
  emptyFromPass?: number;
}

export interface Simulation {
  outcome?: RunOutcome;
  error?: unknown;
  attempts: (Attempt & { fullBytes: number; share: number })[];
  /** The files left in the workspace. */
  files: Map<string, { bytes: number; isWhole: boolean }>;
  progress: Progress[];
  /** The output's share of the target; NaN after a failure. */
  fill: number;
}

export function fakeNotes(): DeviceNotes {
  const values = new Map<string, string>();
  return { get: async (key) => values.get(key) ?? null, set: async (key, value) => void values.set(key, value) };
}

export async function simulate(budget: BitrateBudget, quirks: Quirks, notes = fakeNotes()): Promise<Simulation> {
  const { bias = 1, noise = [], floorKbps = 0, ceilingKbps = Infinity, emptyFromPass = Infinity } = quirks;
  const run: Simulation = { attempts: [], files: new Map(), progress: [], fill: NaN };

  async function encode(attempt: Attempt): Promise<void> {
    const pass = run.attempts.length;
    const isEmpty = pass >= emptyFromPass;
    const steady = Math.max(floorKbps * attempt.pictureScale ** 2, Math.min(ceilingKbps, attempt.kbps * bias));
    const kbps = isEmpty ? 0 : steady * (noise[pass] ?? 1);
    const fullBytes = Math.round(budget.fixedBytes + (kbps * budget.durationMs) / 8);
    const limit = Math.min(fullBytes, Number(attempt.limitArgs[1] ?? Infinity));
    let bytes = 0;
    for (let step = 1; step <= 20 && !attempt.giveUp.aborted; step++) {
      bytes = Math.round((limit * step) / 20);
      attempt.onStats({ timeMs: (budget.durationMs * bytes) / fullBytes, sizeBytes: bytes });
    }
    const share = bytes / fullBytes;
    run.attempts.push({ ...attempt, fullBytes, share });
    run.files.set(attempt.path, { bytes, isWhole: !isEmpty && share === 1 });
  }

  try {
    run.outcome = await fitBitrate(
      budget,
      { id: 'simulated', extension: 'mp4', encode, isWhole: async (path) => run.files.get(path)?.isWhole ?? false },
      {
        dir: '/scratch',
        notes,
        report: (progress) => run.progress.push(progress),
        files: {
          size: async (path) => run.files.get(path)?.bytes,
          remove: async (path) => void run.files.delete(path),
        },
      },
    );
    run.fill = (run.files.get(run.outcome.path)?.bytes ?? NaN) / budget.targetBytes;
  } catch (error) {
    run.error = error;
  }
  return run;
}

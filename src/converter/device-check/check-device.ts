import { withWorkspace } from '../engine/workspace';
import type { DeviceNotes, Ports } from '../model/ports';
import { CHECKS } from './checks';
import { createCheckContext, type CheckContext } from './context';
import { runCheck, type CheckResult } from './run-check';

/** By the label of the check. One that hasn't finished is absent. */
export type CheckResults = Partial<Record<string, CheckResult>>;

export interface CheckProgress {
  results: CheckResults;
  fraction: number;
}

/**
 * Puts the notes back afterwards, since generated clips say nothing about the user's files.
 * They are really written meanwhile, so that the mark of a trial that kills the app stays.
 */
async function withBorrowedNotes<T>(notes: DeviceNotes, work: (notes: DeviceNotes) => Promise<T>): Promise<T> {
  const before = new Map<string, string>();
  const set: DeviceNotes['set'] = async (key, value) => {
    if (!before.has(key)) before.set(key, (await notes.get(key)) ?? '');
    await notes.set(key, value);
  };
  try {
    return await work({ get: notes.get, set });
  } finally {
    for (const [key, value] of before) await notes.set(key, value);
  }
}

async function runChecks(context: CheckContext, onProgress: (progress: CheckProgress) => void): Promise<CheckResults> {
  let results: CheckResults = {};
  for (const [index, check] of CHECKS.entries()) {
    const report = (done: number): void => onProgress({ results, fraction: (index + done) / CHECKS.length });
    const result = await runCheck(check, context, report);
    if (context.signal.aborted) break;
    results = { ...results, [check.label]: result };
    report(1);
  }
  return results;
}

/** Sends generated files through the converter and judges the outputs. Aborting gives the results so far. */
export const checkDevice = (
  ports: Ports,
  deviceNotes: DeviceNotes,
  onProgress: (progress: CheckProgress) => void,
  signal: AbortSignal,
): Promise<CheckResults> =>
  withBorrowedNotes(deviceNotes, (notes) =>
    withWorkspace(ports, (workspace) => runChecks(createCheckContext(workspace, ports, notes), onProgress), signal),
  );

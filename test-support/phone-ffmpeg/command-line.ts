// Makes the system's FFmpeg differ from stock FFmpeg as the phones' build does.
import { statSync } from 'node:fs';

import { failedWith, runOnHardware } from './hardware';
import { replacing, valueOf, without } from './options';

const AVERROR_EOF = -541478725;
const GLOBAL_SWITCH = /^-(?:no)?(xerror|stats|copyts|start_at_zero|auto_conversion_filters)$/;
const GLOBAL_VALUE = /^-(max_error_rate|filter_complex_threads|dts_delta_threshold|abort_on|stats_period|vsync)$/;
const GPL_ENCODER = /^libx26[45]$/;
const GPL_FILTER =
  /(?:^|[,;\]])(blackframe|boxblur|colormatrix|cropdetect|delogo|eq|histeq|hqdn3d|interlace|kerndeint|mcdeint|mpdecimate|nnedi|perspective|pullup|repeatfields|smartblur|stereo3d|tinterlace)(?:$|[=,;[])/;

/** Every run gets the same pooled thread, which is the worst case. */
export const threadGlobals = new Map();

function keepGlobals(args) {
  args.forEach((arg, index) => {
    const [, name] = GLOBAL_SWITCH.exec(arg) ?? GLOBAL_VALUE.exec(arg) ?? [];
    if (name) threadGlobals.set(name, GLOBAL_VALUE.test(arg) ? [arg, args[index + 1]] : [arg]);
  });
}

/** No build here has kvazaar, so x265 plays it. */
function withKvazaar(args) {
  const [quantiser] = /qp=\d+/.exec(valueOf(args, '-kvazaar-params')) ?? [];
  const x265 = ['libx265', '-preset', 'ultrafast', '-x265-params', `log-level=none:keyint=1:info=0:${quantiser}`];
  return replacing(without(args, '-kvazaar-params'), 'libkvazaar', x265);
}

export async function runCommandLine(args, options) {
  const missing = args.find((arg) => GPL_ENCODER.test(arg) || GPL_FILTER.test(arg));
  if (missing) return failedWith(`Not in an LGPL build: ${missing}`);

  keepGlobals(args);
  const globals = [...threadGlobals.values()].flat();
  const reportsEveryPacket = globals.includes('-nostats') ? ['-stats_period', '0.000001'] : [];
  const result = await runOnHardware([...globals, ...reportsEveryPacket, ...withKvazaar(args)], options);

  const limit = valueOf(args, '-fs');
  const reachedLimit = result.exitCode === 0 && limit && statSync(args.at(-1)).size >= Number(limit);
  return reachedLimit ? { ...result, exitCode: AVERROR_EOF } : result;
}

// The library runs every command inside the app's process, where FFmpeg's command line leaves state behind.

/** A global option stays with the pooled thread that ran it, so each run first states FFmpeg's defaults. */
export const GLOBAL_DEFAULTS = [
  ...['-noxerror', '-stats', '-max_error_rate', String(2 / 3), '-filter_complex_threads', '0'],
  ...['-nocopyts', '-nostart_at_zero', '-dts_delta_threshold', '10', '-abort_on', '0', '-auto_conversion_filters'],
];

const LOG_LEVELS: Record<string, number> = { quiet: -8, fatal: 8, error: 16, warning: 24, info: 32 };
const SHARED_LOG_LEVEL = 'info';

const isLogLevel = (_arg: string, index: number, args: string[]): boolean =>
  ['-v', '-loglevel'].includes(args[index - 1]);

/** Commands that overlap have one log level, so none may change it. Each log is filtered afterwards instead. */
export const atSharedLogLevel = (args: string[]): string[] =>
  args.map((arg, index) => (isLogLevel(arg, index, args) ? SHARED_LOG_LEVEL : arg));

export const logLevelIn = (args: string[]): number => LOG_LEVELS[args.find(isLogLevel) ?? SHARED_LOG_LEVEL];

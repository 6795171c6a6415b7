/** The last value given for an option, which is the one that FFmpeg uses. */
export const valueOf = (args, option) => (args.includes(option) ? args[args.lastIndexOf(option) + 1] : undefined);

/** Leaves out options with their values. */
export const without = (args, ...options) =>
  args.filter((arg, index) => !options.includes(arg) && !options.includes(args[index - 1]));

export const replacing = (args, old, others) => args.flatMap((arg) => (arg === old ? others : arg));

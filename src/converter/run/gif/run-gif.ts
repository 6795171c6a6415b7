import { bareGif } from '../../containers/gif';
import type { RunContext, RunOutcome } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import { gifCommand, paletteCommand, type FrameSource } from '../../ffmpeg/gif/commands';
import { fitGif } from '../../fit/gif/fit-gif';
import { failure } from '../../model/failure';
import { isSameSize } from '../../model/geometry';
import { targetBytesOf } from '../../model/recipe';
import { gifTooSmall, type GifPlan } from '../../plan/gif/gif-plan';
import { gifShapeAt, type GifShape } from '../../plan/gif/gif-shape';
import { probeTimed } from '../../probe/timed/probe-timed';
import { predecodeIfNeeded } from '../predecode';
import { guardAgainstDamage } from '../timed/damage';

/** Of the progress bar. Each encode then takes its share of what is left. */
const SHARES = { palette: 0.15, encode: 0.7 };

async function copyGif(context: RunContext): Promise<RunOutcome> {
  const path = `${context.dir}/output.gif`;
  context.report({ stage: 'copying', fraction: 0 });
  await context.files.write(path, bareGif(await readWhole(context.input, context)));
  return { path, encodes: 0 };
}

async function verify(
  path: string,
  { size, frameRate }: GifShape,
  { timeline }: GifPlan,
  context: RunContext,
): Promise<void> {
  const written = (await probeTimed(path, context)).tracks?.video;
  const slackMs = 500 + 0.01 * timeline.durationMs + 2000 / frameRate;
  if (!written || !isSameSize(written, size) || Math.abs(written.endMs - timeline.durationMs) > slackMs)
    throw failure('wrongOutput');
}

async function encodeGif(plan: GifPlan, from: FrameSource, context: RunContext): Promise<RunOutcome> {
  const { dir, files, encode, report } = context;
  const palette = `${dir}/palette.raw`;
  await encode(paletteCommand(plan, from, palette, context));

  const { path, bytes, share, encodes } = await fitGif(plan, async (share, pass) => {
    const path = `${dir}/attempt-${pass}.gif`;
    const left = (1 - SHARES.palette) * (1 - SHARES.encode) ** pass;
    await encode([...gifCommand(plan, gifShapeAt(plan.range, share), from, palette, context), path], ({ timeMs }) => {
      const done = Math.min(1, timeMs / plan.timeline.durationMs);
      report({ stage: pass ? 'refitting' : 'converting', fraction: 1 - left + left * SHARES.encode * done });
    });
    return { share, path, bytes: (await files.size(path)) ?? 0 };
  });
  if (bytes > (targetBytesOf(plan.request.recipe) ?? Infinity)) throw gifTooSmall(bytes);
  await verify(path, gifShapeAt(plan.range, share), plan, context);
  return { path, encodes };
}

export async function runGif(plan: GifPlan, context: RunContext): Promise<RunOutcome> {
  if (plan.summary.isCopy) return copyGif(context);
  const { request, track, timeline } = plan;
  const { predecoded, rest } = await predecodeIfNeeded(track, context);
  const from = predecoded ? { path: predecoded, stream: '0:v:0' } : { path: context.input, stream: `0:${track.index}` };
  return guardAgainstDamage({ request, timeline, video: { track, copy: false }, audio: [] }, rest, (watched) =>
    encodeGif(plan, from, watched),
  );
}

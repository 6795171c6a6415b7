import { timedArgs } from '../../ffmpeg/timed/arguments';
import type { Capabilities } from '../../model/capabilities';
import { NO_EDITS, type EditSpec } from '../../model/edit';
import type { OutputSpec } from '../../model/job';
import type { VideoTrack } from '../../model/track-facts';
import { recipeIn } from '../output-spec';
import { planOrThrow, prepare } from '../prepare';

const PHONE: Capabilities = {
  videoEncoders: { h264: 'h264-mediacodec-cbr', hevc: 'hevc-videotoolbox', vp9: 'vp9' },
  limits: { memoryBytes: 1e9 },
};
const HLG = {
  codec: 'hevc',
  pixelFormat: 'yuv420p10le',
  colour: { matrix: 'bt2020nc', transfer: 'arib-std-b67', primaries: 'bt2020' },
};

interface Case {
  video?: Partial<VideoTrack>;
  edit?: Partial<EditSpec>;
  output?: Partial<OutputSpec>;
}

function planFor({ video, edit, output }: Case, capabilities = PHONE) {
  const span = { startMs: 0, endMs: 60_000 };
  const picture = { width: 1920, height: 1080, frameRate: 30, pixelFormat: 'yuv420p', colour: {} };
  const flags = { variableRate: false, interlaced: false, anamorphic: false, orientation: 1 };
  const stored = { width: video?.width ?? 1920, height: video?.height ?? 1080 };
  const tracks = {
    demuxer: 'mov',
    video: { index: 0, codec: 'h264', kbps: 10_000, ...span, ...picture, ...flags, stored, ...video },
    audio: [{ index: 1, codec: 'aac', kbps: 128, ...span, sampleRateHz: 44_100, channels: 2, precision: 16 }],
    unusable: {},
  };
  const file = { id: 'a', uri: '/in', name: 'in.mov', format: 'mov', sizeBytes: 80e6, hasAudio: true, metadata: {} };
  const source = { ...file, origin: 'files', kind: 'video', tracks };
  const recipe = recipeIn({ format: 'mp4', ...output });
  return planOrThrow(prepare(source, { ...NO_EDITS, ...edit }, recipe, { capabilities }));
}

const command = (given: Case, capabilities = PHONE, predecoded?: string) =>
  timedArgs(planFor(given, capabilities), { source: '/in', predecoded }, { capabilities }).then((args) =>
    args.join(' '),
  );

test.each<[Case, boolean, boolean]>([
  [{}, true, true],
  [{ edit: { trimEndMs: 5000 } }, true, true],
  [{ edit: { trimStartMs: 5000 } }, false, false],
  [{ edit: { volume: 2 } }, true, false],
  [{ edit: { rotation: 180 } }, false, true],
  [{ output: { quality: 70 } }, false, true],
  [{ output: { width: 4000, frameRate: 30 } }, true, true],
  [{ output: { format: 'webm' } }, false, false],
  [{ output: { targetSizeBytes: 10e6 } }, false, true],
  [{ output: { targetSizeBytes: 2e6 } }, false, false],
  [{ video: { interlaced: true } }, false, true],
  [{ video: { pixelFormat: 'yuv444p' } }, false, true],
  [{ video: HLG, output: { videoCodec: 'hevc' } }, true, true],
])('%j copies video: %s, audio: %s', (given, video, audio) => {
  const plan = planFor(given);
  expect([plan.video?.copy, plan.audio[0].copy]).toEqual([video, audio]);
});

test('an encode ends in an explicit BT.709 conversion even without resizing', async () => {
  expect(await command({ output: { quality: 50 } })).toMatch(
    /scale=\S*in_color_matrix=bt709\S*out_color_matrix=bt709:out_range=tv,format=nv12/,
  );
});

test('a target keeps a chosen resolution and lowers an automatic one', () => {
  const sizeFor = (output: Case['output']) => planFor({ output }).video!.size;
  expect(sizeFor({ targetSizeBytes: 3e6, height: 1080 }).height).toBe(1080);
  expect(sizeFor({ targetSizeBytes: 3e6 }).height).toBeLessThan(720);
});

test('the limits of the engine reach the decoder, the filters and the encoder', async () => {
  const limits = { memoryBytes: 900e6, threads: { decode: 2, encode: 4 } };
  const browser = { ...PHONE, videoEncoders: { h264: 'x264' }, limits };
  const args = await command({ video: { ...HLG, width: 3840, height: 2160 } }, browser);
  expect(args).toMatch(
    /-filter_threads 2 -filter_complex_threads 2 -threads 2 .*-i \/in .*-threads 4 .*-tune zerolatency/,
  );
  expect(() =>
    planFor({ video: { codec: 'hevc', width: 7680, height: 4320 }, output: { height: 4320 } }, browser),
  ).toThrow(/Choose \d+p or lower/);
  expect(() => planFor({}, { ...browser, limits: { ...limits, maxOutputBytes: 50e6 } })).toThrow('over the 50 MB');
});

test('a predecoded picture is joined with the sound of the original', async () => {
  expect(await command({ video: { codec: 'av1' } }, PHONE, '/decoded')).toMatch(
    /-i \/in .*-i \/decoded -filter_complex \[1:v:0\].*-map 0:1/,
  );
});

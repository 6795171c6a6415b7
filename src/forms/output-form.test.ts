import { controlsFor, formOf, formProblems, requestOf, type FormProblems, type OutputForm } from './output-form';
import { NO_EDITS } from './model/job';
import type { OutputSpec, SourceMedia } from './model/types';

const portrait: SourceMedia = {
  id: 'clip',
  origin: 'files',
  uri: '/imports/clip',
  name: 'clip.mov',
  kind: 'video',
  format: 'mov',
  sizeBytes: 30_000_000,
  width: 1080,
  height: 1920,
  durationMs: 20_000,
  frameRate: 30.02,
  hasAudio: true,
  metadata: {},
};
const landscape: SourceMedia = { ...portrait, width: 1920, height: 1080 };

const formWith = (change: Partial<OutputForm>): OutputForm => ({
  ...formOf({ source: portrait, edit: NO_EDITS, output: { format: 'mp4', metadata: {}, fileName: 'clip' } }),
  ...change,
});
const outputWith = (change: Partial<OutputForm>, source = portrait): OutputSpec =>
  requestOf(source, NO_EDITS, formWith(change)).output;
const problemsWith = (change: Partial<OutputForm>): FormProblems =>
  formProblems(portrait, formWith(change), controlsFor(portrait, NO_EDITS, formWith(change)));

it('offers only reductions', () => {
  expect(controlsFor(portrait, NO_EDITS, formWith({}))).toMatchObject({
    shortSides: [720, 480, 360],
    frameRates: [24, 15, 10],
    targetsMb: [2, 5, 10, 25],
  });
});

it('applies a preset to the short side', () => {
  expect(outputWith({ resolution: 720 }).width).toBe(720);
  expect(outputWith({ resolution: 720 }, landscape).height).toBe(720);
});

it('lets a target take over from quality, and leaves the picture to the planner', () => {
  const output = outputWith({ targetText: '1,5', quality: 40 });
  expect(output.targetSizeBytes).toBe(1_500_000);
  expect([output.quality, output.width, output.height, output.frameRate].filter(Boolean)).toEqual([]);
});

it('pins "Original" only where the planner could otherwise reduce it', () => {
  const original = { resolution: 'original', frameRate: 'original' } as const;
  expect(outputWith(original)).toEqual(outputWith({}));
  expect(outputWith({ ...original, targetText: '5' })).toMatchObject({ width: 1080, height: 1920, frameRate: 30.02 });
});

it('leaves out settings that the format ignores', () => {
  const change = { format: 'wav', targetText: 'x', quality: 40, audioBitrateKbps: 128, resolution: 720 } as const;
  expect(outputWith(change)).toEqual({ format: 'wav', metadata: {}, fileName: 'clip' });
  expect(problemsWith(change)).toEqual({});
});

it.each<[keyof FormProblems, Partial<OutputForm>]>([
  ['target', { targetText: 'ten' }],
  ['target', { targetText: '0' }],
  ['width', { resolution: 'custom', widthText: '' }],
  ['width', { resolution: 'custom', widthText: '1081' }],
  ['fileName', { fileName: 'a/b' }],
  ['metadata', { metadata: { location: 'somewhere' } }],
])('finds a problem with the %s in %j', (field, change) => {
  expect(problemsWith(change)[field]).toEqual(expect.any(String));
});

it.each<Partial<OutputForm>>([
  { resolution: 480, frameRate: 24 },
  { resolution: 'custom', widthText: '720' },
  { resolution: 'original', frameRate: 'original', targetText: '0.25' },
])('reopens %j as the same request', (change) => {
  for (const source of [portrait, landscape]) {
    const request = requestOf(source, NO_EDITS, formWith(change));
    expect(requestOf(source, NO_EDITS, formOf(request))).toEqual(request);
  }
});

import { NO_EDITS, recipeFor } from '@/converter';

import {
  controlsFor,
  fixLabel,
  formOf,
  limitsBelow,
  offeredRecipe,
  reachOf,
  refusalProblems,
  typingProblems,
  withChoices,
  withTargetText,
  withTargetUnit,
  withWidthText,
} from '.';

const sound = { index: 1, codec: 'aac', startMs: 0, endMs: 20_000, kbps: 160, sampleRateHz: 48_000, channels: 2 };
// prettier-ignore
const clip = {
  kind: 'video', format: 'mov', sizeBytes: 30e6, width: 1080, height: 1920, durationMs: 20_000, frameRate: 30.02,
  hasAudio: true, metadata: {}, tracks: { audio: [sound] },
};
const capabilities = { videoEncoders: { h264: 'x264', hevc: 'x265', vp9: 'vpx' } };
const blank = formOf(recipeFor('mp4'));

const controlsOf = ({ recipe }, sources = [clip], edit = NO_EDITS) =>
  controlsFor(
    sources.map((source) => ({ source, edit })),
    recipe,
    capabilities,
  );
const recipeOf = (form) => offeredRecipe(form.recipe, controlsOf(form));
const problemsOf = (form) => typingProblems(recipeOf(form), controlsOf(form));

test('only reductions are offered, of any file in a batch', () => {
  expect(controlsOf(blank)).toMatchObject({ shortSides: [720, 480, 360], frameRates: [24, 15, 10] });
  expect(controlsOf(blank, [clip, { ...clip, width: 2560, height: 1440, frameRate: 60 }])).toMatchObject({
    shortSides: [1080, 720, 480, 360],
    frameRates: [30, 24, 15, 10],
  });
});

test('a resolution that a crop has gone under reads as Original', () => {
  const form = withChoices(blank, { resolution: { kind: 'shortSide', pixels: 720 } });
  const controls = controlsOf(form, [clip], { ...NO_EDITS, crop: { x: 0, y: 0, w: 500, h: 500 } });
  expect(offeredRecipe(form.recipe, controls).resolution).toEqual({ kind: 'original' });
});

test('a GIF and a muted video have no sound to set', () => {
  const silent = { bitratesKbps: [], sampleRatesHz: [], frameRates: [24, 15, 10] };
  expect(controlsOf(withChoices(blank, { format: 'gif' }))).toMatchObject({ ...silent, codecs: [] });
  expect(controlsOf(blank, [clip], { ...NO_EDITS, mute: true })).toMatchObject(silent);
});

test('a bitrate that the channels can no longer carry is withdrawn', () => {
  const form = withChoices(blank, { format: 'm4a', audioBitrateKbps: 192 });
  expect(recipeOf(form).audioBitrateKbps).toBe(192);
  const narrow = withChoices(form, { sampleRateHz: 22_050 });
  const controls = controlsOf(narrow, [clip], { ...NO_EDITS, channels: 'mono' });
  expect(controls.bitratesKbps).not.toContain(192);
  expect(offeredRecipe(narrow.recipe, controls).audioBitrateKbps).toBeUndefined();
});

test('choices that a format ignores have no effect, and return with the format', () => {
  const form = withWidthText(
    withTargetText(withChoices(blank, { videoCodec: 'hevc', audioBitrateKbps: 128 }), 'x'),
    '',
  );
  const wav = withChoices(form, { format: 'wav' });
  expect([recipeOf(wav), problemsOf(wav)]).toEqual([recipeFor('wav'), {}]);
  expect(recipeOf(withChoices(form, { format: 'webm' })).videoCodec).toBe('vp9');
  expect(recipeOf(withChoices(wav, { format: 'mp4' }))).toEqual(form.recipe);
});

test('a target is read in the unit of the switch, which a typed unit moves', () => {
  const bytesOf = (form) => form.recipe.size.bytes;
  expect(bytesOf(withTargetText(blank, '1,5'))).toBe(1_500_000);
  expect(bytesOf(withTargetUnit(withTargetText(blank, '٢٤٠'), 'KB'))).toBe(240_000);
  const typed = withTargetText(blank, '250 kb');
  expect([typed.targetUnit, bytesOf(typed)]).toEqual(['KB', 250_000]);
  expect(withTargetUnit(typed, 'MB')).toMatchObject({ targetText: '250', recipe: { size: { bytes: 250e6 } } });
});

test.each([
  ['size', withTargetText, ['ten', '0', '']],
  ['resolution', withWidthText, ['', '1081', '7.5', '1e3']],
])('a mistyped %s is a problem', (field, type, texts) => {
  for (const text of texts) expect(Object.keys(problemsOf(type(blank, text)))).toEqual([field]);
  expect(problemsOf(type(blank, '۷۲۰'))).toEqual({});
});

test('a recipe reopens with its numbers in the fields', () => {
  const choices = { size: { kind: 'target', bytes: 250_000 }, resolution: { kind: 'within', width: 720 } };
  const recipe = recipeFor('mp4', { ...choices, videoCodec: 'h264', frameRate: 24 });
  expect(formOf(recipe)).toMatchObject({ targetText: '250', targetUnit: 'KB', widthText: '720' });
  expect(recipeOf(formOf(recipe))).toEqual(recipe);
});

test('a limit is offered where the output could be over it', () => {
  const offered = (bytes, isCopy, kind) => limitsBelow(reachOf(bytes, { isCopy }), kind);
  expect(offered(20e6, true, 'video').map(({ name }) => name)).toEqual(['Discord', 'WhatsApp']);
  expect(offered(647_024, false, 'image')).toContainEqual({ bytes: 1e6 });
});

test('a target over the source is lowered where the output could exceed it, and dropped where it could not', () => {
  const refusal = { code: 'targetNotSmaller', field: 'size', fix: { size: { kind: 'target', bytes: 647_000 } } };
  const recipe = recipeFor('jpeg', { size: { kind: 'target', bytes: 1e6 } });
  const offerFor = (estimatedBytes) => fixLabel(refusalProblems(refusal, recipe, { estimatedBytes }).size.fix);
  expect([950_000, 300_000].map(offerFor)).toEqual(['Use 647 KB', 'Use Same quality']);
});

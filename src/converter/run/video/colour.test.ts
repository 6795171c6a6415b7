import { converted, decoded, lavfi, make, save } from '../../../../test-support/timed';
import { expectColour, rgbOf } from '../../../../test-support/video';

test.each([
  ['BT.601', 'scale=out_color_matrix=bt601', ['-colorspace', 'smpte170m']],
  ['full range', 'scale=out_color_matrix=bt709:out_range=pc', ['-colorspace', 'bt709', '-color_range', 'pc']],
])('keeps the colours of %s, cropped or not', async (_, filter, tags) => {
  const picture = lavfi(`color=0xC83232:s=64x64:d=0.2,format=rgb24,${filter},format=yuv444p`);
  const source = make('colour.mkv', ...picture, ...tags);
  for (const crop of [undefined, { x: 3, y: 2, w: 40, h: 40 }]) {
    const { path, streams } = await converted(source, {}, { crop });
    expect(streams[0]).toMatchObject({ color_space: 'bt709', color_range: 'tv' });
    expectColour(rgbOf(path, 'crop=1:1'), [200, 50, 50]);
  }
});

/** Five frames, 16 rows high, whose columns have these 10-bit YUV values. */
function hdrClip(transfer, columns) {
  const planes = [0, 1, 2].flatMap((plane) => Array(16).fill(columns.map((yuv) => yuv[plane])));
  const raw = save('frame.yuv', Uint16Array.from(planes.flat()));
  const tags = `setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transfer}:range=tv`;
  const frames = ['-stream_loop', '4', '-pix_fmt', 'yuv444p10le', '-s', `${columns.length}x16`, '-i', raw];
  return make('hdr.mkv', ...frames, '-vf', `format=yuv420p10le,${tags}`, '-c:v', 'ffv1');
}

// Each patch is 10-bit BT.2020, and the RGB that zimg and FFmpeg's `tonemap` make of it in floating point.
// prettier-ignore
describe.each([
  ['arib-std-b67', [
    [[64, 512, 512], [0, 0, 0]],
    [[363, 435, 674], [191, 47, 48]],
    [[669, 599, 471], [106, 161, 237]],
    [[600, 470, 550], [203, 157, 138]],
    [[500, 440, 470], [107, 155, 99]],
    [[721, 512, 512], [217, 217, 217]],
    [[940, 512, 512], [255, 255, 255]],
  ]],
  ['smpte2084', [
    [[64, 512, 512], [0, 0, 0]],
    [[372, 468, 588], [191, 47, 48]],
    [[540, 560, 490], [102, 161, 238]],
    [[500, 490, 530], [203, 158, 132]],
    [[440, 465, 485], [74, 156, 74]],
    [[573, 512, 512], [217, 217, 217]],
    [[900, 512, 512], [255, 255, 255]],
  ]],
])('%s', (transfer, patches) => {
  const source = hdrClip(transfer, patches.flatMap(([yuv]) => Array(16).fill(yuv)));
  const expectPatches = (path, left = 0) =>
    patches.forEach(([, rgb], i) => expectColour(rgbOf(path, `crop=1:1:${16 * i + 8 - left}:8`), rgb, 8));

  test('is tone-mapped, with a notice', async () => {
    const { path, streams, codes } = await converted(source);
    expect(streams[0]).toMatchObject({ color_space: 'bt709', color_transfer: 'bt709', color_primaries: 'bt709', nb_frames: '5' });
    expect(codes).toEqual(['hdrToneMapped']);
    expectPatches(path);
  });

  test('has the same colours when cropped at an odd x', async () => {
    expectPatches((await converted(source, {}, { crop: { x: 3, y: 0, w: 200, h: 16 } })).path, 3);
  });

  test('keeps a sky free of bands', async () => {
    const sky = hdrClip(transfer, Array.from({ length: 512 }, (_, x) => [400 + (x >> 2), 550, 490]));
    const { path } = await converted(sky, { quality: 100 });
    const row = [...decoded(path, '-vf', 'extractplanes=y,scale=512:1:flags=area', '-frames:v', '1', '-f', 'rawvideo')];
    expect(Math.max(...row.slice(1).map((value, x) => Math.abs(value - row[x])))).toBeLessThanOrEqual(2);
    expect(new Set(row).size).toBeGreaterThan(0.8 * (row[511] - row[0]));
  });
});

describe('transparency', () => {
  const HALF_CLEAR = lavfi("color=s=64x64:d=0.2,format=rgba,geq=r='200*gte(X,32)':g=0:b=0:a='255*gte(X,32)'");

  test.each([
    ['vp8.webm', ['-c:v', 'libvpx', '-auto-alt-ref', '0', '-pix_fmt', 'yuva420p'], 'mp4'],
    ['vp9.webm', ['-pix_fmt', 'yuva420p'], 'webm'],
    ['prores.mov', ['-c:v', 'prores_ks', '-pix_fmt', 'yuva444p10le'], 'mp4'],
    ['clear.gif', ['-vf', 'split[a][b];[a]palettegen[p];[b][p]paletteuse'], 'mp4'],
  ])('of %s becomes white, with a notice', async (name, codec, format) => {
    const { path, codes } = await converted(make(name, ...HALF_CLEAR, ...codec), { format });
    expectColour(rgbOf(path, 'crop=1:1:8:8'), [255, 255, 255]);
    expectColour(rgbOf(path, 'crop=1:1:56:8'), [200, 0, 0]);
    expect(codes).toEqual(['transparencyFlattened']);
  });

  test('is not claimed of an opaque GIF', async () => {
    expect((await converted(make('opaque.gif', ...lavfi('testsrc2=s=64x64:d=0.2')))).codes).toEqual([]);
  });
});

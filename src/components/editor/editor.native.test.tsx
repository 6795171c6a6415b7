import '../../../test-support/phone-mocks';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { router } from 'expo-router';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import EditorRoute from '@/app/editor';
import OutputRoute from '@/app/output';
import { useDraft } from '@/stores/draft';

import { loadVideo, players } from '../../../test-support/phone-players';
import { after, button, press } from '../../../test-support/screen';
import { converter, importedRequest } from '../../../test-support/scripted-device';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const size = { width: 4000, height: 3000 };
const photo = { ...importedRequest().source, ...size };
const times = { startMs: 0, endMs: 30_000, kbps: 200 };
const sound = { ...times, index: 1, codec: 'aac', channels: 2, sampleRateHz: 48_000 };
const picture = {
  ...times,
  ...size,
  stored: size,
  index: 0,
  codec: 'prores',
  frameRate: 25,
  pixelFormat: 'yuv420p',
  colour: {},
};
const tracks = { demuxer: 'mov', clockStartMs: 0, audio: [sound], subtitles: [], chapters: [], unusable: {} };
const song = { ...photo, kind: 'audio', durationMs: 30_000, hasAudio: true, tracks };
const video = { ...song, kind: 'video', frameRate: 25, tracks: { ...tracks, video: picture } };

const edit = () => useDraft.getState().edit;
const encoding = (videoEncoders) => async () => ({ videoEncoders, limits: { memoryBytes: 4e9 } });

async function show(Route, source) {
  useDraft.getState().open(source);
  render(<Route />);
  await after();
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 344, height: 444 } } };
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await after(() => measured.forEach((view) => fireEvent(view, 'layout', event)));
}

const adjust = (name, actionName) =>
  after(() => fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } }));

beforeEach(() => {
  players.length = 0;
  converter.render = jest.fn(async () => {});
  converter.capabilities = encoding({ h264: 'h264_mediacodec' });
  getThumbnailAsync.mockReturnValue(new Promise(() => {}));
});

test("a screen reader trims by frames and by jumps, and the phone's player shows and plays that", async () => {
  await show(EditorRoute, video);
  const [player] = players;
  await after(() => loadVideo(player));
  expect(getThumbnailAsync).toHaveBeenCalled();

  await adjust('End', 'Jump back');
  await adjust('Start', 'increment');
  expect(edit()).toMatchObject({ trimStartMs: 40, trimEndMs: 27_000 });
  expect(screen.getByLabelText('End')).toHaveAccessibilityValue({ text: '0:27.0' });
  expect(player.currentTime).toBe(Platform.OS === 'android' ? 0.039 : 0.06);

  await press('Play');
  expect(player).toMatchObject({ playing: true, currentTime: 0.04 });
  player.currentTime = 27;
  await waitFor(() => expect(player.playing).toBe(false));
  expect(converter.render).not.toHaveBeenCalled();
});

test('Next finishes a time that is still being typed, or says why it cannot', async () => {
  await show(EditorRoute, song);
  fireEvent.changeText(screen.getByLabelText('End time'), '');
  await press('Next');
  expect(screen.getByText(/^Enter an end time/)).toBeOnTheScreen();
  expect(button('Next')).toBeDisabled();
  expect(router.push).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('End time'), '15');
  expect(edit().trimEndMs).toBeUndefined();
  await press('Next');
  expect(edit().trimEndMs).toBe(15_000);
  expect(router.push).toHaveBeenCalledWith('/output');
});

test('a picture that the phone cannot decode is played to its end from renders', async () => {
  converter.previews.frame = jest.fn(async (_source, _choice, dir) => `${dir}/frame.jpg`);
  await show(EditorRoute, video);
  await after(() => loadVideo(players[0], { isSupported: false }));
  expect(converter.previews.frame.mock.calls[0][1]).toEqual({ atMs: 20, size: { width: 1280, height: 960 } });

  await press('Play');
  for (let turn = 1; screen.queryByLabelText('Pause'); turn++) {
    await waitFor(() => expect(players[turn]).toBeDefined());
    await after(() => loadVideo(players[turn]));
    expect(players.filter(({ playing }) => playing)).toEqual([players[turn]]);
    await after(() => players[turn].emit('playToEnd'));
  }
  const parts = converter.render.mock.calls.map(([request]) => request.edit);
  expect([...parts.map(({ trimStartMs }) => trimStartMs), 30_000]).toEqual([
    0,
    ...parts.map(({ trimEndMs }) => trimEndMs),
  ]);
});

test('a sound that fails in the player is rendered, and a render that fails too is explained', async () => {
  const fail = (player) => after(() => player.emit('playbackStatusUpdate', { error: 'Cannot Open' }));
  await show(EditorRoute, song);
  await fail(players[0]);
  await press('Play');
  await waitFor(() => expect(players[1]).toMatchObject({ uri: expect.stringMatching(/\.wav$/), playing: true }));
  await fail(players[1]);
  expect(screen.getByText(/can’t play the preview/)).toBeOnTheScreen();
  expect(button('Next')).toBeEnabled();
});

test("a screen reader crops, and the rotation and crop are drawn from the converter's small copy", async () => {
  const context = { renderAsync: async () => ({ width: 1500, height: 2000 }), release: jest.fn() };
  Object.assign(context, { rotate: jest.fn(() => context), crop: jest.fn(() => context) });
  ImageManipulator.manipulate.mockReturnValue(context);

  await show(EditorRoute, photo);
  await press('Rotate, 0°');
  await waitFor(() => expect(context.rotate).toHaveBeenLastCalledWith(90));
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/\/app\/previews\//));

  await press('Crop');
  await adjust('Bottom right crop corner', 'decrement');
  await adjust('Crop box', 'Move right');
  expect(edit().crop).toEqual({ x: 120, y: 0, w: 2880, h: 3880 });
  await press('Crop');
  expect(context.crop.mock.calls).toEqual([[{ originX: 60, originY: 0, width: 1440, height: 1940 }]]);
  expect(converter.render).toHaveBeenCalledTimes(1);
});

test.each([
  [{ hevc: 'hevc_mediacodec', vp9: 'libvpx-vp9' }, 'MP4', 'HEVC'],
  [{ vp9: 'libvpx-vp9' }, 'WebM', 'VP9'],
])('with only %j, Output settings starts at %s and says that it uses %s', async (videoEncoders, format, codec) => {
  converter.capabilities = encoding(videoEncoders);
  await show(OutputRoute, video);
  expect(screen.getByRole('radio', { name: format })).toBeChecked();
  expect(screen.getByText(new RegExp(`encode H.264, so ${codec} is used`))).toBeOnTheScreen();
});

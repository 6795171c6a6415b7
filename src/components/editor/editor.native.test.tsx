import '../../../test-support/phone-mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';

import EditorRoute from '@/app/editor';
import OutputRoute from '@/app/output';
import { useDraft } from '@/stores/draft';

import { after, press } from '../../../test-support/screen';
import { converter, importedRequest, runs } from '../../../test-support/scripted-device';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const photo = { ...importedRequest().source, width: 4000, height: 3000 };
const video = { ...photo, kind: 'video', durationMs: 30_000, frameRate: 30 };

async function show(Route, source) {
  useDraft.getState().open(source);
  render(<Route />);
  await after();
}

function layOut(width, height) {
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } };
  return after(() => measured.forEach((view) => fireEvent(view, 'layout', event)));
}

const adjust = (name, actionName) =>
  after(() => fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } }));

test('a screen reader moves the trim handles, and a typed time sets one exactly', async () => {
  await show(EditorRoute, video);
  await layOut(300, 64);
  await adjust('Start', 'increment');
  await adjust('End', 'decrement');
  expect(useDraft.getState().edit).toMatchObject({ trimStartMs: 600, trimEndMs: 29_400 });
  expect(screen.getByLabelText('End')).toHaveAccessibilityValue({ text: '0:29.4' });

  fireEvent.changeText(screen.getByLabelText('End time'), '15');
  await adjust('Start', 'decrement');
  expect(useDraft.getState().edit).toMatchObject({ trimStartMs: undefined, trimEndMs: 15_000 });
});

test("the rotation and crop are drawn from the converter's small copy", async () => {
  const context = { renderAsync: async () => ({ width: 960, height: 1280 }), release: jest.fn() };
  Object.assign(context, { rotate: jest.fn(() => context), crop: jest.fn(() => context) });
  ImageManipulator.manipulate.mockReturnValue(context);

  await show(EditorRoute, photo);
  await press('Rotate, 0°');
  await after(() => runs[0].succeed());
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/\/app\/previews\//));
  expect(context.rotate).toHaveBeenLastCalledWith(90);

  await after(() => useDraft.getState().changeEdit({ crop: { x: 1500, y: 1000, w: 1500, h: 3000 } }));
  await press('Preview');
  expect(context.crop.mock.calls).toEqual([[{ originX: 480, originY: 320, width: 480, height: 960 }]]);
  expect(runs).toHaveLength(1);
});

test.each([
  [{ hevc: 'hevc_mediacodec', vp9: 'libvpx-vp9' }, 'MP4', 'HEVC'],
  [{ vp9: 'libvpx-vp9' }, 'WebM', 'VP9'],
])('with only %j, Output settings starts at %s and says that it uses %s', async (videoEncoders, format, codec) => {
  converter.capabilities = async () => ({ videoEncoders, hasZscale: true, limits: { memoryBytes: 1e9 } });
  await show(OutputRoute, video);
  expect(screen.getByRole('radio', { name: format })).toBeChecked();
  expect(screen.getByText(new RegExp(`can't encode H.264, so ${codec} is used`))).toBeOnTheScreen();
});

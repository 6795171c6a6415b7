import '../../../test-support/phone-mocks';

import { render, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import TabsLayout from '@/app/(tabs)/_layout';
import HistoryRoute from '@/app/(tabs)/history';
import HomeRoute from '@/app/(tabs)/index';
import SettingsRoute from '@/app/(tabs)/settings';
import DeviceCheckRoute from '@/app/device-check';
import EditorRoute from '@/app/editor';
import OutputRoute from '@/app/output';
import ProgressRoute from '@/app/progress';
import ResultRoute from '@/app/result';
import { startJob } from '@/jobs';
import { SHARE_LABEL } from '@/platform/share';
import { useDraft } from '@/stores/draft';

import { after, button } from '../../../test-support/screen';
import { converter, importedRequest, ports, runs, settle } from '../../../test-support/scripted-device';

// jest-expo's fake of this module lacks Android's palette.
jest.mock('../../../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule', () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));

// Each is more than any screen's own padding.
const INSETS = { top: 59, bottom: 48, left: 47, right: 44 };

function viewsAround(element) {
  const views = [];
  for (let each = element.parent; each; each = each.parent) if (typeof each.type === 'string') views.push(each);
  return views;
}

const paddingAround = (element, side) =>
  viewsAround(element).reduce((total, { props }) => total + (StyleSheet.flatten(props.style)?.[side] ?? 0), 0);

const scrollerOf = (element) => viewsAround(element).find(({ type }) => type === 'RCTScrollView');

function expectClearOfSides(element) {
  expect(paddingAround(element, 'paddingLeft')).toBe(INSETS.left);
  expect(paddingAround(element, 'paddingRight')).toBe(INSETS.right);
}

async function convertPhoto(end = (run) => run.succeed()) {
  const request = importedRequest();
  useDraft.getState().open(request.source);
  useLocalSearchParams.mockReturnValue({ id: startJob(request) });
  await settle();
  await end(runs[0]);
  await settle();
}

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  converter.capabilities = async () => ({ videoEncoders: {}, limits: ports.ffmpeg.limits });
});

test.each([
  ['Next', EditorRoute, undefined],
  ['Convert', OutputRoute, undefined],
  ['Cancel', ProgressRoute, () => {}],
  ['Retry', ProgressRoute, (run) => run.fail('noStorage')],
  [SHARE_LABEL, ResultRoute, undefined],
  ['Start check', DeviceCheckRoute, undefined],
])('%s stays in view, clear of the home bar and a notch at the side', async (name, Route, end) => {
  await convertPhoto(end);
  render(<Route />);
  await after();
  expect(scrollerOf(button(name))).toBeUndefined();
  expect(paddingAround(button(name), 'paddingBottom')).toBe(INSETS.bottom);
  expectClearOfSides(button(name));
});

test("each tab's title clears the status bar, and its content the tab bar", async () => {
  await convertPhoto();
  const { ExpoRoot } = jest.requireActual('expo-router');
  const routes = { _layout: TabsLayout, index: HomeRoute, history: HistoryRoute, settings: SettingsRoute };
  const context = (file) => ({ default: routes[file.slice('./'.length, -'.tsx'.length)] });
  context.keys = () => Object.keys(routes).map((name) => `./${name}.tsx`);
  render(<ExpoRoot context={context} location="/" />);
  await after();

  const anywhere = { includeHiddenElements: true };
  const titles = screen.getAllByRole('heading', {
    name: /^(Converter|History|Settings)$/,
    ...anywhere,
  });
  expect(titles).toHaveLength(3);
  for (const title of titles) {
    expect(paddingAround(title, 'paddingTop')).toBeGreaterThanOrEqual(INSETS.top);
    expectClearOfSides(title);
  }

  // iOS lets lists run under its tab bar and insets their ends. Android ends the whole screen above it.
  if (Platform.OS === 'ios') {
    const lastRows = screen.getAllByText('beach.jpg', anywhere);
    expect(lastRows.map((row) => scrollerOf(row).props.contentInsetAdjustmentBehavior)).toEqual([
      'automatic',
      'automatic',
    ]);
  } else {
    for (const title of titles) expect(viewsAround(title).some(({ props }) => props.edges?.bottom)).toBe(true);
  }
});

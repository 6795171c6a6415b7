import '../../../test-support/phone-mocks';

import { render, screen } from '@testing-library/react-native';
import { router, usePathname } from 'expo-router';
import { Alert } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { closeDrafts, startJob } from '@/jobs';
import { useBatchDraft } from '@/stores/batch-draft';
import { useDraft } from '@/stores/draft';

import { expoSharing, phoneBuild, shareIn } from '../../../test-support/phone-sharing';
import { answerAlert, moveApp } from '../../../test-support/phone-system';
import { after, button } from '../../../test-support/screen';
import { converter, disk, importedRequest, probeAsPhoto, runs } from '../../../test-support/scripted-device';
import { ImportSection } from './ImportSection';

async function openAt(path) {
  usePathname.mockReturnValue(path);
  render(<ImportSection />);
  await after();
}

async function shareWhileOpen(...files) {
  shareIn(...files);
  await after(() => moveApp('active'));
}

/** What the navigator does once it is asked for Home. */
async function arriveHome() {
  expect(router.navigate).toHaveBeenCalledWith('/');
  usePathname.mockReturnValue('/');
  screen.rerender(<ImportSection />);
  await after(closeDrafts);
}

beforeEach(() => {
  phoneBuild.hasExtension = true;
  converter.probe = probeAsPhoto;
});

test("a share's address opens Home on a cold start, and otherwise moves nothing", () => {
  const path = 'mediaconverter://expo-sharing';
  expect([true, false].map((initial) => redirectSystemPath({ path, initial }))).toEqual(['/', null]);
});

test('on a cold start, one shared file opens the Editor, once', async () => {
  shareIn({ name: 'Beach day.heic' });
  await openAt('/');
  await after(() => moveApp('active'));
  const { source } = useDraft.getState();
  expect(source).toMatchObject({ name: 'Beach day.heic', origin: 'share' });
  expect([router.push.mock.calls, [...disk.keys()]]).toEqual([[['/editor']], [source.uri]]);
});

test('several files open a batch while a job goes on, without a question', async () => {
  const request = importedRequest();
  useDraft.getState().open(request.source);
  startJob(request);
  await openAt('/progress');
  await shareWhileOpen({ name: 'a.heic' }, { name: 'b.heic', isUnreadable: true });
  await arriveHome();
  expect(useBatchDraft.getState()).toMatchObject({ sources: [{ name: 'a.heic' }], unreadable: [{ name: 'b.heic' }] });
  expect([router.push.mock.calls, Alert.alert.mock.calls, runs[0].signal.aborted]).toEqual([
    [['/batch-output']],
    [],
    false,
  ]);
});

test('an open draft gives way only when the user agrees', async () => {
  useDraft.getState().open(importedRequest('mine').source);
  await openAt('/editor');
  await shareWhileOpen({ name: 'a.heic' });
  await after(() => answerAlert('Keep editing'));
  expect([useDraft.getState().source.name, router.navigate.mock.calls, disk.size]).toEqual(['mine.heic', [], 1]);

  await shareWhileOpen({ name: 'b.heic' });
  await after(() => answerAlert('Open'));
  await arriveHome();
  expect(useDraft.getState().source.name).toBe('b.heic');
});

test.each([
  [{ name: 'a.heic', isUnreadable: true }, /What was shared couldn't be opened/],
  [{ name: 'a.heic', isForbidden: true }, /What was shared couldn't be opened/],
  [{ name: 'page', shareType: 'url' }, /What was shared couldn't be opened/],
  [{ name: 'notes.txt' }, /isn't a photo, video or audio file/],
])('the share %j is explained, and leaves nothing stored', async (file, message) => {
  await openAt('/');
  await shareWhileOpen(file);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect([disk.size, expoSharing.getSharedPayloads(), router.push.mock.calls]).toEqual([0, [], []]);
});

test('a build without the iOS extension opens Home as usual', async () => {
  phoneBuild.hasExtension = false;
  await openAt('/');
  expect([button('Photos').props.accessibilityState.disabled, screen.queryByText(/couldn't/)]).toEqual([false, null]);
});

// The native halves of expo-sharing and react-native-share, following their Kotlin, Java, Swift and Objective-C.
import { Platform } from 'react-native';

import { disk } from './scripted-device';

const STORE = Platform.OS === 'ios' ? '/group/expo-sharing' : '/cache/expo-sharing';

let waiting = [];
let copies = 0;

export const phoneBuild = { hasExtension: true };

function copyIn(file) {
  const path = `${STORE}/${++copies}/${file.name}`;
  if (!file.isUnreadable) disk.set(path, 1_000_000);
  // Java's File.toURI() writes one slash.
  return `file:${Platform.OS === 'ios' ? '//' : ''}${encodeURI(path)}`;
}

/** Another app shares files. iOS's extension copies them at once; Android hands over addresses. */
export function shareIn(...files) {
  waiting = files.map((file) => ({
    ...file,
    value: Platform.OS === 'ios' ? copyIn(file) : `content://media/${++copies}`,
  }));
}

function payloads() {
  if (Platform.OS === 'ios' && !phoneBuild.hasExtension) throw new Error('FailedToResolveAppGroupIdException');
  return waiting;
}

export const expoSharing = {
  shareAsync: jest.fn(async () => {}),
  getSharedPayloads: () => payloads().map(({ value, shareType = 'image' }) => ({ value, shareType })),
  getResolvedSharedPayloadsAsync: jest.fn(async () =>
    payloads().map((file) => {
      if (file.isForbidden) throw new Error('SecurityException: Permission Denial');
      return { originalName: file.name, contentUri: Platform.OS === 'ios' ? file.value : copyIn(file) };
    }),
  ),
  clearSharedPayloads() {
    payloads().length = 0;
    [...disk.keys()].filter((path) => path.startsWith(STORE)).forEach((path) => disk.delete(path));
  },
};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async (url) =>
    Platform.OS === 'ios' ? Promise.reject(new Error('NOT IMPLEMENTED')) : url.startsWith('data:'),
  open: jest.fn(async () => ({ success: true, message: 'OK' })),
};

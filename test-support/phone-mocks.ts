// Import this first in a test of the stores or screens. It replaces the converter and the app's folders with the
// scripted device, and each library that needs a phone with a fake. The app's own `.native` modules stay real.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { cancelJobs, closeDrafts, useJobs } from '@/jobs';

import { resetSystem } from './phone-system';
import { disk, runs, settle } from './scripted-device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/platform/converter', () => jest.requireActual('./scripted-device'));
jest.mock('@/platform/ports', () => jest.requireActual('./scripted-device'));
jest.mock('@/platform/storage', () => jest.requireActual('./scripted-device').storage);
jest.mock('@/platform/pick', () => ({ pickMedia: jest.fn(async () => ({ files: [] })) }));
jest.mock('@/platform/haptics');

// These libraries' own JavaScript runs, over a fake of their native modules.
jest.mock('react-native-background-actions/src/RNBackgroundActionsModule', () => ({
  RNBackgroundActions: jest.requireActual('./phone-system').backgroundService,
  nativeEventEmitter: jest.requireActual('react-native').DeviceEventEmitter,
}));
jest.mock(
  'react-native-share/lib/commonjs/codegenSpec/NativeRNShare',
  () => jest.requireActual('./phone-sharing').nativeShare,
);
jest.mock('expo-audio', () => jest.requireActual('./phone-players').expoAudio);
jest.mock('expo-clipboard', () => ({
  hasImageAsync: jest.fn(async () => false),
  getImageAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => jest.requireActual('./phone-sharing').expoSharing);
jest.mock('expo-video', () => jest.requireActual('./phone-players').expoVideo);
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('expo-router', () => ({
  Redirect: jest.fn(() => null),
  Stack: { Screen: () => null },
  router: Object.fromEntries(
    ['push', 'replace', 'navigate', 'back', 'dismissTo', 'dismissAll', 'canDismiss'].map((name) => [name, jest.fn()]),
  ),
  useNavigation: () => ({ getState: () => ({ routes: [] }) }),
  usePathname: jest.fn(() => '/'),
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
  useIsFocused: () => true,
  useLocalSearchParams: jest.fn(),
}));

beforeEach(async () => {
  cancelJobs(useJobs.getState().jobs.map(({ id }) => id));
  await settle();
  useJobs.setState(useJobs.getInitialState());
  closeDrafts();
  await AsyncStorage.clear();
  disk.clear();
  runs.length = 0;
  resetSystem();
  jest.clearAllMocks();
});

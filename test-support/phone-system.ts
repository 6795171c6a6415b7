import { Alert, AppRegistry, AppState, DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';

import { settle } from './scripted-device';

const listeners = new Set<{ type: string; listener: (state?: string) => void }>();

const emit = (event, state?) => [...listeners].forEach(({ type, listener }) => type === event && listener(state));

export const appStateListenerCount = () => listeners.size;

/** Moves the app to the front or the back. */
export function moveApp(state) {
  AppState.currentState = state;
  emit('change', state);
  return settle();
}

/** Android gives the window its focus some time after the app turns active. */
export const focusWindow = () => emit('focus');

/** The native half of react-native-background-actions, following its Java and Objective-C. */
export const backgroundService = {
  isUp: false,
  start: jest.fn(async ({ taskName }) => {
    if (Platform.OS === 'ios') {
      backgroundService.isUp = true;
      return;
    }
    if (AppState.currentState === 'background') throw new Error('ForegroundServiceStartNotAllowedException');
    setTimeout(() => {
      backgroundService.isUp = true;
      AppRegistry.startHeadlessTask(1, taskName, {});
    });
  }),
  stop: jest.fn(async () => {
    backgroundService.isUp = false;
  }),
  updateNotification: jest.fn(async () => {}),
};

/** What iOS does when the app's time in the background is up. */
export function expireBackgroundTime() {
  backgroundService.isUp = false;
  DeviceEventEmitter.emit('expiration');
  return settle();
}

/** Taps a button of the system's latest alert. */
export const answerAlert = (label) => Alert.alert.mock.lastCall[2].find(({ text }) => text === label).onPress();

export function resetSystem() {
  jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    const entry = { type, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  });
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  if (Platform.OS === 'android') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  }
}

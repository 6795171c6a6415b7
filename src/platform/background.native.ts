import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';

import type { BackgroundModule } from './types';

/** plugins/with-background-service.js declares the same service type and supplies the icon. */
const OPTIONS: BackgroundTaskOptions = {
  taskName: 'conversion',
  taskTitle: 'Converting',
  taskDesc: 'Your file is being converted on this device.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  progressBar: { max: 100, value: 0 },
  foregroundServiceType: ['dataSync'],
};
const ANDROID_13 = 33;

let isWanted = false;
/** Android crashes an app that stops its service before it is up, and keeps for ever a notification sent without one. */
let isUp = false;

const warn = (error: unknown): void => console.warn('Converting in the background is not available', error);

function stop(): void {
  isUp = false;
  BackgroundService.stop().catch(warn);
}

/** `stop` ends the task. If the task ended itself, the library would stop later, and might stop the next one. */
function task(): Promise<void> {
  isUp = true;
  if (!isWanted) stop();
  return new Promise(() => undefined);
}

async function start(): Promise<void> {
  await BackgroundService.start(task, OPTIONS);
  // Refusing only hides the notification.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

export const background: BackgroundModule['background'] = {
  hold(onExpired) {
    if (isWanted) return;
    isWanted = true;
    BackgroundService.once('expiration', onExpired);
    start().catch(warn);
  },

  showProgress(percent) {
    if (isUp) BackgroundService.updateNotification({ progressBar: { max: 100, value: percent } }).catch(warn);
  },

  release() {
    isWanted = false;
    BackgroundService.removeAllListeners('expiration');
    if (isUp) stop();
  },
};

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function signalOutcome(outcome: 'success' | 'error'): void {
  if (Platform.OS === 'web') return;
  const type = outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  notificationAsync(type).catch((error: unknown) => console.warn('No haptic feedback', error));
}

import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const warn = (error: unknown): void => console.warn('No haptic feedback', error);

export function signalTap(): void {
  if (Platform.OS === 'ios') selectionAsync().catch(warn);
  // There `selectionAsync` drives the motor itself, where this asks for the system's own touch feedback.
  if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(warn);
}

export function signalOutcome(outcome: 'success' | 'error'): void {
  if (Platform.OS === 'web') return;
  const type = outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  notificationAsync(type).catch(warn);
}

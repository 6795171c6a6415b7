import Constants from 'expo-constants';
import { Platform } from 'react-native';

function describeSystem(): string {
  if (Platform.OS === 'ios') return `${Platform.constants.systemName} ${Platform.constants.osVersion}`;
  if (Platform.OS !== 'android') return navigator.userAgent;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

/** Leaves out the device's own name, which is often its owner's. */
export const describeDevice = (): string =>
  `${Constants.expoConfig?.name} ${Constants.expoConfig?.version} on ${describeSystem()}`;

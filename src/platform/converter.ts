import AsyncStorage from '@react-native-async-storage/async-storage';

import { createConverter, type Converter, type DeviceNotes } from '@/converter';
import { ports } from '@/platform/ports';

export const deviceNotes: DeviceNotes = {
  get: (key) => AsyncStorage.getItem(`device:${key}`),
  set: (key, value) => AsyncStorage.setItem(`device:${key}`, value),
};

export const converter: Converter = createConverter(ports, deviceNotes);

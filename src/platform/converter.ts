import AsyncStorage from '@react-native-async-storage/async-storage';

import { createConverter, type Converter } from '@/converter';
import { ports } from '@/platform/ports';

export const converter: Converter = createConverter(ports, {
  get: (key) => AsyncStorage.getItem(`device:${key}`),
  set: (key, value) => AsyncStorage.setItem(`device:${key}`, value),
});

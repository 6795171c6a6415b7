import AsyncStorage from '@react-native-async-storage/async-storage';

import { findFormat, listedUnder, type FormatId, type OutputKind } from '@/converter';
import { useSettings, type Settings } from '@/stores/settings';

const KEY = 'settings';
const VERSION = 1;
const DEFAULTS = useSettings.getInitialState();

function decode(text: string): Settings {
  const { version, settings } = JSON.parse(text) as { version: unknown; settings: Settings };
  if (version !== VERSION || typeof settings.keepHistory !== 'boolean') throw new Error('Unknown settings record');
  const formatFor = (kind: OutputKind): FormatId => {
    const format = findFormat(settings.defaultFormats[kind]);
    return format && listedUnder(format) === kind ? format.id : DEFAULTS.defaultFormats[kind];
  };
  return {
    keepHistory: settings.keepHistory,
    removeMetadataDefault: settings.removeMetadataDefault === true,
    defaultFormats: { image: formatFor('image'), video: formatFor('video'), audio: formatFor('audio') },
  };
}

export async function loadSettings(): Promise<void> {
  try {
    const text = await AsyncStorage.getItem(KEY);
    useSettings.setState(text === null ? DEFAULTS : decode(text));
  } catch (error) {
    console.warn('Settings could not be read', error);
    // The default would delete files that the user may have asked to keep.
    useSettings.setState({ ...DEFAULTS, keepHistory: true });
  }
}

/** Rejects, and takes the change back, when it can't be stored. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  const before = useSettings.getState();
  useSettings.setState(change);
  try {
    await AsyncStorage.setItem(KEY, JSON.stringify({ version: VERSION, settings: useSettings.getState() }));
  } catch (error) {
    useSettings.setState(before);
    throw error;
  }
}

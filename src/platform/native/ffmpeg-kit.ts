import { NativeModules } from 'react-native';

import { failure } from '@/converter';

export type Kit = typeof import('ffmpeg-kit-react-native');

/** The library's maximum. It keeps 10 by default, and never reports the end of a session that it has dropped. */
const SESSION_HISTORY_SIZE = 999;

let loading: Promise<Kit> | undefined;
let users = 0;

async function load(): Promise<Kit> {
  try {
    // Without its native module the package throws on import, and Metro makes that fatal even inside `try`.
    if (!NativeModules.FFmpegKitReactNativeModule) throw new Error('The FFmpegKit native module is missing');
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const kit: Kit = require('ffmpeg-kit-react-native');
    await kit.FFmpegKitConfig.init();
    await kit.FFmpegKitConfig.setSessionHistorySize(SESSION_HISTORY_SIZE);
    // Sessions still keep their logs; this only stops each line from crossing to JS and the console.
    await kit.FFmpegKitConfig.disableLogs();
    return kit;
  } catch (cause) {
    throw failure('engineUnavailable', { cause });
  }
}

/** Lends the library, loaded on first use. The logs of finished sessions are freed once nobody needs them. */
export async function withKit<T>(work: (kit: Kit) => Promise<T>): Promise<T> {
  loading ??= load();
  const kit = await loading;
  users += 1;
  try {
    return await work(kit);
  } finally {
    users -= 1;
    if (users === 0) await kit.FFmpegKitConfig.clearSessions();
  }
}

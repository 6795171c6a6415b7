import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import { explainAs } from './explain';
import { pathOf } from './native/file-uri';
import { ports } from './ports';
import type { SharedInModule } from './types';

/** Tells one share from the next. Empty when none waits. */
function waitingShare(): string {
  try {
    return getSharedPayloads()
      .map(({ value }) => value)
      .join('\n');
  } catch {
    // An iOS build without the share extension has no app group, and throws. Android throws only over a share.
    return Platform.OS === 'ios' ? '' : 'unreadable';
  }
}

/** Android gives a URI even where its copy failed, and shared text has none. */
async function takeCopy(uri: string | null, path: string): Promise<void> {
  if (!uri?.startsWith('file:')) throw new Error('What was shared is not a file');
  await ports.files.move(pathOf(uri), path);
}

export const sharedIn: SharedInModule['sharedIn'] = {
  origin: 'share',

  isWaiting: () => waitingShare() !== '',

  // A share opens the app by a link. Beside another app on a tablet, it is active already.
  watch({ onArrival }) {
    const subscriptions = [Linking.addEventListener('url', onArrival), AppState.addEventListener('change', onArrival)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async take() {
    const taken = waitingShare();
    // Clearing deletes the library's copies, also those of a share that came meanwhile.
    const close = (): void => void (waitingShare() === taken && clearSharedPayloads());
    try {
      // Resolving a web address would fetch it, and nothing but a Link import may use the network.
      if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) throw new Error('A link was shared');
      const files = (await getResolvedSharedPayloadsAsync()).map(({ contentUri, originalName }) => ({
        name: originalName ?? 'Shared file',
        saveAs: (path: string) => takeCopy(contentUri, path).catch(explainAs('shareUnreadable')),
      }));
      return { files, close };
    } catch (cause) {
      close();
      return explainAs('shareUnreadable')(cause);
    }
  },

  decline: clearSharedPayloads,
};

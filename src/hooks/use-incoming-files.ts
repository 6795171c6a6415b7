import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Alert } from 'react-native';

import { sharedIn } from '@/platform/shared-in';
import { useBatchDraft } from '@/stores/batch-draft';
import { useDraft } from '@/stores/draft';

const DRAFT_PATHS = ['/editor', '/output', '/batch-output'];

function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Only phones get files over a draft, so the system's alert serves. */
const askToLeaveDraft = (): Promise<boolean> =>
  new Promise((resolve) =>
    Alert.alert('Open what was shared?', 'The edits and settings that you have open will be lost.', [
      { text: 'Keep editing', style: 'cancel', onPress: () => resolve(false) },
      { text: 'Open', style: 'destructive', onPress: () => resolve(true) },
    ]),
  );

/**
 * For Home, which stays mounted under every screen. When files are shared or dropped, it brings Home to the front and
 * calls `onReady` to import them. True while files are being dragged over it.
 */
export function useIncomingFiles(isBusy: boolean, onReady: () => void): boolean {
  const path = usePathname();
  const hasFile = useDraft(({ source }) => source !== undefined);
  const hasDraft = useBatchDraft(({ sources }) => sources.length > 0) || hasFile;
  const [isHovering, setHovering] = useState(false);
  const isAsking = useRef(false);

  const proceed = useEffectEvent(async () => {
    if (isBusy || isAsking.current || !sharedIn.isWaiting()) return;
    // A draft on Home is about to get its screen, or to be closed.
    if (path === '/') return hasDraft ? undefined : onReady();
    isAsking.current = true;
    const mayLeave = !DRAFT_PATHS.includes(path) || (await askToLeaveDraft());
    isAsking.current = false;
    if (mayLeave) goHome();
    else sharedIn.decline();
  });
  const takesDrops = useEffectEvent(() => path === '/' && !isBusy);

  useEffect(() => void proceed(), [isBusy, path, hasDraft]);
  useEffect(
    () => sharedIn.watch({ onArrival: () => void proceed(), onHover: setHovering, takesDrops: () => takesDrops() }),
    [],
  );
  return isHovering;
}

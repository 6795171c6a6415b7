import type { SharedInModule } from './types';
import { offerOf } from './web/offer';

let dropped: File[] = [];

/** In a browser, files come from other apps by being dropped on the page. */
export const sharedIn: SharedInModule['sharedIn'] = {
  // The user still has a dropped file, as they do a picked one.
  origin: 'files',

  isWaiting: () => dropped.length > 0,

  watch({ onArrival, onHover, takesDrops }) {
    const listening = new AbortController();
    const listen = (type: 'dragover' | 'dragleave' | 'drop', handle?: (transfer: DataTransfer) => void): void => {
      const listener = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Left to itself, the browser would leave the app to show the file.
        event.preventDefault();
        event.dataTransfer.dropEffect = takesDrops() ? 'copy' : 'none';
        onHover(takesDrops() && (type === 'dragover' || (type === 'dragleave' && event.relatedTarget !== null)));
        if (takesDrops()) handle?.(event.dataTransfer);
      };
      addEventListener(type, listener, { signal: listening.signal });
    };
    listen('dragover');
    listen('dragleave');
    listen('drop', ({ files }) => {
      dropped = [...files];
      onArrival();
    });
    return () => listening.abort();
  },

  take: async () => offerOf(dropped.splice(0)),

  decline: () => void (dropped = []),
};

import type { PlayerModule } from './player-types';
import { displayUri, releaseUri } from './storage';
import { files } from './web/files';

export const showFrame: PlayerModule['showFrame'] = ({ start, end }, { view }) => {
  const element: HTMLVideoElement = view.nativeRef.current;
  const seek = (): void => void (element.currentTime = (start + end) / 2000);
  if (!element.seeking) return seek();
  // A new seek cancels the one under way, so a steady drag would never show a picture.
  element.addEventListener('seeked', seek, { once: true });
  return () => element.removeEventListener('seeked', seek);
};

/** A browser that lacks the codec reports no error: it plays the sound under a picture 0 pixels wide. */
export const hasPicture: PlayerModule['hasPicture'] = (view) => view.nativeRef.current.videoWidth > 0;

const when = (element: HTMLVideoElement, event: keyof HTMLMediaElementEventMap): Promise<unknown> =>
  new Promise((resolve, reject) => {
    element.addEventListener(event, resolve);
    element.addEventListener('error', () => reject(new Error(element.error?.message)));
  });

export const saveThumbnail: PlayerModule['saveThumbnail'] = async (video, { atMs, width }, picture) => {
  const uri = await displayUri(video);
  const element = Object.assign(document.createElement('video'), { muted: true, preload: 'metadata', src: uri });
  try {
    await when(element, 'loadedmetadata');
    element.currentTime = atMs / 1000;
    await when(element, 'seeked');
    const canvas = new OffscreenCanvas(width, Math.ceil((width * element.videoHeight) / element.videoWidth));
    canvas.getContext('2d')?.drawImage(element, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    await files.write(picture, [new Uint8Array(await jpeg.arrayBuffer())]);
  } finally {
    // Frees the decoder now, of which a browser has only a few.
    element.removeAttribute('src');
    element.load();
    releaseUri(uri);
  }
};

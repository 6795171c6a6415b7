import type { Format } from '@/converter';

// What each pair of `.native.ts` and `.web.ts` twins exports. Every path is a path of the files port.

export interface StorageModule {
  /** Converted files. Never a cache that the system may empty. */
  outputsDir: string;
  /** Copies of picked files, which outlive a relaunch so that an interrupted job can be retried. */
  importsDir: string;
  previewsDir: string;
  /** Emptied at each launch. */
  temporaryDirs: string[];
  /** A URI that expo-image, expo-video and expo-audio can open. Hand it to `releaseUri` afterwards. */
  displayUri(path: string): Promise<string>;
  releaseUri(uri: string): void;
  /** The names in a folder that exists. */
  listDir(dir: string): Promise<string[]>;
  /** Resolves once no other copy of the app is using the stored files and records, and keeps others out from then on. */
  claimStorage(): Promise<void>;
}

export type PickOrigin = 'photos' | 'files';

export interface PickedMedia {
  /** A copy in `importsDir`, under a generated name. */
  path: string;
  /** The name that the user knows the file by. */
  name: string;
}

export interface PickModule {
  /** Undefined when the picker is dismissed. Throws a Failure. */
  pickMedia(origin: PickOrigin): Promise<PickedMedia | undefined>;
}

/** Asks for add-only access first. Throws a Failure. */
export type PhotoSaver = (path: string) => Promise<'saved' | 'denied'>;

export interface PhotosModule {
  /** Undefined for what a photo library doesn't take: sound and WebM. */
  photoSaverFor(format: Format): PhotoSaver | undefined;
  /** Never prompts. */
  isPhotoAccessDenied(): Promise<boolean>;
}

export interface ShareModule {
  SHARE_LABEL: string;
  /** Opens the share sheet, or downloads in a browser. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface FileSink {
  write(chunk: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

export interface IncomingModule {
  /** Creates a file to be written piece by piece. */
  openSink(path: string): Promise<FileSink>;
  writeDataUri(path: string, uri: string): Promise<void>;
  /** Whether to offer Paste. Never prompts. */
  mayHoldImage(): Promise<boolean>;
}

export interface BackgroundModule {
  background: {
    /**
     * Asks the system to keep the app running when it leaves the front. Android grants this only to an app that is in
     * front, so one hold covers the whole queue. `onExpired` is called when iOS is about to suspend the app.
     */
    hold(onExpired: () => void): void;
    showProgress(percent: number): void;
    release(): void;
  };
}

export interface VideoFrameModule {
  /** Writes a JPEG with the system's decoder. False where that can't open the video, as with WebM on iOS. */
  saveFirstFrame(video: string, picture: string): Promise<boolean>;
}

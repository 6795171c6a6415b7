import type { Format } from '@/converter';

// What each pair of `.native.ts` and `.web.ts` twins exports. Every path is a path of the files port.

export interface StorageModule {
  /** Converted files. Never a cache that the system may empty. */
  outputsDir: string;
  /** Copies of picked files, which outlive a relaunch so that an interrupted job can be retried. */
  importsDir: string;
  thumbnailsDir: string;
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

/** A file that the user chose, before the app has a copy of it. */
export interface OfferedFile {
  /** The name that the user knows the file by. */
  name: string;
  /** Gives a better name where saving learns one, as a download does. Throws a Failure. */
  saveAs(path: string): Promise<string | void>;
}

export interface Offer {
  files: OfferedFile[];
  /** Deletes the system's temporary copies of files that were not saved. */
  close?: () => void;
}

export interface PickModule {
  /** No files when the picker is dismissed. Only the photo pickers hold the user to `limit`. Throws a Failure. */
  pickMedia(origin: PickOrigin, limit: number): Promise<Offer>;
}

export interface ArrivalListener {
  /** Files may be waiting now. */
  onArrival(): void;
  onHover(isOver: boolean): void;
  takesDrops(): boolean;
}

/** Files that another app sends. They wait until they are taken or declined. */
export interface SharedInModule {
  sharedIn: {
    origin: 'share' | 'files';
    isWaiting(): boolean;
    /** Gives a function that stops watching. */
    watch(listener: ArrivalListener): () => void;
    /** Throws a Failure. */
    take(): Promise<Offer>;
    decline(): void;
  };
}

export interface OfflineModule {
  /** Fetches all that a conversion could need, so that it works without a network from then on. */
  prepareForOffline(): Promise<void>;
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
  /** Opens one share sheet for all. Undefined in a browser. */
  shareFiles: ((paths: string[]) => Promise<void>) | undefined;
  /** Saves a folder called `name` where the user chooses, or a ZIP in a browser. False if the user backs out. */
  saveTogether(paths: string[], name: string): Promise<boolean>;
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

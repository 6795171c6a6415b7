import type { Ports } from '@/converter/ports';

// What each pair of `.native.ts` and `.web.ts` twins exports. Every path is a path of the files port.

export interface PortsModule {
  ports: Ports;
}

export interface StorageModule {
  /** Converted files. Never a cache that the system may empty. */
  outputsDir: string;
  /** Copies of picked files, which outlive a relaunch so that an interrupted job can be retried. */
  importsDir: string;
  previewsDir: string;
  /** A URI that expo-image, expo-video and expo-audio can open. Hand it to `releaseUri` afterwards. */
  displayUri(path: string): Promise<string>;
  releaseUri(uri: string): void;
}

export type PickOrigin = 'photos' | 'files';

export interface PickedMedia {
  /** A copy in `importsDir`, under a generated name. */
  path: string;
  /** The name that the user knows the file by. */
  name: string;
}

export interface PickModule {
  /** Undefined when the picker is dismissed. Throws a ConversionError. */
  pickMedia(origin: PickOrigin): Promise<PickedMedia | undefined>;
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

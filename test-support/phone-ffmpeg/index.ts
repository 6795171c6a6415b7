// A converter on the phones' FFmpeg port and the library's own JavaScript, over a fake of its native module.
import { AppState } from 'react-native';

import { createConverter } from '@/converter';
import { ffmpeg } from '@/platform/native/ffmpeg';
import { createProcessNotes, jobWithDefaults } from '@/platform/node';
import { createNodeFiles } from '@/platform/node/files';

import { tempDir } from '../engine';
import { threadGlobals } from './command-line';
import { hardware, resetHardware } from './hardware';
import { events } from './native-module';

jest.mock('react-native', () => {
  const { events, nativeModule } = jest.requireActual('./native-module');
  const listen = (type, listener) => events.on(type, listener) && { remove: () => events.off(type, listener) };
  return {
    AppState: { addEventListener: listen },
    NativeModules: { FFmpegKitReactNativeModule: nativeModule },
    NativeEventEmitter: class {
      addListener(type, listener) {
        return listen(type, listener);
      }
    },
  };
});

export { hardware };

export function moveApp(state) {
  AppState.currentState = state;
  events.emit('change', state);
}

/** One launch of the app. Give it an earlier launch's notes for a relaunch. */
export function launchPhone(notes = createProcessNotes()) {
  const ports = { ffmpeg, files: createNodeFiles(tempDir()) };
  const converter = createConverter(ports, notes);
  const convert = async (path, request = {}, onProgress = () => {}, signal = undefined) =>
    converter.convert(
      await jobWithDefaults(converter, await converter.probe(path), request),
      tempDir(),
      onProgress,
      signal,
    );
  return { ports, notes, converter, convert };
}

const realNow = Date.now;
jest.spyOn(Date, 'now').mockImplementation(() => realNow() + hardware.clockSkewMs);
// The library announces that it has loaded.
jest.spyOn(console, 'log').mockImplementation(() => {});

beforeEach(() => {
  resetHardware();
  threadGlobals.clear();
  moveApp('active');
});

import type { IncomingModule } from './types';
import { openWritable } from './web/opfs';
import { writeFile } from './web/write';

export const openSink: IncomingModule['openSink'] = async (path) => (await openWritable(path)).getWriter();

export const writeDataUri: IncomingModule['writeDataUri'] = async (path, uri) =>
  writeFile(path, [await (await fetch(uri)).blob()]);

// A browser can't tell without prompting.
export const mayHoldImage: IncomingModule['mayHoldImage'] = async () => true;

import { explainAs } from '../explain';
import type { Offer } from '../types';
import { writeFile } from './write';

export const offerOf = (files: File[]): Offer => ({
  files: files.map((file) => ({
    name: file.name,
    saveAs: (path) => writeFile(path, [file]).catch(explainAs('pickFailed')),
  })),
});

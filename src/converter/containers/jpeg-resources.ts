import { concat, latin1, textAt, u16, u32, u8, viewOf } from './bytes';

// Photoshop's image resources, and the IPTC datasets inside one of them. JPEG and TIFF carry both.
export const RESOURCES_PREFIX = 'Photoshop 3.0\0';
export const IPTC_RESOURCE = 0x0404;
const SIGNATURE = '8BIM';
const DATASET_MARK = 0x1c;
/** A length with this bit only says how many bytes state the real one. Such a dataset holds a picture or a sound. */
const EXTENDED_LENGTH = 0x8000;

export interface Resource {
  id: number;
  /** With its length and padding. */
  name?: Uint8Array;
  data: Uint8Array;
}

export interface Dataset {
  /** Its record times 256, plus its number in that. */
  id: number;
  data: Uint8Array;
}

export function readResources(bytes: Uint8Array): Resource[] {
  const view = viewOf(bytes);
  const resources: Resource[] = [];
  for (let at = 0; textAt(bytes, at) === SIGNATURE;) {
    const start = at + 6 + (bytes[at + 6] | 1) + 1 + 4;
    const end = start > bytes.length ? Infinity : start + view.getUint32(start - 4);
    if (end > bytes.length) break;
    resources.push({
      id: view.getUint16(at + 4),
      name: bytes.subarray(at + 6, start - 4),
      data: bytes.subarray(start, end),
    });
    at = end + ((end - start) % 2);
  }
  return resources;
}

export const writeResources = (resources: Resource[]): Uint8Array =>
  concat(
    resources.flatMap(({ id, name = u16(0), data }) => [
      latin1(SIGNATURE),
      u16(id),
      name,
      u32(data.length),
      data,
      new Uint8Array(data.length % 2),
    ]),
  );

export function readDatasets(bytes: Uint8Array): Dataset[] {
  const view = viewOf(bytes);
  const datasets: Dataset[] = [];
  for (let at = 0; at + 5 <= bytes.length && bytes[at] === DATASET_MARK;) {
    const length = view.getUint16(at + 3);
    if (length >= EXTENDED_LENGTH || at + 5 + length > bytes.length) break;
    datasets.push({ id: view.getUint16(at + 1), data: bytes.subarray(at + 5, at + 5 + length) });
    at += 5 + length;
  }
  return datasets;
}

export const writeDatasets = (datasets: Dataset[]): Uint8Array =>
  concat(datasets.flatMap(({ id, data }) => [u8(DATASET_MARK), u16(id, data.length), data]));

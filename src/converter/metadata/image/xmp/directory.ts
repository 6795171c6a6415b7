import { elementsIn, isElement, leavesOf, remove, textOf, type XmpNode } from './document';

/** What a copy keeps beside its picture. */
export interface Attachments {
  /** The packet describes a gain map or another layer, or the picture that has one. */
  hasLayer?: boolean;
  keepsTrailer?: boolean;
  /** A JPEG's second packet, for what doesn't fit in a segment. */
  keepsExtension?: boolean;
  /** The new length of a picture that follows the main one, or undefined where it is left out. */
  lengthOf?(semantic: string, storedLength: number): number | undefined;
}

const CONTAINER = 'http://ns.google.com/photos/1.0/container/';
const NEEDED = ['Semantic', 'Mime', 'Length'];

/** Google's list of what follows the picture in its file: a gain map, a motion clip, a depth map. */
export const isDirectory = ({ namespaceURI, localName }: XmpNode): boolean =>
  namespaceURI === CONTAINER && localName === 'Directory';

/** Viewers find each attachment by adding up the listed lengths, so the list must match the file. */
export function updateDirectory(directory: XmpNode, { keepsTrailer, lengthOf }: Attachments): void {
  const entries = isElement(directory) ? elementsIn(directory).filter(({ localName }) => localName === 'li') : [];
  for (const entry of entries) {
    const fields = leavesOf(entry).map(({ node }) => node);
    const [semantic, , stated] = NEEDED.map((name) => fields.find(({ localName }) => localName === name));
    const isPrimary = entry === entries[0];
    const length = isPrimary ? undefined : semantic && stated && lengthOf?.(textOf(semantic), Number(textOf(stated)));
    if (stated && length) stated.textContent = String(length);
    if (keepsTrailer) continue;
    if (isPrimary || length) fields.filter(({ localName }) => !NEEDED.includes(localName ?? '')).forEach(remove);
    else remove(entry);
  }
  if (entries.filter(({ parentNode }) => parentNode).length < 2) remove(directory);
}

import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { type ExpandedTags, loadView } from 'exifreader';

import { viewOf } from '../../containers/bytes';

// Hermes and workers have no DOMParser of their own.
export const domParser = new DOMParser({ onError: onErrorStopParsing });

/** Gives no tags for a damaged block, since the picture itself can still be converted. */
export function loadTags(bytes: Uint8Array, includeTags: Record<string, true | string[]>): ExpandedTags {
  try {
    return loadView(viewOf(bytes), { expanded: true, includeTags, domParser });
  } catch {
    return {};
  }
}

import { valueTypeOf } from '../metadata/keys';
import { FIXED } from '../metadata/values/types';
import type { Capabilities } from '../model/capabilities';
import type { ConversionRequest } from '../model/request';
import { prepare, type Prepared } from '../plan/prepare';

/**
 * A plan to read figures from, never to run. Checking a file's text tags is most of the work of planning, and they weigh
 * next to nothing, so only rows such as a cover or a motion clip are counted.
 */
export function sketch({ source, edit, recipe }: ConversionRequest, capabilities: Capabilities): Prepared {
  const attachments = Object.entries(source.metadata).filter(([key]) => valueTypeOf(key) === FIXED);
  return prepare({ ...source, metadata: Object.fromEntries(attachments) }, edit, recipe, { capabilities });
}

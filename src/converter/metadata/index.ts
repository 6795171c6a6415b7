// What screens need to list and edit tags.
export { keptTags, whyLeftOut, withoutTag } from './kept';
export { isMainTag, locationIn, metadataLabel, metadataProblem, revealsLocation, valueTypeOf } from './keys';
export { editTag, policyFor, removeLocation, removeTag, restoreTag, tagsUnder } from './policy';

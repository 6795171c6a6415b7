// What screens need to list and edit tags.
export { keptTags, whyLeftOut } from './kept';
export { isMainTag, locationIn, metadataLabel, metadataProblem, revealsLocation, valueTypeOf } from './keys';
export { editTag, removeLocation, removeTag, restoreTag, tagsUnder } from './policy';

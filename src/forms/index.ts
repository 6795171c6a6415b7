export type * from './form-props';
export * from './output-controls';
export * from './output-form';
export * from './output-problems';
export * from './recipe-words';
export * from './size-limits';
export * from './tag-entries';

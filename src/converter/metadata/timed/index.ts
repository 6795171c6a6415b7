export { finishTags } from './id3-frames';
export { readTimedTags } from './read';
export { timedTagArgs } from './write';

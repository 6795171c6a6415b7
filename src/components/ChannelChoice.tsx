export { CHANNELS } from './channel-choice';

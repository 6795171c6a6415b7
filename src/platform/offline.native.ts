import type { OfflineModule } from './types';

/** A phone's app has it all built in. */
export const prepareForOffline: OfflineModule['prepareForOffline'] = async () => undefined;

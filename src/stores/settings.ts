import { create } from 'zustand';

import { DEFAULT_FORMATS, type FormatId, type OutputKind } from '@/converter';

export interface Settings {
  keepHistory: boolean;
  removeMetadataDefault: boolean;
  defaultFormats: Record<OutputKind, FormatId>;
}

/** Change it with `changeSettings` of `jobs/`, which stores it too. */
export const useSettings = create<Settings>(() => ({
  keepHistory: false,
  removeMetadataDefault: false,
  defaultFormats: DEFAULT_FORMATS,
}));

/** A browser has no photo library. */
export const photoSaverFor = (): undefined => undefined;

export const BrowserStyles = (): null => null;

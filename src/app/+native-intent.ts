/** A share opens the app at an address that is no route. Home takes the files, so the open screen is left as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.includes('://expo-sharing')) return path;
  return initial ? '/' : null;
}

import { getFile } from './web/opfs';

/** The browser gives no sign that a download has begun reading its link. */
const LINK_LIFETIME_MS = 60_000;

export const SHARE_LABEL = 'Save';

export async function shareFile(path: string, mimeType: string): Promise<void> {
  const file = await getFile(path);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file.slice(0, file.size, mimeType));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { explainAs } from './explain';
import { uriOf } from './native/file-uri';
import type { ShareModule } from './types';

export const SHARE_LABEL: ShareModule['SHARE_LABEL'] = 'Share or save';

export const shareFile: ShareModule['shareFile'] = (path, mimeType) => shareAsync(uriOf(path), { mimeType });

export const shareFiles: ShareModule['shareFiles'] = async (paths) => {
  await Share.open({ urls: paths.map(uriOf), failOnCancel: false });
};

/** A new folder inside the chosen one, so that no name can clash with a file of the user's. */
export const saveTogether: ShareModule['saveTogether'] = async (paths, name) => {
  try {
    const folder = (await Directory.pickDirectoryAsync()).createDirectory(name);
    for (const path of paths) await new File(uriOf(path)).copy(folder);
    return true;
  } catch (cause) {
    // Both phones reject when their picker is dismissed.
    if (String(cause).includes('cancelled by the user')) return false;
    return explainAs('folderRefused')(cause);
  }
};

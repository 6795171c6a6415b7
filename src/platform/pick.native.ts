import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { explainAs } from './explain';
import { uriOf } from './native/file-uri';
import type { PickModule, PickOrigin } from './types';

interface Selection {
  uri: string;
  name: string;
}

/** The system picker needs no permission. These options give the original bytes instead of a re-encoded copy. */
async function pickPhotos(limit: number): Promise<Selection[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: limit > 1,
    // Android's picker has a lower limit of its own, and AndroidX throws when asked for more. 0 asks for that one.
    selectionLimit: Platform.OS === 'android' ? 0 : limit,
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, type }) => ({
    uri,
    name: fileName ?? (type === 'video' ? 'Video' : 'Photo'),
  }));
}

/** Any type may be picked: providers mislabel media, and the converter judges by the bytes. */
async function pickDocuments(limit: number): Promise<Selection[]> {
  const { assets } = await getDocumentAsync({ multiple: limit > 1, base64: false, copyToCacheDirectory: false });
  return assets ?? [];
}

const PICKERS: Record<PickOrigin, (limit: number) => Promise<Selection[]>> = {
  photos: pickPhotos,
  files: pickDocuments,
};

/** Both iOS pickers and Android's photo picker hand over a copy of their own. Anything else is the user's original. */
const isTemporaryCopy = (uri: string): boolean => Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);

async function takeFile(uri: string, path: string): Promise<void> {
  const [source, target] = [new File(uri), new File(uriOf(path))];
  await (isTemporaryCopy(uri) ? source.move(target) : source.copy(target));
}

function deleteIfLeft({ uri }: Selection): void {
  const file = new File(uri);
  if (isTemporaryCopy(uri) && file.exists) file.delete();
}

export const pickMedia: PickModule['pickMedia'] = async (origin, limit) => {
  const explain = explainAs('pickFailed');
  const selections = await PICKERS[origin](limit).catch(explain);
  return {
    files: selections.map(({ uri, name }) => ({ name, saveAs: (path) => takeFile(uri, path).catch(explain) })),
    close: () => selections.forEach(deleteIfLeft),
  };
};

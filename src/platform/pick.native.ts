import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { explainFailedPick, importCopy } from './import-copy';
import { uriOf } from './native/file-uri';
import type { PickModule, PickOrigin } from './types';

interface Selection {
  uri: string;
  name: string;
}

/** The system picker needs no permission. These options give the original bytes instead of a re-encoded copy. */
async function pickPhoto(): Promise<Selection | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  return asset && { uri: asset.uri, name: asset.fileName ?? (asset.type === 'video' ? 'Video' : 'Photo') };
}

/** Any type may be picked: providers mislabel media, and the converter judges by the bytes. */
async function pickDocument(): Promise<Selection | undefined> {
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: false });
  return assets?.[0];
}

const PICKERS: Record<PickOrigin, () => Promise<Selection | undefined>> = { photos: pickPhoto, files: pickDocument };

/** Both iOS pickers and Android's photo picker hand over a copy of their own. Anything else is the user's original. */
const isTemporaryCopy = (uri: string): boolean => Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);

async function takeFile(uri: string, path: string): Promise<void> {
  const [source, target] = [new File(uri), new File(uriOf(path))];
  await (isTemporaryCopy(uri) ? source.move(target) : source.copy(target));
}

export const pickMedia: PickModule['pickMedia'] = async (origin) => {
  try {
    const selection = await PICKERS[origin]();
    return selection && (await importCopy(selection.name, (path) => takeFile(selection.uri, path)));
  } catch (cause) {
    return explainFailedPick(cause);
  }
};

import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { LocalFile, Pickers } from '@/platform/types';

import type { Leftovers } from './files';
import { pathOfUri } from './uri';

export function createPickers(leftovers: Leftovers): Pickers {
  /** Both pickers hand over a copy in the app's cache folder. */
  const adopt = (uri: string, name: string | null | undefined): LocalFile => {
    const path = pathOfUri(uri);
    if (uri.startsWith('file:')) leftovers.set(uri, path);
    return { name: name || path.slice(path.lastIndexOf('/') + 1), source: uri };
  };

  return {
    async photos() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        // These two keep the original bytes. Otherwise iOS converts and recompresses.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      });
      return (assets ?? []).map((asset) => adopt(asset.uri, asset.fileName));
    },
    async documents() {
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return (assets ?? []).map((asset) => adopt(asset.uri, asset.name));
    },
  };
}

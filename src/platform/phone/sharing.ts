import { Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { LocalFile, Sharing, Unsubscribe } from '@/platform/types';

import type { Leftovers } from './files';
import { isShareLink } from './share-link';
import { pathOfUri, uriOfPath } from './uri';

/** As the native side sends it. The library's own parser prefers Android's `filePath`, which equal names share. */
interface SharedItem {
  fileName?: string | null;
  /** iOS: a copy in the app group's folder. */
  path?: string;
  /** Android: the sender's own file, and a copy of it by name in the cache folder. */
  contentUri?: string;
  filePath?: string | null;
}

/** iOS sends JSON text, Android an object. Shared text and links carry no `files`. */
function itemsOf(value: unknown): SharedItem[] {
  return ((typeof value === 'string' ? JSON.parse(value) : value) as { files?: SharedItem[] }).files ?? [];
}

function askOnIos(): Unsubscribe {
  // The native side crashes on a link with no fragment.
  const ask = (url: string | null): void => {
    if (url && isShareLink(url) && /#(media|file)$/.test(url)) ShareIntentModule?.getShareIntent(url);
  };
  const subscription = addEventListener('url', ({ url }) => ask(url));
  ask(getLinkingURL());
  return () => subscription.remove();
}

/** A share that creates the activity is held until asked for, also where the engine was already running. */
function askOnAndroid(): Unsubscribe {
  const ask = (): void => void ShareIntentModule?.getShareIntent('');
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && ask());
  ask();
  return () => subscription.remove();
}

export function createSharing(leftovers: Leftovers): Sharing {
  const adopt = ({ fileName, path, contentUri, filePath }: SharedItem): LocalFile[] => {
    // A `file:` URI from another Android app could name one of this app's private files.
    const source = contentUri?.startsWith('content:') ? contentUri : path;
    if (!source) return [];
    if (path?.startsWith('file:') && path.includes('/AppGroup/')) leftovers.set(source, pathOfUri(path));
    if (fileName && /^[^/]*[^/.][^/]*$/.test(fileName) && filePath === `${pathOfUri(Paths.cache.uri)}/${fileName}`) {
      leftovers.set(source, filePath);
    }
    return [{ name: fileName || source.slice(source.lastIndexOf('/') + 1), source }];
  };

  return {
    shareOut: (path, mime) => shareAsync(uriOfPath(path), { mimeType: mime }),
    onShareIn(listener) {
      const changes = ShareIntentModule?.addListener('onChange', ({ value }) => {
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
        const files = itemsOf(value).flatMap(adopt);
        if (files.length > 0) listener(files);
      });
      const stopAsking = Platform.OS === 'ios' ? askOnIos() : askOnAndroid();
      return () => {
        changes?.remove();
        stopAsking();
      };
    },
  };
}

import { useEffect, useState } from 'react';

import type { Entry } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

/** `fetch` asks the device where need be; `cached` shows only what is on the phone. */
export type ThumbnailMode = 'fetch' | 'cached' | 'off';

interface Thumbnail {
  url: string | null;
  onError(): void;
}

/** One more fetch heals a purged file; a second failure means that the picture itself is broken. */
const MAX_FAILURES = 2;

/** Rows are recycled, so each result names the entry that it belongs to. */
export function useThumbnail(entry: Entry, mode: ThumbnailMode): Thumbnail {
  const [fetched, setFetched] = useState<{ entry: Entry; url: string | null } | null>(null);
  const [failed, setFailed] = useState<{ entry: Entry; count: number } | null>(null);
  const failures = failed?.entry === entry ? failed.count : 0;
  const shows = mode !== 'off' && failures < MAX_FAILURES && ['image', 'video', 'audio'].includes(entry.kind);
  const { media, content } = getEngine();

  useEffect(() => {
    if (!shows || mode !== 'fetch') return;
    const abort = new AbortController();
    media.thumbnail(entry, abort.signal).then(
      (url) => {
        if (url && !abort.signal.aborted) setFetched({ entry, url });
      },
      // The row keeps its type icon, and the listing reports what is wrong with the device.
      () => undefined,
    );
    return () => abort.abort();
  }, [media, entry, mode, shows, failures]);

  return {
    url: shows ? (fetched?.entry === entry ? fetched.url : media.cachedThumbnail(entry)) : null,
    onError() {
      content.thumbnails.drop(entry);
      setFetched(null);
      setFailed({ entry, count: failures + 1 });
    },
  };
}

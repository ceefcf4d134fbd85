import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KindIcon } from '@/components/ui/file-row';
import { Icon } from '@/components/ui/icon';
import { useThumbnail, type ThumbnailMode } from '@/hooks/useThumbnail';
import type { Entry } from '@/lib/entry';

const FILL = { width: '100%', height: '100%' } as const;

interface ThumbnailProps {
  entry: Entry;
  mode: ThumbnailMode;
  /** Fills its parent, as cover art does, instead of a row's 40 pt tile. */
  large?: boolean;
}

/** A file's thumbnail, or its type icon where it has none. */
export function Thumbnail({ entry, mode, large }: ThumbnailProps): ReactElement {
  const { url, onError } = useThumbnail(entry, mode);
  if (!url && !large) return <KindIcon kind={entry.kind} />;
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-subtle ${large ? 'size-full rounded-xl' : 'size-10 rounded-lg'}`}
    >
      {url ? (
        <Image
          testID="thumbnail"
          accessibilityLabel=""
          source={{ uri: url }}
          recyclingKey={url}
          cachePolicy="memory"
          style={FILL}
          onError={onError}
        />
      ) : (
        <Icon name={entry.kind} size={56} />
      )}
      {url && entry.kind === 'video' ? (
        <View className="absolute size-5 items-center justify-center rounded-full bg-background/85">
          <Icon name="play" size={13} color="foreground" />
        </View>
      ) : null}
    </View>
  );
}

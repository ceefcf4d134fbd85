import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ListCell } from '@/components/layout/list-cell';
import { formatCount } from '@/components/format';
import { leavePage, PageHeader } from '@/components/layout/page-header';
import { Screen } from '@/components/layout/screen';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { placeKey, type Entry } from '@/lib/entry';
import { music, skipToTrack } from '@/stores/music';
import { titleOf } from '@/stores/playback';
import { dropTrackRequest, heldBack } from '@/stores/trackRequest';

import { NowPlaying } from './now-playing';
import { StreamingOff } from './streaming-off';

function QueueRow({ track, index }: { track: Entry; index: number }): ReactElement {
  const current = useStore(music, (state) => state.index === index);
  return (
    <Pressable
      aria-label={`${current ? 'Current track' : `Skip to ${index + 1}`}: ${titleOf(track)}`}
      onPress={() => skipToTrack(index)}
      className="min-h-12 flex-row items-center gap-3 border-t border-border/60 px-4 py-2"
    >
      <View className="min-w-7 items-center">
        {current ? (
          <Icon name="volume" size={18} color="accent-ink" />
        ) : (
          <Text variant="mono" tone="muted">
            {index + 1}
          </Text>
        )}
      </View>
      <Text
        variant={current ? 'label' : 'body'}
        tone={current ? 'accent' : 'default'}
        numberOfLines={1}
        className="flex-1"
      >
        {titleOf(track)}
      </Text>
    </Pressable>
  );
}

function QueueHead(): ReactElement | null {
  const track = useStore(music, (state) => state.tracks[state.index]);
  const count = useStore(music, (state) => state.tracks.length);
  if (!track) return null;
  return (
    <>
      <NowPlaying track={track} />
      <Text role="heading" variant="section" tone="muted" className="px-4 pb-2">
        {`Queue · ${formatCount(count, 'track')}`}
      </Text>
    </>
  );
}

const renderTrack = ({ item, index }: { item: Entry; index: number }): ReactElement => (
  <QueueRow track={item} index={index} />
);

export function Player(): ReactElement {
  const tracks = useStore(music, (state) => state.tracks);
  const { request, checking } = useStore(heldBack);
  useEffect(() => dropTrackRequest, []);

  let body = (
    <FlashList
      CellRendererComponent={ListCell}
      data={tracks}
      keyExtractor={placeKey}
      renderItem={renderTrack}
      ListHeaderComponent={QueueHead}
    />
  );
  if (request && checking) {
    body = (
      <View className="flex-1 items-center justify-center">
        <Spinner size="large" label="Checking media sharing" />
      </View>
    );
  } else if (request) body = <StreamingOff track={request.entry} />;
  else if (tracks.length === 0) {
    const action = { label: 'Go back', onPress: leavePage };
    body = (
      <Notice icon="audio" title="Nothing is playing" message="Tap a track in a folder to play it." action={action} />
    );
  }

  return (
    <Screen>
      <PageHeader leave="close" title={request ? titleOf(request.entry) : 'Now playing'} />
      {body}
    </Screen>
  );
}

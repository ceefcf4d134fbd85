import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ShareOut } from '@/components/browser/share-out';
import { Thumbnail } from '@/components/browser/thumbnail';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/entry';
import { music, nextTrack, previousTrack, resumeMusic, toggleMusic, troubleOf } from '@/stores/music';
import { albumOf, titleOf } from '@/stores/playback';

import { SeekBar } from './seek-bar';

export function NowPlaying({ track }: { track: Entry }): ReactElement {
  const playing = useStore(music, (state) => state.playing);
  const loading = useStore(music, (state) => state.playing && state.durationSeconds === 0);
  const last = useStore(music, (state) => state.index === state.tracks.length - 1);
  const trouble = useStore(music, troubleOf);
  const retriable = useStore(music, (state) => state.problem !== null);
  const [sharing, setSharing] = useState<Entry | null>(null);
  const side = Math.min(280, Math.round(useWindowDimensions().height * 0.27));
  const action = retriable
    ? { label: 'Try again', onPress: resumeMusic }
    : { label: 'Open with…', onPress: () => setSharing(track) };

  return (
    <View className="w-full max-w-md gap-3 self-center px-6 pb-5 pt-6">
      <View className="mb-2 self-center" style={{ width: side, height: side }}>
        <Thumbnail large entry={track} mode="fetch" />
      </View>
      <View>
        <Text testID="now-playing" variant="title" numberOfLines={2} className="text-center">
          {titleOf(track)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1} className="text-center">
          {loading && !trouble ? 'Loading…' : albumOf(track)}
        </Text>
      </View>
      {trouble && <Banner inset tone="error" message={trouble} action={action} />}
      <SeekBar />
      <View className="flex-row items-center justify-center gap-5">
        <IconButton size="lg" icon="previous" label="Previous track" color="foreground" onPress={previousTrack} />
        <IconButton
          size="lg"
          variant="primary"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={toggleMusic}
        />
        <IconButton size="lg" icon="next" label="Next track" color="foreground" disabled={last} onPress={nextTrack} />
      </View>
      {sharing && <ShareOut entry={sharing} onDone={() => setSharing(null)} />}
    </View>
  );
}

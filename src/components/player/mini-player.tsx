import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Thumbnail } from '@/components/browser/thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { music, nextTrack, stopMusic, toggleMusic, troubleOf } from '@/stores/music';
import { albumOf, titleOf } from '@/stores/playback';

function PlayedLine(): ReactElement {
  const percent = useStore(
    music,
    (state) => Math.round((1000 * state.positionSeconds) / (state.durationSeconds || Infinity)) / 10,
  );
  return <View className="absolute bottom-0 left-0 h-0.5 bg-accent" style={{ width: `${percent}%` }} />;
}

export function MiniPlayer(): ReactElement | null {
  const track = useStore(music, (state) => state.tracks[state.index]);
  const playing = useStore(music, (state) => state.playing);
  const last = useStore(music, (state) => state.index === state.tracks.length - 1);
  const trouble = useStore(music, troubleOf);
  if (!track) return null;
  return (
    <View
      testID="mini-player"
      className="m-2 flex-row items-center overflow-hidden rounded-xl border border-border bg-card pr-1"
    >
      <Pressable
        aria-label={`Open player: ${titleOf(track)}, ${trouble ?? albumOf(track)}`}
        onPress={() => router.navigate('/player')}
        className="flex-1 flex-row items-center gap-3 p-2"
      >
        <Thumbnail entry={track} mode="fetch" />
        <View className="flex-1">
          <Text variant="section" numberOfLines={1}>
            {titleOf(track)}
          </Text>
          <Text variant="caption" tone={trouble ? 'error' : 'muted'} numberOfLines={1}>
            {trouble ?? albumOf(track)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Play'}
        color="foreground"
        onPress={toggleMusic}
      />
      <IconButton icon="next" label="Next track" color="foreground" disabled={last} onPress={nextTrack} />
      <IconButton icon="close" label="Stop music" onPress={stopMusic} />
      <PlayedLine />
    </View>
  );
}

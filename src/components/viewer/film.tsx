import { VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '@/components/format';
import { Banner } from '@/components/ui/banner';
import { useFilmPlayer } from '@/hooks/useFilmPlayer';
import type { Entry } from '@/lib/entry';
import type { HeldFile } from '@/stores/heldFile';

import { Failed, Fetching, Undecodable } from './file-status';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
const FULLSCREEN = { enable: true };

interface StreamProps {
  file: HeldFile;
  entry: Entry;
  url: string;
}

function Stream({ file, entry, url }: StreamProps): ReactElement {
  const { player, started, resumedAt, startOver, stoppedBy } = useFilmPlayer(file, entry, url);
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={stoppedBy !== null}>
        <VideoView
          player={player}
          contentFit="contain"
          fullscreenOptions={FULLSCREEN}
          nativeControls={started && !stoppedBy}
          playsInline
          style={FILL}
        />
        {!started && <Fetching entry={entry} progress={0} />}
      </View>
      {resumedAt !== null && (
        <View className="absolute inset-x-3 top-3">
          <Banner
            inset
            icon="recent"
            message={`Resumed at ${formatDuration(resumedAt)}`}
            action={{ label: 'Start over', onPress: startOver }}
          />
        </View>
      )}
      {stoppedBy && (
        <View className="absolute inset-0 bg-background/90">
          <Failed entry={entry} problem={stoppedBy} onRetry={file.reload} />
        </View>
      )}
    </View>
  );
}

/**
 * A route is rendered in a transition, in which the web's `<video>` can load, or fail, before expo-video
 * listens to it. So the player is mounted only once its frame is in the tree.
 */
function FramedStream(props: StreamProps): ReactElement {
  const [frame, setFrame] = useState<unknown>(null);
  return (
    <View ref={setFrame} className="flex-1">
      {frame ? <Stream {...props} /> : null}
    </View>
  );
}

export function Film({ file, onOpenWith }: { file: HeldFile; onOpenWith(): void }): ReactElement {
  const { entry, url, load, problem, undecodable } = useStore(file.state);
  if (undecodable) return <Undecodable entry={entry} onOpenWith={onOpenWith} />;
  if (url) return <FramedStream key={load} file={file} entry={entry} url={url} />;
  return problem ? (
    <Failed entry={entry} problem={problem} onRetry={file.reload} />
  ) : (
    <Fetching entry={entry} progress={0} />
  );
}

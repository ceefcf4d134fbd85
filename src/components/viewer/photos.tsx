import { Image } from 'expo-image';
import { createContext, useCallback, useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';

import { formatCount } from '@/components/format';
import { leavePage } from '@/components/layout/page-header';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/entry';
import { getEngine } from '@/stores/engine';
import type { HeldFile } from '@/stores/heldFile';
import { viewIndex, viewing, type Viewing } from '@/stores/viewing';

import { Failed, Fetching, Undecodable } from './file-status';

/** A photo that arrives sooner than this shows no spinner. */
const SPINNER_ENTRY = FadeIn.delay(200).duration(150);

const LEAVING_PULL = 120;

function useLeaveOnPullDown(): (pull: VerticalPullOptions) => void {
  // The gallery reports each frame of its spring back, and only the first may navigate.
  const left = useSharedValue(false);
  return useCallback(
    ({ translateY, released }) => {
      'worklet';
      if (!released || translateY < LEAVING_PULL || left.get()) return;
      left.set(true);
      scheduleOnRN(leavePage);
    },
    [left],
  );
}

/** The page that was zoomed into. It alone is decoded at full size. */
const ZoomedIndex = createContext(-1);

function Photo({ file, onScreen, sharp }: { file: HeldFile; onScreen: boolean; sharp: boolean }): ReactElement {
  const window = useWindowDimensions();
  const entry = useStore(file.state, (state) => state.entry);
  const url = useStore(file.state, (state) => (state.undecodable ? null : state.url));
  const [aspect, setAspect] = useState<number | null>(null);
  const thumbnail = url ? null : getEngine().media.cachedThumbnail(entry);
  const size = aspect ? fitContainer(aspect, window) : { width: window.width, height: window.height };
  return (
    <View style={size} aria-hidden={!onScreen}>
      {url ? (
        <Image
          testID={onScreen ? 'photo' : undefined}
          accessible
          accessibilityLabel={entry.name}
          source={{ uri: url }}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={!sharp}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspect(source.width / source.height)}
          onError={file.reportUnreadable}
        />
      ) : thumbnail ? (
        <Image
          accessibilityLabel=""
          source={{ uri: thumbnail }}
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function Page({ index }: { index: number }): ReactElement {
  const file = useStore(viewing, (state) => state.current?.files.get(index));
  const onScreen = useStore(viewing, (state) => state.current?.index === index);
  const sharp = useContext(ZoomedIndex) === index;
  return file ? <Photo file={file} onScreen={onScreen} sharp={sharp} /> : <View />;
}

const renderPage = (_entry: Entry, index: number): ReactElement => <Page index={index} />;

/** Drawn over the gallery, whose gestures would swallow presses on anything within it. */
function Status({ file, onOpenWith }: { file: HeldFile; onOpenWith(): void }): ReactElement | null {
  const { entry, url, progress, problem, undecodable } = useStore(file.state);
  if (undecodable || (problem && !url)) {
    return (
      <View className="absolute inset-0 bg-background">
        {problem && !url ? (
          <Failed entry={entry} problem={problem} onRetry={file.reload} />
        ) : (
          <Undecodable entry={entry} onOpenWith={onOpenWith} />
        )}
      </View>
    );
  }
  return url ? null : (
    <Animated.View entering={SPINNER_ENTRY} style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Fetching entry={entry} progress={progress} />
    </Animated.View>
  );
}

interface PhotosProps {
  current: Viewing;
  file: HeldFile;
  header: ReactElement;
  onOpenWith(): void;
}

/** Pinch or double-tap zooms, a swipe turns the page or, downwards, leaves, and a tap hides the bars. */
export function Photos({ current: { entries, index }, file, header, onOpenWith }: PhotosProps): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const [firstIndex] = useState(index);
  const [barsHidden, setBarsHidden] = useState(false);
  const [zoomedIndex, setZoomedIndex] = useState(-1);
  const failed = useStore(file.state, (state) => state.undecodable || state.problem !== null);
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const leaveOnPullDown = useLeaveOnPullDown();
  const toggleBars = useCallback(() => setBarsHidden((hidden) => !hidden), []);
  const step = (by: number): void => {
    viewIndex(index + by);
    gallery.current?.setIndex(index + by);
  };

  return (
    <View className="flex-1 bg-background">
      <ZoomedIndex value={zoomedIndex}>
        <Gallery
          ref={gallery}
          data={entries}
          renderItem={renderPage}
          initialIndex={firstIndex}
          windowSize={3}
          gap={16}
          maxScale={4}
          tapOnEdgeToItem={false}
          onIndexChange={viewIndex}
          onTap={toggleBars}
          onVerticalPull={leaveOnPullDown}
          onZoomBegin={setZoomedIndex}
        />
      </ZoomedIndex>
      <Status key={index} file={file} onOpenWith={onOpenWith} />
      {(!barsHidden || failed) && (
        <>
          <View className="absolute inset-x-0 top-0 bg-background/90" style={[sides, { paddingTop: insets.top }]}>
            {header}
          </View>
          {entries.length > 1 && (
            <View
              className="absolute inset-x-0 bottom-0 flex-row items-center justify-center gap-4 bg-background/90 pt-1"
              style={[sides, { paddingBottom: insets.bottom + 4 }]}
            >
              <IconButton
                icon="chevron-left"
                label="Previous photo"
                color="foreground"
                disabled={index === 0}
                onPress={() => step(-1)}
              />
              <Text variant="mono" tone="muted" className="min-w-24 text-center">
                {`${formatCount(index + 1)} of ${formatCount(entries.length)}`}
              </Text>
              <IconButton
                icon="chevron-right"
                label="Next photo"
                color="foreground"
                disabled={index === entries.length - 1}
                onPress={() => step(1)}
              />
            </View>
          )}
        </>
      )}
    </View>
  );
}

import { createAudioPlaylist, setAudioModeAsync, type AudioPlaylist, type AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { Content, Intent, Opened } from '@/lib/content/types';
import type { Engine } from '@/lib/engine';
import { nameOf, parentOf, type Entry } from '@/lib/entry';
import { toAppError, type AppError } from '@/lib/errors';

/** iOS and the web report no playback error: a track that stays dead for this long has failed. */
const DEAD_AFTER_MS = 1000;
/** iOS calls a failed track "buffering", so there it gets as long as its bytes could take: a device's disks may be asleep. */
const IOS_DEAD_AFTER_MS = { onPhone: 3000, streamed: 35_000 };

export interface PlaybackState {
  index: number;
  playing: boolean;
  buffering: boolean;
  /** The last track has played to its end. */
  ended: boolean;
  positionSeconds: number;
  durationSeconds: number;
  /** Why the engine has no more bytes for this track. */
  problem: AppError | null;
  undecodable: boolean;
}

interface PlaybackOptions {
  tracks: Entry[];
  index: number;
  positionSeconds: number;
  recheck: boolean;
  onChange(change: Partial<PlaybackState>): void;
  onReplaced(index: number, entry: Entry): void;
}

export interface Playback {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  /** False while the playlist is still being built. */
  skipTo(index: number): boolean;
  stop(): void;
}

/** A file's name without its extension. */
export function titleOf(track: Entry): string {
  return track.name.replace(/(.)\.[^.]+$/, '$1');
}

export function isOnPhone(content: Content, track: Entry): boolean {
  const mark = content.mark(track);
  return mark === 'cached' || mark === 'offline';
}

export function albumOf(track: Entry): string {
  return nameOf(parentOf(track.path));
}

/** One native playlist over stream URLs. It advances by itself, also while JavaScript is suspended. */
export function startPlayback({ content, platform }: Engine, options: PlaybackOptions): Playback {
  const { tracks, recheck, onChange } = options;
  const releases: (() => void)[] = [];
  let trackReleases: (() => void)[] = [];
  let playlist: AudioPlaylist | null = null;
  let queued: Opened[] = [];
  let index = options.index;
  let pendingSeek = options.positionSeconds;
  let wanted = true;
  let stopped = false;

  const releaseAll = (list: (() => void)[]): void => list.splice(0).forEach((release) => release());

  function watch(opened: Opened): void {
    const update = (): void => {
      const { problem, replacedBy } = opened.state.getState();
      if (replacedBy) options.onReplaced(index, replacedBy);
      else onChange({ problem });
    };
    trackReleases.push(opened.state.subscribe(update));
    if (opened.state.getState().replacedBy) update();
  }

  function raise(track: Entry | undefined, intent: Intent): void {
    if (!track) return;
    const mine = trackReleases;
    content.open(track, { intent, recheck: recheck && intent === 'view' }).then(
      (opened) => {
        if (stopped || mine !== trackReleases) return opened.release();
        mine.push(() => opened.release());
        if (intent === 'view') watch(opened);
      },
      (error: unknown) => {
        if (intent === 'view' && !stopped && mine === trackReleases) onChange({ problem: toAppError(error) });
      },
    );
  }

  function enterTrack(): void {
    const earlier = trackReleases;
    trackReleases = [];
    raise(tracks[index], 'view');
    raise(tracks[index + 1], 'next');
    releaseAll(earlier);
  }

  function announceTrack(active: AudioPlaylist, first: boolean): void {
    const opened = queued[index];
    if (!opened) return;
    const metadata = { title: titleOf(opened.entry), artist: albumOf(opened.entry) };
    if (first) active.setActiveForLockScreen(true, metadata, { showNextTrack: true, showPreviousTrack: true });
    else active.updateLockScreenMetadata(metadata);
    watch(opened);
  }

  /** iOS alone reports "not playing" while it buffers. */
  const isPlaying = (status: AudioPlaylistStatus): boolean =>
    status.playing || (Platform.OS === 'ios' && wanted && status.isBuffering);
  const isDead = (status: AudioPlaylistStatus): boolean =>
    wanted && !status.playing && !status.isLoaded && !(status.duration > 0);

  async function checkLater(active: AudioPlaylist): Promise<void> {
    const suspect = index;
    const onPhone = isOnPhone(content, tracks[index] as Entry);
    await platform.sleep(Platform.OS === 'ios' ? IOS_DEAD_AFTER_MS[onPhone ? 'onPhone' : 'streamed'] : DEAD_AFTER_MS);
    if (!stopped && index === suspect && isDead(active.currentStatus)) onChange({ undecodable: true, playing: false });
  }

  function onStatus(active: AudioPlaylist, status: AudioPlaylistStatus): void {
    // Native events queue up, so one may still speak of the track before a skip.
    if (status.currentIndex !== index && status.currentIndex !== active.currentIndex) return;
    if (status.currentIndex !== index) {
      index = status.currentIndex;
      pendingSeek = 0;
      onChange({ index, problem: null, undecodable: false });
      enterTrack();
      announceTrack(active, false);
      if (stopped) return;
    }
    const durationSeconds = Math.max(status.duration, 0);
    const positionSeconds = pendingSeek || status.currentTime;
    if (pendingSeek > 0 && durationSeconds > 0) seek(pendingSeek);
    const playing = isPlaying(status);
    onChange({ playing, buffering: status.isBuffering, positionSeconds, durationSeconds });
    if (status.didJustFinish && index === tracks.length - 1) {
      wanted = false;
      onChange({ ended: true, playing: false });
    } else if ('error' in status) onChange({ undecodable: true, playing: false });
    else if (status.playing) onChange({ undecodable: false, ended: false });
    else if (isDead(status)) void checkLater(active);
  }

  function seek(seconds: number): void {
    pendingSeek = playlist ? 0 : seconds;
    onChange({ positionSeconds: seconds });
    void playlist?.seekTo(seconds);
  }

  async function queue(track: Entry): Promise<Opened> {
    const opened = await content.open(track, { intent: 'queued' });
    if (stopped) opened.release();
    else releases.push(() => opened.release());
    return opened;
  }

  async function build(): Promise<void> {
    const mode = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' } as const;
    [queued] = await Promise.all([Promise.all(tracks.map(queue)), setAudioModeAsync(mode)]);
    if (stopped) return;
    const active = createAudioPlaylist({ sources: queued.map(({ url }) => ({ uri: url })), updateInterval: 250 });
    playlist = active;
    if (index > 0) active.skipTo(index);
    const listener = active.addListener('playlistStatusUpdate', (status) => onStatus(active, status));
    releases.unshift(() => {
      listener.remove();
      active.clear();
      active.destroy();
      active.release();
    });
    if (wanted) active.play();
    announceTrack(active, true);
  }

  enterTrack();
  build().catch((error: unknown) => {
    if (!stopped) onChange({ problem: toAppError(error), playing: false });
  });

  return {
    play() {
      wanted = true;
      onChange({ playing: true });
      playlist?.play();
    },
    pause() {
      wanted = false;
      onChange({ playing: false });
      playlist?.pause();
    },
    seek,
    skipTo(to) {
      if (!playlist) return false;
      wanted = true;
      if (to === index) seek(0);
      else if (to === index + 1) playlist.next();
      else playlist.skipTo(to);
      playlist.play();
      return true;
    },
    stop() {
      stopped = true;
      playlist = null;
      releaseAll(releases);
      releaseAll(trackReleases);
    },
  };
}

import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { placeKey, sameVersion, type Entry } from '@/lib/entry';
import type { AppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';
import type { HeldFile } from '@/stores/heldFile';

const SAVE_EVERY_SECONDS = 5;
const OFFER_START_OVER_MS = 6000;

interface FilmPlayer {
  player: VideoPlayer;
  started: boolean;
  /** Set for a few seconds after the film picks up where it was left. */
  resumedAt: number | null;
  startOver(): void;
  /** Why the film stands still. What the player has buffered plays first. */
  stoppedBy: AppError | null;
}

function resumePoint(entry: Entry): number {
  const { items } = getEngine().content.recents.getState();
  const item = items.find((recent) => placeKey(recent.entry) === placeKey(entry));
  return item?.resume && sameVersion(item.entry, entry) ? item.resume.positionSeconds : 0;
}

function seekTo(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

/** Plays one stream URL from its resume point, and keeps that point up to date. */
export function useFilmPlayer(file: HeldFile, entry: Entry, url: string): FilmPlayer {
  const player = useVideoPlayer({ uri: url, useCaching: false }, (created) => {
    // AirPlay would hand the loopback URL to a receiver that cannot reach it.
    created.allowsExternalPlayback = false;
    created.timeUpdateEventInterval = 0.5;
    // A phone's player takes this before it loads, and so fetches from there. The web's takes it once ready.
    const startAt = resumePoint(entry);
    if (startAt > 0) seekTo(created, startAt);
  });
  const [flowing, setFlowing] = useState(false);
  const [started, setStarted] = useState(false);
  const [resumedAt, setResumedAt] = useState<number | null>(null);
  const [fatal, setFatal] = useState<AppError | null>(null);
  const problem = useStore(file.state, (state) => state.problem);

  useEffect(() => {
    const startAt = resumePoint(entry);
    // Kept here because the native player is already released when this effect is cleaned up.
    let [position, duration, savedAt, begun] = [startAt, 0, startAt, false];
    const save = (): void => {
      savedAt = position;
      if (duration > 0) getEngine().content.savePosition(entry, position, duration);
    };

    function track(currentTime: number): void {
      if (!begun || !(player.duration > 0)) return;
      [position, duration] = [currentTime, player.duration];
      if (Math.abs(position - savedAt) >= SAVE_EVERY_SECONDS) save();
    }

    function onStatus(status: VideoPlayer['status']): void {
      setFlowing(status === 'readyToPlay');
      // A seek into bytes that are not here stalls before any time update tells of it.
      if (status === 'loading') track(player.currentTime);
      else if (status === 'error') {
        save();
        const cause = file.state.getState().problem;
        if (cause) setFatal(cause);
        // A film that has been playing more likely lost its connection, as on suspension, than its decoder.
        else if (position - startAt > SAVE_EVERY_SECONDS) file.reload();
        else file.reportUnreadable();
      } else if (status === 'readyToPlay' && !begun) {
        begun = true;
        if (startAt > 0) {
          if (Math.abs(player.currentTime - startAt) > 1) seekTo(player, startAt);
          setResumedAt(startAt);
        }
        player.play();
        setStarted(true);
      }
    }

    const listeners = [
      player.addListener('statusChange', ({ status }) => onStatus(status)),
      player.addListener('playingChange', save),
      player.addListener('playToEnd', () => {
        position = duration;
        save();
      }),
      player.addListener('timeUpdate', ({ currentTime }) => track(currentTime)),
    ];
    onStatus(player.status);
    return () => {
      listeners.forEach((listener) => listener.remove());
      save();
    };
  }, [player, file, entry]);

  useEffect(() => {
    if (resumedAt === null) return;
    const timer = setTimeout(() => setResumedAt(null), OFFER_START_OVER_MS);
    return () => clearTimeout(timer);
  }, [resumedAt]);

  return {
    player,
    started,
    resumedAt,
    startOver() {
      seekTo(player, 0);
      setResumedAt(null);
    },
    stoppedBy: fatal ?? (flowing ? null : problem),
  };
}

import { createStore } from 'zustand/vanilla';

import { parentOf, placeKey, sameLogin, type Entry } from '@/lib/entry';

import { getEngine } from './engine';
import { playTracks } from './music';
import { isOnPhone } from './playback';

/** A native playlist builds every item up front, so a huge folder queues only the tracks around the tapped one. */
const TRACKS_BEFORE = 100;
const TRACKS_AFTER = 400;

export interface TrackRequest {
  entry: Entry;
  siblings: Entry[];
  recheck: boolean;
}

/** A tapped track that may not stream: media sharing is off for its folder, or, while `checking`, not yet known. */
export const heldBack = createStore<{ request: TrackRequest | null; checking: boolean }>(() => ({
  request: null,
  checking: false,
}));

let stopWatching = (): void => undefined;

function play({ entry, siblings, recheck }: TrackRequest, folderStreams: boolean): void {
  const folder = parentOf(entry.path);
  const streams = (track: Entry): boolean =>
    folderStreams && sameLogin(track, entry) && parentOf(track.path) === folder;
  const tracks = siblings.filter(
    (track) => track.kind === 'audio' && (streams(track) || isOnPhone(getEngine().content, track)),
  );
  const index = tracks.findIndex((track) => placeKey(track) === placeKey(entry));
  if (index < 0) return playTracks([entry], 0, recheck);
  const first = Math.max(0, index - TRACKS_BEFORE);
  playTracks(tracks.slice(first, index + TRACKS_AFTER), index - first, recheck);
}

export function dropTrackRequest(): void {
  stopWatching();
  heldBack.setState({ request: null });
}

/** Plays the track among its siblings as soon as it may stream, or is on the phone. */
export function requestTrack(request: TrackRequest): void {
  const { content, media, offline } = getEngine();
  const { entry } = request;
  stopWatching();
  const sharing = media.watch({ deviceId: entry.deviceId, user: entry.user, path: parentOf(entry.path) });
  const decide = (): void => {
    const { dlnaEnabled } = sharing.state.getState();
    if (!dlnaEnabled && !isOnPhone(content, entry))
      return heldBack.setState({ request, checking: dlnaEnabled === null });
    play(request, dlnaEnabled === true);
    dropTrackRequest();
  };
  const stops = [sharing.state.subscribe(decide), offline.state.subscribe(decide), () => sharing.release()];
  stopWatching = () => stops.splice(0).forEach((stop) => stop());
  decide();
}

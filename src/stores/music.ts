import { createStore } from 'zustand/vanilla';

import type { Entry } from '@/lib/entry';

import { getEngine } from './engine';
import { startPlayback, type Playback, type PlaybackState } from './playback';

/** Past this, "previous" goes to the start of the track, as on any music player. */
const RESTART_AFTER_SECONDS = 3;

export interface MusicState extends PlaybackState {
  /** Empty while no music is loaded. */
  tracks: Entry[];
}

const SILENT: MusicState = {
  tracks: [],
  index: 0,
  playing: false,
  buffering: false,
  ended: false,
  positionSeconds: 0,
  durationSeconds: 0,
  problem: null,
  undecodable: false,
};

export const music = createStore<MusicState>(() => SILENT);

let playback: Playback | null = null;

export function playTracks(tracks: Entry[], index: number, recheck = false, positionSeconds = 0): void {
  const earlier = playback;
  music.setState({ ...SILENT, tracks, index, positionSeconds, playing: true, buffering: true });
  playback = startPlayback(getEngine(), {
    tracks,
    index,
    positionSeconds,
    recheck,
    // A player that died for want of bytes keeps that as its reason, even once bytes flow again.
    onChange: (change) =>
      music.setState((now) =>
        now.undecodable && now.problem && !('index' in change) ? { ...change, problem: now.problem } : change,
      ),
    onReplaced: (at, entry) =>
      playTracks(
        tracks.map((track, i) => (i === at ? entry : track)),
        at,
      ),
  });
  earlier?.stop();
}

/** Why the music stands still. What the player has buffered plays first. */
export function troubleOf({ problem, undecodable, playing, buffering }: MusicState): string | null {
  if (problem && (undecodable || buffering || !playing)) return problem.message;
  return undecodable ? "This track can't be played here." : null;
}

export function stopMusic(): void {
  playback?.stop();
  playback = null;
  music.setState(SILENT);
}

export function pauseMusic(): void {
  playback?.pause();
}

/** A native playlist that has failed or run out does not start again, so it is built anew. */
function isSpent({ ended, problem, undecodable }: MusicState): boolean {
  return ended || undecodable || problem !== null;
}

export function resumeMusic(): void {
  const state = music.getState();
  if (state.ended) playTracks(state.tracks, 0);
  else if (isSpent(state)) playTracks(state.tracks, state.index, false, state.positionSeconds);
  else playback?.play();
}

export function toggleMusic(): void {
  if (music.getState().playing) pauseMusic();
  else resumeMusic();
}

export function seekMusic(seconds: number): void {
  const state = music.getState();
  if (isSpent(state)) playTracks(state.tracks, state.index, false, seconds);
  else playback?.seek(seconds);
}

export function skipToTrack(index: number): void {
  const state = music.getState();
  if (!state.tracks[index]) return;
  if (isSpent(state) || !playback?.skipTo(index)) playTracks(state.tracks, index);
}

export function nextTrack(): void {
  skipToTrack(music.getState().index + 1);
}

export function previousTrack(): void {
  const { index, positionSeconds } = music.getState();
  if (index === 0 || positionSeconds > RESTART_AFTER_SECONDS) seekMusic(0);
  else skipToTrack(index - 1);
}

import { createStore } from 'zustand/vanilla';

import { isWithin, placeKey, sameLogin, type Login, type Place } from '@/lib/entry';
import type { arrange } from '@/lib/listings/order';

export type Arrangement = Parameters<typeof arrange>[1];

/** The first row on screen, and how far it is scrolled past the top. */
export interface ScrollMark {
  path: string;
  offset: number;
}

interface BrowsingState {
  /** Null until a folder is opened. Another login starts at its root. */
  folder: Place | null;
  arrangement: Arrangement;
}

export const browsing = createStore<BrowsingState>(() => ({
  folder: null,
  arrangement: { sort: 'name', descending: false, filter: 'all' },
}));

/** Kept for the open folder and those above it. */
const scrollMarks = new Map<string, ScrollMark>();

export function openPath({ folder }: BrowsingState, login: Login): string {
  return folder && sameLogin(folder, login) ? folder.path : '/';
}

export function openFolder({ deviceId, user }: Login, path: string): void {
  const folder = { deviceId, user, path };
  const key = placeKey(folder);
  for (const marked of scrollMarks.keys()) {
    if (marked !== placeKey({ ...folder, path: '/' }) && !isWithin(key, marked)) scrollMarks.delete(marked);
  }
  browsing.setState({ folder });
}

export function rearrange(change: Partial<Arrangement>): void {
  scrollMarks.clear();
  browsing.setState(({ arrangement }) => ({ arrangement: { ...arrangement, ...change } }));
}

export function markScroll(folder: Place, mark: ScrollMark): void {
  scrollMarks.set(placeKey(folder), mark);
}

export function scrollMarkOf(folder: Place): ScrollMark | undefined {
  return scrollMarks.get(placeKey(folder));
}

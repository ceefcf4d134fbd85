import { createStore } from 'zustand/vanilla';

import { placeKey, type Entry } from '@/lib/entry';

import { getEngine } from './engine';
import { holdFile, type HeldFile } from './heldFile';

export interface Viewing {
  /** Differs for each tap that opens the viewer. */
  id: number;
  /** The photos to swipe between, or the one film or document. */
  entries: Entry[];
  index: number;
  /** By index: the file on screen and its neighbours. */
  files: ReadonlyMap<number, HeldFile>;
  recheck: boolean;
}

/** What the viewer shows. It lives here, not in the route, so that no device path enters a URL. */
export const viewing = createStore<{ current: Viewing | null }>(() => ({ current: null }));

let nextId = 0;

function moveTo(from: Viewing, index: number): void {
  const files = new Map<number, HeldFile>();
  for (const at of [index, index + 1, index - 1]) {
    const entry = from.entries[at];
    if (!entry) continue;
    const file = from.files.get(at) ?? holdFile(getEngine().content, entry, from.recheck);
    files.set(at, file);
    if (at !== index) file.prefetch();
    // A file of unknown type may be a huge archive: it is fetched only on request.
    else if (entry.kind !== 'other') file.view();
  }
  for (const [at, file] of from.files) if (!files.has(at)) file.release();
  viewing.setState({ current: { ...from, index, files } });
}

export function startViewing(entry: Entry, siblings: Entry[], recheck: boolean): void {
  const earlier = viewing.getState().current;
  const photos = entry.kind === 'image' ? siblings.filter((sibling) => sibling.kind === 'image') : [];
  const index = photos.findIndex((photo) => photo.path === entry.path && placeKey(photo) === placeKey(entry));
  const entries = index < 0 ? [entry] : photos;
  moveTo({ id: nextId++, entries, index, files: new Map(), recheck }, Math.max(index, 0));
  earlier?.files.forEach((file) => file.release());
}

export function viewIndex(index: number): void {
  const { current } = viewing.getState();
  if (current?.entries[index] && index !== current.index) moveTo(current, index);
}

export function stopViewing(id: number): void {
  const { current } = viewing.getState();
  if (current?.id !== id) return;
  viewing.setState({ current: null });
  current.files.forEach((file) => file.release());
}

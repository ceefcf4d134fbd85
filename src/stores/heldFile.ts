import { createStore } from 'zustand/vanilla';

import type { Content, Opened } from '@/lib/content/types';
import type { Entry } from '@/lib/entry';
import { toAppError, type AppError } from '@/lib/errors';
import type { Observable } from '@/lib/observable';

interface HeldState {
  entry: Entry;
  url: string | null;
  /** Counts the loads, so that a view starts afresh even where the URL is the same. */
  load: number;
  progress: number;
  /** Why it did not open, or why its stream has stopped. */
  problem: AppError | null;
  /** The bytes are here, but the phone cannot show them. */
  undecodable: boolean;
}

export interface HeldFile {
  state: Observable<HeldState>;
  /** It is on screen now. */
  view(): void;
  /** It may be on screen soon. */
  prefetch(): void;
  reload(): void;
  /** A view could not load the URL. */
  reportUnreadable(): void;
  release(): void;
}

/** Keeps one file open for a screen, and follows it to its new version when it changes on the device. */
export function holdFile(content: Content, entry: Entry, recheck: boolean): HeldFile {
  const state = createStore<HeldState>(() => ({
    entry,
    url: null,
    load: 0,
    progress: 0,
    problem: null,
    undecodable: false,
  }));
  let intent: 'view' | 'next' | null = null;
  let letGo = (): void => undefined;
  let reopened = false;

  function follow(opened: Opened): () => void {
    const update = (): void => {
      const { problem, replacedBy } = opened.state.getState();
      if (replacedBy) restart(replacedBy);
      else state.setState({ problem });
    };
    state.setState({ entry: opened.entry, url: opened.url });
    void Promise.resolve().then(update);
    return opened.state.subscribe(update);
  }

  /** The earlier open goes only once the new one is asked for, so that their shared fetch carries on. */
  function open(): void {
    if (!intent) return;
    const earlier = letGo;
    const abort = new AbortController();
    const cleanUps = [() => abort.abort(), earlier];
    letGo = () => cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    const mine = letGo;
    const viewed = intent === 'view';
    const onProgress = (progress: number): void => state.setState({ progress });
    content.open(state.getState().entry, { intent, recheck: recheck && viewed, signal: abort.signal, onProgress }).then(
      (opened) => {
        if (abort.signal.aborted) return opened.release();
        cleanUps.push(() => opened.release());
        if (letGo !== mine) return;
        cleanUps.push(follow(opened));
        earlier();
      },
      (error: unknown) => {
        if (viewed && letGo === mine && !abort.signal.aborted) state.setState({ problem: toAppError(error) });
      },
    );
  }

  function restart(version: Entry): void {
    letGo();
    state.setState(({ load }) => ({
      entry: version,
      url: null,
      load: load + 1,
      progress: 0,
      problem: null,
      undecodable: false,
    }));
    open();
  }

  return {
    state,
    view() {
      if (intent === 'view') return;
      intent = 'view';
      open();
    },
    prefetch() {
      if (intent) return;
      intent = 'next';
      open();
    },
    reload: () => restart(state.getState().entry),
    reportUnreadable() {
      // The system may have purged the file since it was opened, so the first failure earns a second try.
      if (reopened) return state.setState({ undecodable: true });
      reopened = true;
      restart(state.getState().entry);
    },
    release() {
      intent = null;
      letGo();
    },
  };
}

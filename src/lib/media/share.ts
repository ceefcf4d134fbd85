import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ContentDirectory } from '@/api/dlna/client';
import type { Entry, Place } from '@/lib/entry';
import { AppError, hasCode, isOutOfReach } from '@/lib/errors';
import type { Listings } from '@/lib/listings/types';
import type { SavedAnswers } from '@/lib/media/answers';
import type { Container } from '@/lib/media/container';
import { Siblings } from '@/lib/media/siblings';
import type { SharingState } from '@/lib/media/types';
import { findContainer } from '@/lib/media/walk';

export const THUMBNAILS_AT_ONCE = 6;
/** How long a folder that nobody watches, or whose media server failed, keeps its answer before it asks again. */
const ANSWER_LIFE_MS = 10_000;

export interface ShareContext {
  listings: Listings;
  answers: SavedAnswers;
  /** The answer where the device's set-up settles it, and otherwise null. */
  settled(folder: Place): boolean | null;
  directoryOf(folder: Place): Promise<ContentDirectory>;
}

interface Found {
  directory: ContentDirectory;
  container: Container;
}

/** The folder's entries, waiting for its first listing where none is saved. */
async function entriesOf(listings: Listings, folder: Place): Promise<Entry[]> {
  const saved = await listings.saved(folder);
  if (saved) return saved;
  const { state, release } = listings.watch(folder);
  while (state.getState().refreshing) {
    await new Promise<void>((resolve) => {
      const unsubscribe = state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
  release();
  const { entries, error } = state.getState();
  if (!entries) throw error ?? new AppError('cancelled');
  return entries;
}

/** One folder as the media server sees it. */
export class Share {
  readonly state: StoreApi<SharingState>;
  private found: Promise<Found | null> | null = null;
  private askedAt = 0;
  private failed = false;
  private watchers = 0;
  private siblings: Siblings | null = null;
  /** The listing that the current walk's items were first joined to. */
  private joinedTo: Siblings | null = null;
  private stopWarming: (() => void) | null = null;

  constructor(
    readonly place: Place,
    private readonly context: ShareContext,
  ) {
    this.state = createStore<SharingState>(() => ({
      dlnaEnabled: context.settled(place) ?? context.answers.get(place),
    }));
  }

  get watched(): boolean {
    return this.watchers > 0;
  }

  watch(): () => void {
    if (this.watchers++ === 0) void this.ask();
    let released = false;
    return () => {
      if (!released && --this.watchers === 0) this.cool();
      released = true;
    };
  }

  /** Walks to the folder anew, since the server's ids may have changed. It never rejects. */
  ask(): Promise<Found | null> {
    this.askedAt = Date.now();
    this.failed = false;
    this.joinedTo = null;
    const settled = this.context.settled(this.place);
    if (settled !== null) {
      this.found = Promise.resolve(null);
      this.state.setState({ dlnaEnabled: settled });
      return this.found;
    }
    const asking: Promise<Found | null> = this.walk().then(
      (found) => {
        if (this.found === asking) this.answer(found);
        return found;
      },
      (error: unknown) => {
        if (this.found === asking) this.fail(error);
        return null;
      },
    );
    this.found = asking;
    return asking;
  }

  recover(): void {
    if (this.watched && this.failed) void this.ask();
  }

  /** Where to fetch the file's thumbnail, or null. `checkWanted` throws to end the search. */
  async locate(entry: Entry, checkWanted: () => void): Promise<{ directory: ContentDirectory; target: string } | null> {
    const siblings = await this.currentSiblings();
    const relisted = this.joinedTo !== null && this.joinedTo !== siblings;
    const aged = (!this.watched || this.failed) && Date.now() - this.askedAt > ANSWER_LIFE_MS;
    let asking = this.found && !relisted && !aged ? this.found : this.ask();
    this.joinedTo = siblings;
    for (let mayWalkAgain = true; ; mayWalkAgain = false) {
      const found = await asking;
      try {
        const target = await found?.container.thumbnailOf(entry, siblings, checkWanted);
        return found && target ? { directory: found.directory, target } : null;
      } catch (error) {
        if (!mayWalkAgain || !hasCode(error, 'changed')) throw error;
        asking = this.found && this.found !== asking ? this.found : this.ask();
      }
    }
  }

  /** Ends its work, and ignores an answer that is still on its way. */
  stop(): void {
    this.watchers = 0;
    this.found = null;
    this.cool();
  }

  private async currentSiblings(): Promise<Siblings> {
    const entries = await entriesOf(this.context.listings, this.place);
    if (this.siblings?.entries !== entries) this.siblings = new Siblings(entries);
    return this.siblings;
  }

  private async walk(): Promise<Found | null> {
    const directory = await this.context.directoryOf(this.place);
    const container = await findContainer(directory, this.place.path, async (path) =>
      path === this.place.path
        ? this.currentSiblings()
        : new Siblings(await entriesOf(this.context.listings, { ...this.place, path })),
    );
    return container && { directory, container };
  }

  private answer(found: Found | null): void {
    this.context.answers.set(this.place, found !== null);
    this.state.setState({ dlnaEnabled: found !== null });
    if (!this.watched || !found?.container.firstPage.items.some(({ thumbnail }) => thumbnail)) return;
    this.stopWarming ??= found.directory.keepWarm(THUMBNAILS_AT_ONCE);
  }

  /** With no answer, the last one stands. A server that answers, but not as a media server, shares nothing. */
  private fail(error: unknown): void {
    this.failed = true;
    const unanswered = isOutOfReach(error) || hasCode(error, 'cancelled', 'login-needed', 'login-refused');
    this.state.setState({ dlnaEnabled: unanswered && this.context.answers.get(this.place) === true });
  }

  private cool(): void {
    this.stopWarming?.();
    this.stopWarming = null;
  }
}

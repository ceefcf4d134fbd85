import { AppError, hasCode } from '@/lib/errors';
import { dial } from './dial';
import { HEAD_READ_BYTES } from './head';
import type { ConnectionOptions, NetPlatform, Route } from './types';
import { Wire } from './wire';

/** A mobile link needs longer for a handshake than the home network does. */
const CONNECT_TIMEOUT_MS = { local: 2000, remote: 6000 };
const MAX_DIALS = 6;
const IDLE_POLL_MS = 2000;
const IDLE_LIMIT_MS = 30_000;
const REDIAL_PAUSE_MS = 500;
/** A route that sent something this recently is up, whatever happens to one handshake. */
const RECENTLY_MS = 1000;

/** One open connection. */
export interface Link {
  wire: Wire;
  /** It was used or lay idle before, so the device may have dropped it unseen. */
  reused: boolean;
  /** Counts its spells in the idle list. */
  rests: number;
}

interface Waiter {
  needsNew: boolean;
  resolve(link: Link): void;
  reject(error: unknown): void;
}

/** The connections of one route. */
export class Pool {
  /** When a connection last received something. */
  heardAt = 0;
  /** When a reply was last given up halfway. The device may count its connection for a moment longer. */
  abandonedAt = 0;
  /** Multiplies the time that a body may stall. It grows with each stall, as a disk may be spinning up. */
  patience = 1;
  closed = false;
  private readonly links = new Set<Link>();
  private readonly idle: Link[] = [];
  private readonly waiters: Waiter[] = [];
  private dials = 0;
  private warmCount = 0;

  constructor(
    private readonly platform: NetPlatform,
    readonly route: Route,
    private readonly options: Pick<ConnectionOptions, 'connectTimeoutMs' | 'onRenewed'>,
  ) {}

  /** The idle connection that was used last, or else whichever comes first of a new and a freed one. */
  take(signal: AbortSignal, needsNew: boolean): Link | Promise<Link> {
    if (this.closed) throw new AppError('interrupted');
    const link = needsNew ? undefined : this.idle.pop();
    if (link) return link;
    return new Promise((resolve, reject) => {
      const waiter = { needsNew, resolve, reject };
      this.waiters.push(waiter);
      signal.addEventListener('abort', () => {
        if (remove(this.waiters, waiter)) reject(new AppError('cancelled'));
      });
      this.dialForWaiters();
    });
  }

  /** Takes back a connection that is ready for another request. */
  release(link: Link): void {
    if (!this.links.has(link)) return;
    link.reused = true;
    this.offer(link);
  }

  /** Closes a connection, and replaces it where it was one of the warm ones. */
  discard(link: Link): void {
    if (this.shut(link)) this.topUp();
  }

  /** The idle connections are likely dead. */
  dropIdle(): void {
    for (const link of [...this.idle]) this.shut(link);
  }

  keepWarm(count: number): void {
    this.warmCount = count;
    this.topUp();
  }

  close(): void {
    this.closed = true;
    for (const link of this.links) this.shut(link);
    for (const waiter of this.waiters.splice(0)) waiter.reject(new AppError('interrupted'));
  }

  private shut(link: Link): boolean {
    if (!this.links.delete(link)) return false;
    remove(this.idle, link);
    this.platform.sockets.close(link.wire.handle).catch(() => {});
    return true;
  }

  private offer(link: Link): void {
    const waiter = this.waiters.find(({ needsNew }) => !(needsNew && link.reused));
    if (waiter) {
      remove(this.waiters, waiter);
      waiter.resolve(link);
    } else {
      link.reused = true;
      this.idle.push(link);
      void this.watch(link);
    }
  }

  /** Reads an idle connection to see the device close it. The next request inherits that read for its reply. */
  private async watch(link: Link): Promise<void> {
    const rest = ++link.rests;
    const since = Date.now();
    for (;;) {
      const outcome = await link.wire.poll(HEAD_READ_BYTES, IDLE_POLL_MS).catch(() => false);
      if (link.rests !== rest || !this.idle.includes(link)) return;
      if (outcome !== null) break;
      if (Date.now() - since > IDLE_LIMIT_MS && this.links.size > this.warmCount) break;
    }
    this.shut(link);
    if (this.warmCount === 0) return;
    // A device that closes every connection at once must not be dialled in a tight loop.
    if (Date.now() - since < IDLE_POLL_MS) await this.platform.sleep(IDLE_POLL_MS);
    this.topUp();
  }

  private topUp(): void {
    while (!this.closed && this.links.size + this.dials < this.warmCount) void this.open();
  }

  private dialForWaiters(): void {
    while (this.dials < Math.min(this.waiters.length, MAX_DIALS)) void this.open();
  }

  private async open(): Promise<void> {
    this.dials++;
    try {
      const link = await this.connect();
      this.links.add(link);
      if (this.closed) this.shut(link);
      else this.offer(link);
    } catch (error) {
      if (hasCode(error, 'not-secure')) this.dropIdle();
      if (hasCode(error, 'unreachable') && (this.isServing() || Date.now() - this.abandonedAt < REDIAL_PAUSE_MS)) {
        // The link is saturated or the device allows no more connections: wait for a freed one, and try again.
        await this.platform.sleep(REDIAL_PAUSE_MS);
      } else {
        const unserved = this.waiters.length - (this.dials - 1);
        for (const waiter of this.waiters.splice(0, unserved)) waiter.reject(error);
      }
    }
    this.dials--;
    this.dialForWaiters();
  }

  /** Replies are flowing on this route right now. */
  isServing(): boolean {
    return this.links.size > this.idle.length && Date.now() - this.heardAt < RECENTLY_MS;
  }

  private async connect(): Promise<Link> {
    const { route, platform, options } = this;
    const timeoutMs = options.connectTimeoutMs ?? CONNECT_TIMEOUT_MS[route.name];
    const { handle, fingerprint } = await dial(platform.sockets, route.address, route.trust, timeoutMs);
    if (handle === null) throw new AppError('not-secure');
    if (route.trust.pin !== null && route.trust.pin !== fingerprint) {
      route.trust = { ...route.trust, pin: fingerprint };
      options.onRenewed?.(route.name, fingerprint);
    }
    return { wire: new Wire(platform.sockets, handle), reused: false, rests: 0 };
  }
}

function remove<T>(list: T[], item: T): boolean {
  const index = list.indexOf(item);
  if (index >= 0) list.splice(index, 1);
  return index >= 0;
}

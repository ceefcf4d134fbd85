import { Pool } from './pool';
import type { ConnectionOptions, NetPlatform, Reachability, Route } from './types';

/** What is known about the routes at one moment. Every change makes a new one. */
export interface Choice {
  /** In the order to try them. */
  order: Pool[];
  /** The route that answered last. */
  working: Pool | null;
  /** The last in `order` was the working one until it stalled. */
  afterStall: boolean;
}

/** Remembers which route works, and keeps that one's connections warm. */
export class Routes {
  choice: Choice;
  /** In order of preference. */
  pools: Pool[];
  private readonly routes: Route[];
  private warmCount = 0;
  private reported: Reachability | null = null;

  constructor(
    private readonly platform: NetPlatform,
    private readonly options: ConnectionOptions,
  ) {
    // Copies, since a renewed certificate changes a route's pin.
    this.routes = options.routes.map((route) => ({ ...route }));
    this.pools = this.newPools();
    this.choice = this.openChoice();
  }

  /** `since` is the choice that the caller started from: news that is older than the last change is ignored. */
  answered(pool: Pool, since: Choice): void {
    if (since !== this.choice || pool.closed) return;
    if (pool !== since.working) {
      since.working?.dropIdle();
      this.choose({ order: [pool, ...this.others(pool)], working: pool, afterStall: false });
    }
    this.report(pool.route.name);
  }

  noneAnswered(since: Choice): void {
    if (since !== this.choice) return;
    if (since.order !== this.pools) this.choose(this.openChoice());
    this.report('offline');
  }

  stalled(pool: Pool): void {
    pool.dropIdle();
    if (pool !== this.choice.working) return;
    this.choose({ order: [...this.others(pool), pool], working: null, afterStall: true });
  }

  /** The next result is reported even where it is the same as the last. */
  recheck(): void {
    this.reported = null;
  }

  keepWarm(count: number): void {
    this.warmCount = count;
    for (const pool of this.pools) pool.keepWarm(pool === this.choice.working ? count : 0);
  }

  /** Closes every connection and forgets the route. */
  reset(): void {
    for (const pool of this.pools) pool.close();
    this.pools = this.newPools();
    this.choose(this.openChoice());
    this.recheck();
  }

  private newPools(): Pool[] {
    return this.routes.map((route) => new Pool(this.platform, route, this.options));
  }

  private openChoice(): Choice {
    return { order: this.pools, working: null, afterStall: false };
  }

  private others(pool: Pool): Pool[] {
    return this.pools.filter((other) => other !== pool);
  }

  private choose(choice: Choice): void {
    this.choice = choice;
    this.keepWarm(this.warmCount);
  }

  private report(reachability: Reachability): void {
    if (reachability === this.reported) return;
    this.reported = reachability;
    this.options.onReachability?.(reachability);
  }
}

import { AppError, hasCode } from '@/lib/errors';
import { Delivery } from './delivery';
import type { Pool } from './pool';
import { race, type Contender } from './race';
import { Routes } from './routes';
import type { Connection, ConnectionOptions, HttpReply, HttpRequest, NetPlatform, RouteName } from './types';

const BUSY_STATUSES = [429, 503];

function probe(pool: Pool): Contender<Pool> {
  return async ({ signal }) => {
    pool.release(await pool.take(signal, true));
    return pool;
  };
}

export function createConnection(platform: NetPlatform, options: ConnectionOptions): Connection {
  const routes = new Routes(platform, options);
  const warmClaims = new Set<{ count: number }>();
  let closed = false;

  /** Starts `work` again where a network change cut it off and that does no harm. */
  async function acrossResets<T>(repeatable: boolean, work: () => Promise<T>): Promise<T> {
    for (;;) {
      if (closed) throw new AppError('interrupted');
      const { pools } = routes;
      try {
        return await work();
      } catch (error) {
        if (!repeatable || pools === routes.pools || hasCode(error, 'cancelled')) throw error;
      }
    }
  }

  async function deliver(request: HttpRequest): Promise<HttpReply> {
    for (let tries = 0; ; tries++) {
      const reply = await acrossResets(request.repeatable ?? false, () =>
        new Delivery(platform, routes, request, options.authorization).run(),
      );
      const delay = request.busyDelaysMs?.[tries];
      if (delay === undefined || !BUSY_STATUSES.includes(reply.status)) return reply;
      reply.body.close();
      await platform.sleep(delay);
    }
  }

  async function findRoute(): Promise<RouteName> {
    const { choice, pools } = routes;
    try {
      const pool = await race(pools.map(probe), () => {});
      routes.recheck();
      routes.answered(pool, choice);
      return pool.route.name;
    } catch (error) {
      routes.recheck();
      routes.noneAnswered(choice);
      throw error;
    }
  }

  const reach = (): Promise<RouteName> => acrossResets(true, findRoute);

  function applyWarmth(): void {
    routes.keepWarm(Math.max(0, ...[...warmClaims].map(({ count }) => count)));
  }

  function warmUp(): void {
    // A failure here is reported as reachability, and met again by the next request.
    if (warmClaims.size > 0 && !routes.choice.working && !routes.choice.afterStall) reach().catch(() => {});
  }

  return {
    request: deliver,
    reach,
    keepWarm(count) {
      const claim = { count };
      warmClaims.add(claim);
      applyWarmth();
      warmUp();
      return () => {
        warmClaims.delete(claim);
        applyWarmth();
      };
    },
    reset() {
      routes.reset();
      warmUp();
    },
    close() {
      closed = true;
      routes.reset();
    },
  };
}

import { AppError, hasCode, throwIfCancelled } from '@/lib/errors';
import { ReplyBody } from './body';
import { wholeBody } from './decode';
import { encodeRequest, Exchange } from './exchange';
import type { ReplyHead } from './head';
import type { Link, Pool } from './pool';
import { race, type Contender, type Turn } from './race';
import type { Routes } from './routes';
import type { HttpReply, HttpRequest, NetPlatform } from './types';

/** After a stall, how long the other route may take to connect before the stalled one is tried too. */
const HEAD_START_MS = 1000;
/** How long a silent request may still take once its route has refused a new connection too. */
const GRACE_MS = 3000;
const REQUEST_TIMEOUT = 408;

interface Answer {
  pool: Pool;
  link: Link;
  head: ReplyHead;
}

/** Carries one request to whichever route answers it. */
export class Delivery {
  private readonly choice;
  /** The route on which a reused connection went silent. It may be that connection alone that is dead. */
  private doubted: Pool | null = null;
  private giveUpAt = Infinity;

  constructor(
    private readonly platform: NetPlatform,
    private readonly routes: Routes,
    private readonly request: HttpRequest,
    private readonly authorization: string | undefined,
  ) {
    this.choice = routes.choice;
  }

  async run(): Promise<HttpReply> {
    const { request, routes, choice } = this;
    const contenders = choice.order.map(
      (pool): Contender<Answer> =>
        (turn) =>
          this.attempt(pool, turn, false),
    );
    if (request.repeatable) contenders.push((turn) => this.attemptAfresh(turn));
    const answer = await race(contenders, ({ pool, link }) => pool.discard(link), request.signal).catch(
      (error: unknown) => {
        if (hasCode(error, 'unreachable', 'not-secure', 'local-network-denied', 'plain-http')) {
          routes.noneAnswered(choice);
        }
        throw error;
      },
    );
    // One lost race is no reason to leave a route on which other replies are flowing.
    if (answer.pool === choice.working || !choice.working?.isServing()) routes.answered(answer.pool, choice);
    return this.replyOf(answer);
  }

  private replyOf({ pool, link, head }: Answer): HttpReply {
    const { request, platform, routes } = this;
    const { status, headers } = head;
    try {
      throwIfCancelled(request.signal);
      const body = new ReplyBody({
        pool,
        link,
        head,
        request,
        files: platform.files,
        onStall: () => routes.stalled(pool),
      });
      return { status, headers, address: pool.route.address, body, bytes: (max) => wholeBody({ headers, body }, max) };
    } catch (error) {
      pool.discard(link);
      throw error;
    }
  }

  private async attemptAfresh(turn: Turn): Promise<Answer> {
    if (!this.doubted) throw new AppError('interrupted');
    const answer = await this.attempt(this.doubted, turn, true).catch((error: unknown) => {
      this.giveUpAt = Date.now() + GRACE_MS;
      throw error;
    });
    answer.pool.dropIdle();
    return answer;
  }

  private async connect(pool: Pool, turn: Turn, needsNew: boolean): Promise<Link> {
    let connecting = true;
    if (this.choice.afterStall && this.request.repeatable && pool === this.choice.order[0]) {
      void this.platform.sleep(HEAD_START_MS).then(() => connecting && this.choice.order.length > 1 && turn.callNext());
    }
    try {
      return await pool.take(turn.signal, needsNew);
    } finally {
      connecting = false;
    }
  }

  private async attempt(pool: Pool, turn: Turn, needsNew: boolean): Promise<Answer> {
    const { request } = this;
    const encoded = encodeRequest(request, pool.route.address, this.authorization);
    const link = await this.connect(pool, turn, needsNew);
    if (turn.signal.aborted) pool.release(link);
    throwIfCancelled(turn.signal);
    if (!request.repeatable) turn.commit();

    const hangUp = (): void => pool.discard(link);
    const exchange = new Exchange(link.wire, request, () => {
      const now = Date.now();
      if (pool === this.doubted && now >= this.giveUpAt && now - pool.heardAt > GRACE_MS)
        throw new AppError('unreachable');
      if (link.reused) this.doubted ??= pool;
      turn.callNext();
    });
    turn.signal.addEventListener('abort', hangUp);
    try {
      const head = await exchange.run(encoded);
      pool.heardAt = Date.now();
      // Some servers say 408 as they close an idle connection.
      if (head.status !== REQUEST_TIMEOUT || !link.reused) return { pool, link, head };
    } catch (error) {
      const wasStale = link.reused && exchange.untouched && hasCode(error, 'interrupted');
      if (!wasStale || turn.signal.aborted) {
        hangUp();
        throw error;
      }
    } finally {
      turn.signal.removeEventListener('abort', hangUp);
    }
    hangUp();
    return this.attempt(pool, turn, true);
  }
}

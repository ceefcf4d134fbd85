import { AppError } from '@/lib/errors';
import type { Connection, HttpReply, HttpRequest, RouteName } from '@/lib/net/types';

interface Guard {
  /** Why nothing may be sent now, or null. */
  refusal(): Error | null;
  connect(): Connection;
  onFailure?(error: unknown): void;
}

interface WarmHold {
  count: number;
  release: (() => void) | null;
}

/** A connection that sends nothing while its guard objects, and that outlives a change of address, pin or password. */
export class GuardedConnection implements Connection {
  private current: Connection | null = null;
  private readonly holds = new Set<WarmHold>();
  private closed = false;

  constructor(private readonly guard: Guard) {}

  request(request: HttpRequest): Promise<HttpReply> {
    return this.use((connection) => connection.request(request));
  }

  reach(): Promise<RouteName> {
    return this.use((connection) => connection.reach());
  }

  keepWarm(count: number): () => void {
    const hold: WarmHold = { count, release: null };
    this.holds.add(hold);
    this.warm(hold);
    return () => {
      if (this.holds.delete(hold)) hold.release?.();
    };
  }

  reset(): void {
    this.cool();
    this.current?.reset();
    for (const hold of this.holds) this.warm(hold);
  }

  /** Goes on with a new connection. What was using the old one is interrupted, and so may try again. */
  reconnect(): void {
    this.cool();
    this.current?.close();
    this.current = null;
    for (const hold of this.holds) this.warm(hold);
  }

  close(): void {
    this.closed = true;
    this.reconnect();
  }

  private refusal(): Error | null {
    return this.guard.refusal() ?? (this.closed ? new AppError('interrupted') : null);
  }

  private connection(): Connection {
    this.current ??= this.guard.connect();
    return this.current;
  }

  private async use<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
    const refusal = this.refusal();
    if (refusal) throw refusal;
    const connection = this.connection();
    try {
      return await work(connection);
    } catch (error) {
      if (connection === this.current) this.guard.onFailure?.(error);
      throw error;
    }
  }

  private warm(hold: WarmHold): void {
    if (!this.refusal()) hold.release = this.connection().keepWarm(hold.count);
  }

  private cool(): void {
    for (const hold of this.holds) {
      hold.release?.();
      hold.release = null;
    }
  }
}

import { parse as parseRange } from 'range-parser';

import { AppError } from '@/lib/errors';
import { readRequestHead } from '@/lib/net/head';
import type { Handle, Platform } from '@/platform/types';

export interface Playable {
  sizeBytes: number;
  mime: string;
  /** Writes `start` to `end` to the player, until the signal says that it hung up. */
  send(player: Handle, start: number, end: number, signal: AbortSignal): Promise<void>;
}

interface Published {
  playable: Playable;
  players: Set<Handle>;
}

interface Listener {
  handle: Handle;
  port: number;
}

/** range-parser's code for a well-formed range that lies outside the file. */
const UNSATISFIABLE = 2;
const HEAD_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 250;

/**
 * Feeds the phone's own players over loopback. Other apps can reach it too, so it answers only GET and HEAD, under a
 * random token and opaque ids.
 */
export class StreamServer {
  private readonly token: string;
  private readonly published = new Map<string, Published>();
  private listening: Promise<Listener> | null = null;
  private port = 0;
  private nextId = 0;
  private closed = false;

  constructor(private readonly platform: Pick<Platform, 'sockets' | 'sleep' | 'randomHex'>) {
    this.token = platform.randomHex(16);
  }

  /** Each URL is new, so that no player's own cache can answer for it. */
  async publish(playable: Playable, extension: string): Promise<{ url: string; withdraw(this: void): void }> {
    const { port } = await this.listen();
    const target = `/${this.token}/${this.nextId++}${extension && `.${extension}`}`;
    const players = new Set<Handle>();
    this.published.set(target, { playable, players });
    return {
      url: `http://127.0.0.1:${port}${target}`,
      withdraw: () => {
        this.published.delete(target);
        for (const player of players) void this.platform.sockets.close(player);
      },
    };
  }

  /** iOS takes listeners from a suspended app without a word. Closing ours makes the accept loop listen again. */
  async revive(): Promise<void> {
    const listener = await this.listening?.catch(() => null);
    if (listener) await this.platform.sockets.close(listener.handle);
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const { players } of this.published.values())
      for (const player of players) void this.platform.sockets.close(player);
    this.published.clear();
    await this.revive();
  }

  private listen(): Promise<Listener> {
    this.listening ??= this.bind().then(
      (listener) => {
        this.port = listener.port;
        void this.acceptAll(listener);
        return listener;
      },
      (error: unknown) => {
        this.listening = null;
        throw new AppError('unexpected', `The player could not be started: ${String(error)}`);
      },
    );
    return this.listening;
  }

  /** A playlist holds URLs with the old port, so that port is worth a second try before another. */
  private async bind(): Promise<Listener> {
    const { sockets, sleep } = this.platform;
    return sockets
      .listen(this.port)
      .catch(() => sleep(RELISTEN_DELAY_MS).then(() => sockets.listen(this.port)))
      .catch(() => sockets.listen(0));
  }

  private async acceptAll({ handle }: Listener): Promise<void> {
    const { sockets } = this.platform;
    try {
      for (;;) void this.serve(await sockets.accept(handle));
    } catch {
      await sockets.close(handle);
      this.listening = null;
      if (!this.closed && this.published.size > 0) this.listen().catch(() => undefined);
    }
  }

  private async serve(player: Handle): Promise<void> {
    const { sockets } = this.platform;
    let item: Published | undefined;
    try {
      const request = await readRequestHead(sockets, player, HEAD_TIMEOUT_MS);
      if (!request) return;
      item = this.published.get(request.target);
      if (!item) return await this.writeHead(player, '404 Not Found', 0);
      if (request.method !== 'GET' && request.method !== 'HEAD') {
        return await this.writeHead(player, '405 Method Not Allowed', 0, 'Allow: GET, HEAD');
      }
      item.players.add(player);
      await this.answer(player, item.playable, request.headers.get('range'), request.method === 'GET');
    } catch {
      // The player hung up, or its file failed, which the file reports itself. Closing tells the player.
    } finally {
      item?.players.delete(player);
      await sockets.close(player);
    }
  }

  private async answer(
    player: Handle,
    playable: Playable,
    header: string | undefined,
    withBody: boolean,
  ): Promise<void> {
    const { sizeBytes, mime } = playable;
    const asked = header && sizeBytes > 0 ? parseRange(sizeBytes, header) : null;
    if (asked?.code === UNSATISFIABLE && asked.ranges.length === 0) {
      return this.writeHead(player, '416 Range Not Satisfiable', 0, `Content-Range: bytes */${sizeBytes}`);
    }
    const range = asked?.type === 'bytes' && asked.ranges.length === 1 ? asked.ranges[0] : undefined;
    const start = range?.start ?? 0;
    const end = range ? range.end + 1 : sizeBytes;
    const headers = [`Content-Type: ${mime}`, 'Accept-Ranges: bytes', 'Cache-Control: no-store'];
    if (range) headers.push(`Content-Range: bytes ${start}-${end - 1}/${sizeBytes}`);
    await this.writeHead(player, range ? '206 Partial Content' : '200 OK', end - start, ...headers);
    if (!withBody) return;

    const hangUp = new AbortController();
    const onHangUp = (): void => {
      hangUp.abort();
      void this.platform.sockets.close(player);
    };
    this.platform.sockets.read(player, 1, 0).then(onHangUp, onHangUp);
    await playable.send(player, start, end, hangUp.signal);
  }

  private writeHead(player: Handle, status: string, length: number, ...headers: string[]): Promise<void> {
    const lines = [`HTTP/1.1 ${status}`, `Content-Length: ${length}`, 'Connection: close', ...headers];
    return this.platform.sockets.write(
      player,
      new TextEncoder().encode(`${lines.join('\r\n')}\r\n\r\n`),
      HEAD_TIMEOUT_MS,
    );
  }
}

import type { Platform, Trust } from '@/platform/types';

export type NetPlatform = Pick<Platform, 'sockets' | 'files' | 'sleep'>;

/** An HTTPS address. `basePath` is percent-encoded and ends with a slash. */
export interface Address {
  host: string;
  port: number;
  basePath: string;
}

export type RouteName = 'local' | 'remote';
export type Reachability = RouteName | 'offline';

export interface Route {
  name: RouteName;
  address: Address;
  trust: Trust;
}

export interface FileSlice {
  path: string;
  offset: number;
  length: number;
}

export interface SendOptions {
  signal?: AbortSignal;
  /** Awaited between pieces of a file body with the bytes sent so far, so it can also hold the upload back. */
  onSent?(sentBytes: number): void | Promise<void>;
}

export interface HttpRequest extends SendOptions {
  method: string;
  /** Percent-encoded and relative to the route's base path, with no leading slash. It may carry a query. */
  target: string;
  headers?: Record<string, string> | ((address: Address) => Record<string, string>);
  body?: Uint8Array | FileSlice;
  /** It changes nothing on the device, so it may be repeated and raced between routes. */
  repeatable?: boolean;
  /** How long the reply's head may take. 30 s unless given. */
  replyTimeoutMs?: number;
  /** How long the body may stall, 30 s unless given. It is longer on a route whose last reply stalled. */
  stallTimeoutMs?: number;
  /** The pauses before asking again after a 429 or 503, which is how servers cap one client's connections. */
  busyDelaysMs?: number[];
}

/**
 * A reply's body, with any chunking removed. Once its last byte is read, the connection returns to the pool.
 * A stall or a cut throws `interrupted`; a file failure passes through as an `IoError`; an abort throws `cancelled`.
 */
export interface Body {
  /** What has arrived, up to `maxBytes`. Empty at the end. */
  read(maxBytes: number): Promise<Uint8Array>;
  /** As `Sockets.readToFile`. 0 at the end. */
  readToFile(path: string, offset: number, maxBytes: number): Promise<number>;
  /** Gives up the rest. Harmless after the end. */
  close(): void;
}

export interface HttpReply {
  status: number;
  /** Names are lower-case. */
  headers: Map<string, string>;
  /** The address that answered. */
  address: Address;
  body: Body;
  /** The whole body, with gzip undone. Throws `too-large` past `maxBytes` of result. */
  bytes(maxBytes: number): Promise<Uint8Array>;
}

export interface ConnectionOptions {
  /** In order of preference. */
  routes: Route[];
  /** The value of the Authorization header. */
  authorization?: string;
  /** Unless given, 2 s for the local route and 6 s for the remote one. */
  connectTimeoutMs?: number;
  onReachability?(reachability: Reachability): void;
  /** A route that allows system trust met a trusted successor of its pinned certificate. */
  onRenewed?(route: RouteName, fingerprint: string): void;
}

/** HTTP/1.1 over pinned sockets, with route choice and a keep-alive pool. */
export interface Connection {
  /**
   * Throws `not-secure`, `unreachable`, `interrupted`, `local-network-denied`, `plain-http`, `malformed`, `too-large`
   * or `cancelled`.
   */
  request(request: HttpRequest): Promise<HttpReply>;
  /** Connects afresh, in order of preference, without sending a request. Throws as `request` does. */
  reach(): Promise<RouteName>;
  /** Keeps `count` connections open, busy ones included, and replaces lost ones, until the result is called. */
  keepWarm(count: number): () => void;
  /** The network changed: forget the route, and interrupt what is using it. */
  reset(): void;
  close(): void;
}

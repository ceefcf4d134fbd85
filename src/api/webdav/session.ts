import { strToU8 } from 'fflate';
import { AppError } from '@/lib/errors';
import { percentEncode } from '@/lib/net/percent';
import type { Connection, HttpReply, HttpRequest } from '@/lib/net/types';
import { errorOfStatus } from './status';

function propfindBody(...properties: string[]): Uint8Array {
  const list = properties.map((name) => `<D:${name}/>`).join('');
  return strToU8(
    `<?xml version="1.0" encoding="utf-8"?><D:propfind xmlns:D="DAV:"><D:prop>${list}</D:prop></D:propfind>`,
  );
}

const QUERIES = {
  entry: propfindBody('resourcetype', 'getcontentlength', 'getlastmodified', 'getetag'),
  quota: propfindBody('quota-available-bytes', 'quota-used-bytes'),
};

export interface Propfind {
  target: string;
  depth: 0 | 1;
  query: keyof typeof QUERIES;
  signal?: AbortSignal;
}

/** A folder's target ends with a slash: without one, Apache redirects and nginx refuses changes. */
export function targetOf(path: string, isFolder: boolean): string {
  const segments = path.split('/').filter(Boolean);
  if (segments.includes('.') || segments.includes('..')) {
    throw new AppError('invalid-input', 'A path may not hold "." or "..".');
  }
  return segments.map(percentEncode).join('/') + (isFolder && segments.length > 0 ? '/' : '');
}

function propfindRequest({ target, depth, query, signal }: Propfind): HttpRequest {
  // One entry's reply costs more to inflate than to carry.
  const encoding = depth === 0 ? 'identity' : 'gzip';
  const headers = {
    Depth: String(depth),
    'Content-Type': 'application/xml; charset=utf-8',
    'Accept-Encoding': encoding,
  };
  return { method: 'PROPFIND', target, headers, body: QUERIES[query], repeatable: true, signal };
}

function requireBasic(challenge: string): void {
  const schemes = challenge.replace(/"[^"]*"/g, '');
  if (/(^|,)\s*basic\b/i.test(schemes)) return;
  const offered = /^[a-z]{1,20}/i.exec(schemes)?.[0];
  if (!offered) return;
  throw new AppError(
    'not-webdav',
    `This server offers only ${offered} sign-in. Turn on Basic authentication on the device.`,
  );
}

/** Forbidden by a 401, which a device may count as a failed login, so nothing more should be asked there. */
export class ShareRefusal extends AppError {}

/** Sends one user's requests, and tells a refused login from a forbidden share. */
export class Session {
  private loginCheck: Promise<boolean> | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly onLoginRefused: () => void,
  ) {}

  /** Returns any reply but a 401. Unless it is a success, its body is already closed. */
  async send(request: HttpRequest): Promise<HttpReply> {
    const reply = await this.connection.request(request);
    if (reply.status >= 300) reply.body.close();
    if (reply.status !== 401) return reply;
    requireBasic(reply.headers.get('www-authenticate') ?? '');
    // Apache and nginx also answer 401 for a share that this user may not open.
    if (request.target !== '' && (await this.rootAcceptsLogin())) throw new ShareRefusal('forbidden');
    this.onLoginRefused();
    throw new AppError('login-refused');
  }

  /** Returns a reply whose body should be a multistatus. */
  async propfind(propfind: Propfind): Promise<HttpReply> {
    const { target } = propfind;
    const reply = await this.send(propfindRequest(propfind));
    const { status } = reply;
    if (status < 300) return reply;
    // The one redirect that is followed is a folder's to its slash, and the Location itself is never used.
    if (status < 400 && /[^/]$/.test(target) && reply.headers.get('location')?.endsWith('/')) {
      return this.propfind({ ...propfind, target: `${target}/` });
    }
    if (status === 501 || (target === '' && [400, 404, 405].includes(status))) {
      throw new AppError('not-webdav', 'No WebDAV server answers at this address. Check its port and path.');
    }
    throw errorOfStatus(status);
  }

  /** Requests that are refused together share one check, since devices ban an address after repeated failures. */
  private rootAcceptsLogin(): Promise<boolean> {
    return (this.loginCheck ??= this.connection
      .request(propfindRequest({ target: '', depth: 0, query: 'entry' }))
      .then(({ status, body }) => {
        body.close();
        if (status >= 500) throw errorOfStatus(status);
        return status !== 401;
      })
      .finally(() => (this.loginCheck = null)));
  }
}

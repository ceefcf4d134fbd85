import fs, { type BigIntStats } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { parse as parseContentRange } from 'content-range';
import { parse as parseRange } from 'range-parser';

import { childOf, isWithin, nameOf, parentOf, typeOfFile } from '@/lib/entry';

import { paced, pathBelow, sendStatus, sendXml, type Exchange } from './exchange';

export const DAV_BASE = '/dav/';

/** Answers the request itself, or returns the status of a reply without a body. */
type Method = (exchange: Exchange, path: string) => Promise<number | void> | number;

function validators({ behaviour }: Exchange, stats: BigIntStats): { ETag?: string; 'Last-Modified'?: string } {
  const etag = [stats.ino, stats.birthtimeNs, stats.size, stats.mtimeNs].map((part) => part.toString(36)).join('-');
  return {
    ...(behaviour.sendsEtags && { ETag: `"${etag}"` }),
    ...(behaviour.sendsDates && { 'Last-Modified': stats.mtime.toUTCString() }),
  };
}

function isForbidden({ behaviour, tree, user }: Exchange, path: string): boolean {
  return tree.isInternal(path) || (behaviour.forbidden[user] ?? []).some((folder) => isWithin(path, folder));
}

function hasParent({ tree, user }: Exchange, path: string): boolean {
  return tree.stat(parentOf(path), user)?.isDirectory() ?? false;
}

function describe(exchange: Exchange, path: string, stats: BigIntStats, withQuota: boolean): string {
  const { capacityBytes, freeBytes } = exchange.behaviour;
  const { ETag, 'Last-Modified': modified } = validators(exchange, stats);
  const isFolder = stats.isDirectory();
  const properties = Object.entries({
    resourcetype: isFolder ? '<D:collection/>' : '',
    getcontentlength: isFolder ? undefined : stats.size,
    getlastmodified: modified,
    getetag: ETag,
    ...(withQuota && {
      'quota-available-bytes': freeBytes,
      'quota-used-bytes': Math.max(0, capacityBytes - freeBytes),
    }),
  }).map(([name, value]) => (value === undefined ? '' : `<D:${name}>${value}</D:${name}>`));
  const href =
    DAV_BASE + path.slice(1).split('/').map(encodeURIComponent).join('/') + (isFolder && path !== '/' ? '/' : '');
  return (
    `<D:response><D:href>${href}</D:href><D:propstat><D:prop>${properties.join('')}</D:prop>` +
    `<D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>\n`
  );
}

const propfind: Method = async (exchange, path) => {
  const { request, tree, user, behaviour } = exchange;
  const withQuota = (await text(request)).includes('quota-') && behaviour.reportsQuota;
  const stats = tree.stat(path, user);
  if (!stats) return 404;
  const { depth } = request.headers;
  if (depth !== '0' && depth !== '1') return 403;

  let responses = describe(exchange, path, stats, withQuota);
  for (const name of depth === '1' && stats.isDirectory() ? tree.names(path, user) : []) {
    const child = tree.stat(childOf(path, name), user);
    if (child) responses += describe(exchange, childOf(path, name), child, false);
  }
  await sendXml(exchange, 207, `<D:multistatus xmlns:D="DAV:">\n${responses}</D:multistatus>\n`);
};

const get: Method = async (exchange, path) => {
  const { request, response, tree, user, behaviour, logged } = exchange;
  const stats = tree.stat(path, user);
  if (!stats?.isFile()) return stats ? 405 : 404;
  const size = Number(stats.size);
  const version = validators(exchange, stats);
  const { range: asked, 'if-range': ifRange, 'if-match': ifMatch } = request.headers;
  if (ifMatch && ifMatch !== '*' && ifMatch !== version.ETag) return 412;

  let [start, length] = [0, size];
  const current = !ifRange || Object.values(version).includes(String(ifRange));
  if (asked && current && size > 0 && !behaviour.ignoreRange) {
    const [range] = parseRange(size, asked).ranges;
    if (!range) return sendStatus(response, 416, { 'Content-Range': `bytes */${size}` });
    [start, length] = [range.start, Math.min(range.end + 1 - range.start, behaviour.maxRangeBytes ?? Infinity)];
    response.statusCode = 206;
    response.setHeader('Content-Range', `bytes ${start}-${start + length - 1}/${size}`);
  }
  response.writeHead(response.statusCode, {
    ...version,
    'Content-Type': typeOfFile(nameOf(path)).mime,
    'Content-Length': length,
    'Accept-Ranges': 'bytes',
  });
  if (request.method === 'HEAD' || length === 0) return void response.end();

  response.flushHeaders();
  // Opened at once, so that the bytes belong to the validators above even if the file is replaced.
  const file = fs.createReadStream('', {
    fd: fs.openSync(tree.diskPath(path, user), 'r'),
    start,
    end: start + length - 1,
  });
  await pipeline(async function* () {
    for await (const piece of paced(exchange, file, true)) {
      logged.fileBytes += piece.length;
      yield piece;
    }
  }, response).finally(() => file.destroy());
};

const put: Method = async (exchange, path) => {
  const { request, tree, user, behaviour } = exchange;
  const { 'content-range': contentRange, 'content-length': length, 'if-none-match': ifNoneMatch } = request.headers;
  const existing = tree.stat(path, user);
  if (!hasParent(exchange, path) || existing?.isDirectory()) return 409;
  if (existing && ifNoneMatch === '*') return 412;
  if (contentRange && behaviour.rangedPut === 'refuse') return 501;
  if (Number(length) > behaviour.freeBytes) return 507;

  const target = tree.diskPath(path, user);
  const body = paced(exchange, request, true);
  if (contentRange && behaviour.rangedPut === 'resume') {
    const start = parseContentRange(contentRange)?.start;
    if (typeof start !== 'number') return 400;
    await pipeline(body, fs.createWriteStream(target, { flags: existing ? 'r+' : 'w', start }));
  } else {
    const staged = tree.stagingPath();
    await pipeline(body, fs.createWriteStream(staged))
      .then(() => fs.renameSync(staged, target))
      .finally(() => fs.rmSync(staged, { force: true }));
  }
  return existing ? 204 : 201;
};

const makeFolder: Method = (exchange, path) => {
  const { tree, user } = exchange;
  if (tree.stat(path, user)) return 405;
  if (!hasParent(exchange, path)) return 409;
  fs.mkdirSync(tree.diskPath(path, user));
  return 201;
};

const move: Method = (exchange, path) => {
  const { request, tree, user, behaviour } = exchange;
  const to = pathBelow(DAV_BASE, String(request.headers.destination));
  if (to === null) return 400;
  if (isForbidden(exchange, to)) return behaviour.forbiddenStatus;
  if (!tree.stat(path, user)) return 404;
  if (isWithin(to, path) || isWithin(path, to)) return 403;
  if (!hasParent(exchange, to)) return 409;
  const replaced = tree.stat(to, user);
  if (replaced && request.headers.overwrite === 'F') return 412;
  fs.rmSync(tree.diskPath(to, user), { recursive: true, force: true });
  fs.renameSync(tree.diskPath(path, user), tree.diskPath(to, user));
  return replaced ? 204 : 201;
};

const remove: Method = ({ tree, user }, path) => {
  if (path === '/') return 403;
  if (!tree.stat(path, user)) return 404;
  fs.rmSync(tree.diskPath(path, user), { recursive: true });
  return 204;
};

const METHODS: Record<string, Method> = {
  OPTIONS: async ({ response }) => sendStatus(response, 200, { DAV: '1', Allow: Object.keys(METHODS).join(', ') }),
  PROPFIND: propfind,
  GET: get,
  HEAD: get,
  PUT: put,
  MKCOL: makeFolder,
  MOVE: move,
  DELETE: remove,
};

export async function serveWebdav(exchange: Exchange): Promise<void> {
  const { method, path } = exchange.logged;
  const serve = METHODS[method] ?? (() => 405);
  const status = isForbidden(exchange, path) ? exchange.behaviour.forbiddenStatus : await serve(exchange, path);
  if (status) sendStatus(exchange.response, status);
}

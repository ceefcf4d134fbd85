import { createReadStream, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import mime from 'mime';

import { SETTINGS_ID } from '@/platform/web/protocol';

export function isFile(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isFile() ?? false;
}

export function sendText(response: ServerResponse, status: number, text: string, type = 'text/plain'): void {
  response.writeHead(status, { 'Content-Type': `${type}; charset=utf-8`, 'Cache-Control': 'no-store' }).end(text);
}

export async function sendFile(response: ServerResponse, path: string, headers?: OutgoingHttpHeaders): Promise<void> {
  if (!isFile(path)) return sendText(response, 404, 'No such file.');
  response.writeHead(200, {
    'Content-Type': mime.getType(path) ?? 'application/octet-stream',
    'Content-Length': statSync(path).size,
    ...headers,
  });
  await pipeline(createReadStream(path), response);
}

/** Sends a page with its host's settings in it, so that one bundle serves any host. */
export async function sendPage(response: ServerResponse, path: string, settings: object): Promise<void> {
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  const element = `<script type="application/json" id="${SETTINGS_ID}">${json}</script>`;
  const html = (await readFile(path, 'utf8')).replace('</head>', (end) => element + end);
  response.setHeader('Content-Security-Policy', "frame-ancestors 'self'");
  sendText(response, 200, html, 'text/html');
}

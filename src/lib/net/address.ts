import { AppError } from '@/lib/errors';
import { percentDecode, percentEncode } from './percent';
import type { Address } from './types';

const HTTPS_PORT = 443;
const MAX_ADDRESS_LENGTH = 2048;
const SECURE_SCHEMES = ['https', 'davs', 'webdavs'];
const PLAIN_SCHEMES = ['http', 'dav', 'webdav'];
const HOST_NAME = /^(?=.{1,253}$)[a-z\d_][\w-]{0,62}(\.[a-z\d_][\w-]{0,62})*$/;

const invalid = (message: string): AppError => new AppError('invalid-input', message);

function isIpv4(host: string): boolean {
  const parts = host.split('.');
  return parts.length === 4 && parts.every((part) => /^(0|[1-9]\d{0,2})$/.test(part) && Number(part) < 256);
}

function isIpv6(host: string): boolean {
  const halves = host.split('::');
  const groups = halves.flatMap((half) => (half ? half.split(':') : []));
  if (isIpv4(groups[groups.length - 1] ?? '')) groups.splice(-1, 1, '0', '0');
  if (!groups.every((group) => /^[\da-f]{1,4}$/.test(group))) return false;
  return halves.length === 1 ? groups.length === 8 : halves.length === 2 && groups.length < 8;
}

function parseAuthority(authority: string): Pick<Address, 'host' | 'port'> {
  if (authority.includes('@')) throw invalid('Leave the user name and password out of the address.');
  if (isIpv6(authority)) return { host: authority, port: HTTPS_PORT };
  const [, bracketed, name = '', portText] = /^(?:\[(.*)\]|([^:]*?)\.?)(?::(.*))?$/.exec(authority) ?? [];
  const host = bracketed ?? name;
  const isValid = bracketed ? isIpv6(host) : /^[\d.]+$/.test(host) ? isIpv4(host) : HOST_NAME.test(host);
  if (!isValid) throw invalid('The address needs a host name or an IP address, such as nas.local:5006.');
  const port = portText ? Number(portText) : HTTPS_PORT;
  if (!/^\d*$/.test(portText ?? '') || port < 1 || port > 65535) {
    throw invalid('The port must be a number from 1 to 65535.');
  }
  return { host, port };
}

function parseBasePath(path: string): string {
  if (/[?#]/.test(path)) throw invalid('Leave out the part of the address that starts with ? or #.');
  const segments = path.split('/').filter(Boolean).map(percentDecode);
  if (segments.some((segment) => /^\.\.?$|[\0-\x1f]/.test(segment))) throw invalid("The address's path is not valid.");
  return `/${segments.map((segment) => `${percentEncode(segment)}/`).join('')}`;
}

/** Reads an address as a person types it. Without a scheme, HTTPS is meant. */
export function parseAddress(text: string): Address {
  const typed = text.trim();
  if (!typed) throw invalid("Enter the device's address.");
  if (typed.length > MAX_ADDRESS_LENGTH) throw invalid('This address is too long.');
  const [, written = 'https', authority = '', path = ''] = /^(?:([a-z][a-z\d+.-]*):\/\/)?([^/?#]*)([^]*)$/i.exec(
    typed,
  )!;
  const scheme = written.toLowerCase();
  if (PLAIN_SCHEMES.includes(scheme)) throw new AppError('plain-http');
  if (!SECURE_SCHEMES.includes(scheme)) throw invalid(`Homeshelf connects over HTTPS, not ${scheme.toUpperCase()}.`);
  return { ...parseAuthority(authority.normalize('NFKC').toLowerCase()), basePath: parseBasePath(path) };
}

/** Host and port, as in a Host header. */
export function authorityOf({ host, port }: Address): string {
  const name = host.includes(':') ? `[${host}]` : host;
  return port === HTTPS_PORT ? name : `${name}:${port}`;
}

export function formatAddress(address: Address): string {
  return `https://${authorityOf(address)}${address.basePath}`;
}

/** Drops the scheme and host of a URL that a device sent, since those are never trusted. */
export function pathOfUrl(url: string): string {
  return url.replace(/^https?:\/\/[^/]*\/?/i, '/');
}

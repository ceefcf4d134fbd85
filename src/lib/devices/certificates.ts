import type { AddressForm, AddressRole, Device, PinnedAddress, PresentedCertificate } from '@/lib/devices/types';
import { AppError, hasCode, toAppError } from '@/lib/errors';
import { parseAddress } from '@/lib/net/address';
import { inspectCertificate } from '@/lib/net/inspect';
import type { Platform, Trust } from '@/platform/types';

type Addresses = Device['addresses'];

const ROLES: AddressRole[] = ['local', 'remote', 'media'];
/** iOS fails connections while its local-network prompt is up, exactly as it does after a denial. */
const PROMPT_WAITS_MS = [500, 1000, 2000, 3000];

export function listAddresses(addresses: Addresses): (PinnedAddress & { role: AddressRole })[] {
  return ROLES.flatMap((role) => (addresses[role] ? [{ role, ...addresses[role] }] : []));
}

/** Takes normalised addresses, and leaves out blank ones. */
export function unpinned({ address, remoteAddress, mediaAddress }: AddressForm): Addresses {
  const urls = { local: address, remote: remoteAddress, media: mediaAddress };
  return Object.fromEntries(ROLES.filter((role) => urls[role]).map((role) => [role, { url: urls[role], trust: null }]));
}

/** Takes hex in either case, with or without separators. Null where it is no SHA-256. */
export function readFingerprint(text: string): string | null {
  const hex = text.replace(/[\s:]/g, '').toLowerCase();
  return /^[0-9a-f]{64}$/.test(hex) ? hex : null;
}

function trustIn({ fingerprint, systemTrusted }: PresentedCertificate): Trust {
  const pin = readFingerprint(fingerprint);
  if (!pin) throw new AppError('invalid-input', 'A certificate fingerprint is a SHA-256: 64 hexadecimal digits.');
  return { pin, system: systemTrusted };
}

export function isTrusted(trust: Trust | null | undefined, certificate: PresentedCertificate): boolean {
  return !!trust && (trust.pin === certificate.fingerprint || (trust.system && certificate.systemTrusted));
}

/**
 * Pins each address to its confirmed certificate. One that has no pin and did not answer gets the first certificate,
 * as a bare pin: system trust is only for the name that it was shown under.
 */
export function withPins(addresses: Addresses, confirmed: PresentedCertificate[]): Addresses {
  const first = confirmed.find(({ role }) => role !== 'media');
  const inherited = first ? { ...trustIn(first), system: false } : null;
  return Object.fromEntries(
    listAddresses(addresses).map(({ role, url, trust }) => {
      const own = confirmed.find((certificate) => certificate.role === role);
      return [role, { url, trust: own ? trustIn(own) : (trust ?? inherited) }];
    }),
  );
}

/** Runs a first contact, and repeats it while the local-network prompt may be what is failing it. */
export async function pastThePrompt<T>(platform: Platform, contact: () => Promise<T>): Promise<T> {
  for (let tries = 0; ; tries++) {
    try {
      return await contact();
    } catch (error) {
      const wait = PROMPT_WAITS_MS[tries];
      const mayBePrompt = hasCode(error, 'local-network-denied') || (tries === 0 && hasCode(error, 'unreachable'));
      if (!mayBePrompt || wait === undefined) throw error;
      await platform.sleep(wait);
    }
  }
}

/** The certificates of the addresses that answer. Throws where no address of the device itself does. */
export async function presentedBy(platform: Platform, addresses: Addresses): Promise<PresentedCertificate[]> {
  if ((await platform.network.type()) === 'none') throw new AppError('unreachable');
  const results = await Promise.all(
    listAddresses(addresses).map(async ({ role, url }) => {
      try {
        const { fingerprint, systemTrusted } = await inspectCertificate(platform.sockets, parseAddress(url));
        return { role, url, fingerprint, systemTrusted };
      } catch (error) {
        return hasCode(error, 'plain-http') && role !== 'local'
          ? new AppError('plain-http', `The ${role} address uses plain HTTP. Homeshelf connects only over HTTPS.`)
          : toAppError(error);
      }
    }),
  );
  const failures = results.filter((result) => result instanceof AppError);
  const certificates = results.filter((result): result is PresentedCertificate => !(result instanceof AppError));
  const plain = failures.find(({ code }) => code === 'plain-http');
  if (plain) throw plain;
  if (certificates.every(({ role }) => role === 'media')) throw failures[0] ?? new AppError('unreachable');
  return certificates;
}

import * as v from 'valibot';

import type { ListedDevice } from '@/api/account/client';
import { listAddresses, readFingerprint, unpinned } from '@/lib/devices/certificates';
import { addressForm } from '@/lib/devices/forms';
import type { DeviceRecord } from '@/lib/devices/registry';

/** Blank for an address that would be refused if it were typed, such as a plain-HTTP one. */
function usable(address: string): string {
  const result = v.safeParse(addressForm.entries.address, address);
  return result.success ? result.output : '';
}

/** A device's record, brought up to date with what the account service lists. */
export function withListed(record: DeviceRecord, listed: ListedDevice): DeviceRecord {
  const pin = readFingerprint(listed.certificateSha256);
  const offered = unpinned({
    address: usable(listed.localAddress),
    remoteAddress: usable(listed.relayAddress),
    mediaAddress: usable(listed.mediaAddress),
  });
  // The service's pin counts when it is new. Until it changes, a certificate that the person reviewed stands.
  const repinned = pin !== null && pin !== record.listed?.pin;
  const devicePin = pin ?? (record.addresses.local ?? record.addresses.remote)?.trust?.pin;
  const addresses = listAddresses(offered).map(({ role, url }) => {
    const known = record.addresses[role];
    const kept = !repinned && known?.url === url ? known.trust : null;
    return [role, { url, trust: kept ?? (devicePin ? { pin: devicePin, system: false } : null) }];
  });
  return {
    ...record,
    name: listed.name,
    model: listed.model,
    listed: { id: listed.id, pin },
    addresses: Object.fromEntries(addresses),
    remoteRelayId: listed.remoteRelayId || null,
    capacityBytes: listed.capacityBytes ?? record.capacityBytes,
    freeBytes: listed.freeBytes ?? record.freeBytes,
  };
}

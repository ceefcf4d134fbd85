import { Platform } from 'react-native';
import Zeroconf, { type Service } from 'react-native-zeroconf';

import type { Discovery } from '@/platform/types';

/** iOS's `kDNSServiceErr_PolicyDenied`. */
const DENIED = /-65570/;
/** One device that does not answer, on Android and on iOS. The search goes on. */
const UNRESOLVED = /^Resolving service|-72007/;

/** A `.local` name outlives a DHCP lease, but Android's `host` is only a reverse look-up. */
function hostOf({ host, addresses = [] }: Service): string | undefined {
  if (Platform.OS === 'ios' && host) return host.replace(/\.$/, '');
  const address = addresses.find((candidate) => !candidate.includes(':')) ?? addresses[0];
  if (address?.includes('%')) return undefined;
  return address?.includes(':') ? `[${address}]` : address;
}

export const discovery: Discovery = {
  search(onFound, onError) {
    const browser = new Zeroconf();
    browser.on('resolved', (service) => {
      const host = hostOf(service);
      const path = (service.txt?.path ?? '').replace(/^\/*/, '/');
      if (host) onFound({ name: service.name, address: `https://${host}:${service.port}${path}` });
    });
    browser.on('error', ({ message }) => {
      if (!UNRESOLVED.test(message)) onError(DENIED.test(message) ? 'denied' : 'failed');
    });
    browser.scan('webdavs', 'tcp', 'local.');
    return () => {
      browser.removeDeviceListeners();
      browser.stop();
    };
  },
};

import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Network, NetworkType } from '@/platform/types';

/** `isConnected` is no guide: Android clears it on a connection of unknown type. */
function typeOf({ type }: NetworkState): NetworkType {
  if (type === NetworkStateType.NONE) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

/** Android also reports each change of signal strength. The phone's own address tells a new network from that. */
async function identify(state: NetworkState): Promise<string> {
  return `${state.type} ${await getIpAddressAsync().catch(() => '')}`;
}

export const network: Network = {
  type: async () => typeOf(await getNetworkStateAsync()),
  subscribe(listener) {
    let isSubscribed = true;
    let current = getNetworkStateAsync().then(identify, () => '');
    const subscription = addNetworkStateListener((state) => {
      const previous = current;
      current = previous.then(() => identify(state));
      void Promise.all([previous, current]).then(([before, now]) => {
        if (isSubscribed && now !== before) listener(typeOf(state));
      });
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};

import { listed, startAccountService, type AccountService } from './account';
import { startDevice, type DeviceOptions, type StandInDevice } from './device';
import { startRelay, type Relay } from './relay';

export interface StandIns {
  device: StandInDevice;
  /** In front of the device's listed local address. Stall or refuse it to be away from home. */
  local: Relay;
  /** The remote route. */
  relay: Relay;
  /** Lists the device for both accounts. */
  account: AccountService;
  close(): Promise<void>;
}

/** Starts every stand-in, on a fresh copy of the sample tree. */
export async function startStandIns(options: DeviceOptions = {}): Promise<StandIns> {
  const device = await startDevice({ sample: true, ...options });
  const [local, relay] = await Promise.all([startRelay(device), startRelay(device)]);
  const account = await startAccountService({
    devices: [listed(device, { localAddress: local.address, relayAddress: relay.address })],
  });
  return {
    device,
    local,
    relay,
    account,
    close: async () => void (await Promise.all([account, relay, local, device].map((server) => server.close()))),
  };
}

import { createStore } from 'zustand/vanilla';

import type { Device, DevicesState } from '@/lib/devices/types';
import { AppError } from '@/lib/errors';
import { readRecord, writeRecord } from '@/lib/storage/record';
import type { Platform } from '@/platform/types';

export interface DeviceRecord extends Device {
  /** The account service's id for it, and the pin that the service last gave. */
  listed: { id: string; pin: string | null } | null;
}

interface Stored {
  records: DeviceRecord[];
  activeId: string | null;
  /** The account that last signed in. Its devices stay on show after its token expires; another's do not. */
  accountId: string | null;
  /** The account service's ids of devices that were unlinked since that sign-in. */
  unlinked: string[];
}

/** What is learnt anew after each start. */
const UNCHECKED = { reachability: 'checking', notSecure: false, localNetworkDenied: false } as const;

export function blankRecord(platform: Platform): DeviceRecord {
  return {
    id: platform.randomHex(8),
    name: '',
    model: '',
    accountId: null,
    listed: null,
    addresses: {},
    remoteRelayId: null,
    readsMediaDirectly: false,
    user: null,
    passwordRefused: false,
    capacityBytes: null,
    freeBytes: null,
    lastSeenAt: null,
    ...UNCHECKED,
  };
}

/** The stored devices. It holds no secret. */
export class Registry {
  readonly state = createStore<DevicesState & { devices: DeviceRecord[] }>(() => ({ devices: [], activeId: null }));
  private readonly leaving = new Set<string>();
  private saving: Promise<void> = Promise.resolve();

  private constructor(
    private readonly platform: Platform,
    private stored: Stored,
  ) {
    this.publish();
  }

  static async open(platform: Platform): Promise<Registry> {
    const stored = await readRecord<Stored>(platform.keyValues, 'devices');
    const records = (stored?.records ?? []).map((record) => ({ ...record, ...UNCHECKED }));
    return new Registry(platform, { activeId: null, accountId: null, unlinked: [], ...stored, records });
  }

  get accountId(): string | null {
    return this.stored.accountId;
  }

  get unlinked(): string[] {
    return this.stored.unlinked;
  }

  all(): DeviceRecord[] {
    return this.state.getState().devices;
  }

  find(id: string): DeviceRecord | undefined {
    return this.all().find((record) => record.id === id);
  }

  get(id: string): DeviceRecord {
    const record = this.find(id);
    if (!record) throw new AppError('login-needed', 'This device is no longer linked.');
    return record;
  }

  /** Shows at once, and resolves once stored. */
  change(change: Partial<Stored>): Promise<void> {
    this.stored = { ...this.stored, ...change };
    this.publish();
    const save = (): Promise<void> => writeRecord(this.platform.keyValues, 'devices', this.stored);
    this.saving = this.saving.then(save, save);
    return this.saving;
  }

  put(record: DeviceRecord): Promise<void> {
    const { records } = this.stored;
    const isNew = !records.some(({ id }) => id === record.id);
    return this.change({
      records: isNew ? [...records, record] : records.map((other) => (other.id === record.id ? record : other)),
    });
  }

  /** Records something learnt about a device. It is learnt again, so a failure to store it is harmless. */
  note(id: string, facts: Partial<DeviceRecord>): void {
    const record = this.find(id);
    if (!record || Object.entries(facts).every(([key, value]) => record[key as keyof DeviceRecord] === value)) return;
    this.put({ ...record, ...facts }).catch(() => undefined);
  }

  /** Hides the device at once, but drops it only after `erase`: if that is cut short, it can be unlinked again. */
  async remove(id: string, erase: () => Promise<void>): Promise<void> {
    this.leaving.add(id);
    this.publish();
    try {
      await erase();
      const { records, activeId } = this.stored;
      await this.change({
        records: records.filter((record) => record.id !== id),
        activeId: activeId === id ? null : activeId,
      });
    } finally {
      this.leaving.delete(id);
      this.publish();
    }
  }

  private publish(): void {
    const { records, accountId, activeId } = this.stored;
    const devices = records.filter(
      (record) => !this.leaving.has(record.id) && (record.accountId === null || record.accountId === accountId),
    );
    this.state.setState({ devices, activeId: devices.some(({ id }) => id === activeId) ? activeId : null });
  }
}

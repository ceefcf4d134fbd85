import type { Capacity, DeviceClient } from '@/api/webdav/types';
import type { Login } from '@/lib/entry';
import type { Connection, Reachability } from '@/lib/net/types';
import type { Observable } from '@/lib/observable';
import type { Certificate, Trust } from '@/platform/types';

export interface Account {
  id: string;
  email: string;
  expiresAt: number;
}

export interface AccountState {
  account: Account | null;
  /** The person chose to go on without an account. */
  localOnly: boolean;
  /** The token ran out, so Sign-in shows again. */
  expired: boolean;
}

export interface Accounts {
  state: Observable<AccountState>;
  /** False in a build without an account service. */
  available: boolean;
  /** Also loads the account's devices. A refusal carries the service's own message. */
  signIn(email: string, password: string): Promise<void>;
  continueLocally(): Promise<void>;
  /** Unlinks the account's devices too. */
  signOut(): Promise<void>;
}

export type AddressRole = 'local' | 'remote' | 'media';

export interface PinnedAddress {
  /** Normalised, such as `https://nas.local:5006/dav/`. */
  url: string;
  /** Null until the person confirms its fingerprint. */
  trust: Trust | null;
}

export interface Device extends Capacity {
  id: string;
  name: string;
  model: string;
  /** Null for a device added by address. */
  accountId: string | null;
  addresses: Partial<Record<AddressRole, PinnedAddress>>;
  remoteRelayId: string | null;
  /** "Read media directly": music streams and thumbnails come without DLNA. */
  readsMediaDirectly: boolean;
  /** The signed-in device user. Null until the first login. */
  user: string | null;
  /** The device refused the stored password. Nothing more is sent until `logIn`. */
  passwordRefused: boolean;
  /** An address presented another certificate, and no trusted route is left. */
  notSecure: boolean;
  /** The last attempt failed for want of the local-network permission, which only system settings can grant. */
  localNetworkDenied: boolean;
  reachability: Reachability | 'checking';
  lastSeenAt: number | null;
}

export interface PresentedCertificate extends Certificate {
  role: AddressRole;
  url: string;
}

/** As typed into the form. */
export interface AddressForm {
  address: string;
  remoteAddress?: string;
  mediaAddress?: string;
}

export interface NewDevice extends AddressForm {
  name?: string;
  user: string;
  password: string;
  /** Those that the person confirmed. An address without one is pinned to the first. */
  certificates: PresentedCertificate[];
}

export interface DevicesState {
  devices: Device[];
  activeId: string | null;
}

export interface Devices {
  state: Observable<DevicesState>;
  /** Reloads the account's list, then each device's reachability and capacity. Throws only about the account. */
  refresh(): Promise<void>;
  /** Fetches the certificates of those addresses that answer, sending nothing. Throws where none does. */
  inspect(form: AddressForm): Promise<PresentedCertificate[]>;
  /** Checks the login, then saves the device and makes it the active one. The same address is the same device. */
  add(device: NewDevice): Promise<Device>;
  /** Saves it without contacting it. */
  enrol(device: NewDevice): Promise<Device>;
  /** The certificates that this device presents now and that are not trusted yet: first use, or a changed one. */
  review(deviceId: string): Promise<PresentedCertificate[]>;
  trust(deviceId: string, certificates: PresentedCertificate[]): Promise<void>;
  /** Checks the password against the device, then stores it. Another user name switches user. */
  logIn(deviceId: string, user: string, password: string): Promise<void>;
  select(deviceId: string): Promise<void>;
  /** Erases everything of this device, for all its users. */
  unlink(deviceId: string): Promise<void>;
  /** Whether this is the user now signed in on that device. */
  isCurrent(login: Login): boolean;
  /** Throws `login-needed` unless that user is the current one, and `login-refused` while `passwordRefused`. */
  client(login: Login): Promise<DeviceClient>;
  mediaConnection(login: Login): Promise<Connection | null>;
}

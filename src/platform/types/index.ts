import type { Files, Sockets } from './io';
import type {
  AccountServiceSetting,
  BackgroundRuns,
  Discovery,
  KeyValues,
  Lifecycle,
  Network,
  PhotoLibrary,
  Pickers,
  Secrets,
  Sharing,
} from './system';

export * from './io';
export type * from './system';

export interface Platform {
  sockets: Sockets;
  files: Files;
  keyValues: KeyValues;
  secrets: Secrets;
  network: Network;
  lifecycle: Lifecycle;
  photos: PhotoLibrary;
  pickers: Pickers;
  sharing: Sharing;
  discovery: Discovery;
  background: BackgroundRuns;
  accountService: AccountServiceSetting | null;
  /** The engine's only timer: Android stops JavaScript's in the background. */
  sleep(this: void, ms: number): Promise<void>;
  /** `byteCount` secure random bytes, as lower-case hex. */
  randomHex(this: void, byteCount: number): string;
}

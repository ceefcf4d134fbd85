import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';

export const PASSWORDS = { owner: 'owner-password', member: 'member-password' } as const;
/** Only the owner may enter it. */
export const PRIVATE_SHARE = '/Private';

export interface LoggedRequest {
  method: string;
  /** As sent. */
  url: string;
  /** Decoded, below the WebDAV or media base, without a closing slash. */
  path: string;
  service: 'dav' | 'dlna' | 'none';
  headers: IncomingHttpHeaders;
  /** The name in the Authorization header, whether or not its password is right. */
  user: string | null;
  /** Null until the reply has ended or the client has hung up. */
  status: number | null;
  /** Bytes of a file's content sent in reply. */
  fileBytes: number;
}

/** How the device acts. A change applies at once, also to bodies under way. */
export interface Behaviour {
  passwords: Record<string, string>;
  /** Folders that each user may not enter. They still show in their parent's listing. */
  forbidden: Record<string, string[]>;
  forbiddenStatus: 401 | 403;
  /** Folders that the media server does not share, with all below them. */
  dlnaOff: string[];
  /** The most objects that one Browse returns. */
  dlnaPageSize: number;
  capacityBytes: number;
  /** A larger PUT gets 507. Uploads do not lower it. */
  freeBytes: number;
  reportsQuota: boolean;
  sendsEtags: boolean;
  sendsDates: boolean;
  /** Before each reply. */
  delayMs: number;
  /** Answers every request with this status. */
  refuseWith: number | null;
  /** Each file body, up or down, halts after this many bytes, with its connection open, until this is null again. */
  stallAfterBytes: number | null;
  /** The connection of each file body, up or down, is cut after this many bytes. */
  cutAfterBytes: number | null;
  /** Shared by all bodies, listings and uploads included. */
  bytesPerSecond: number | null;
  /** Answers a Range with 200 and the whole file. */
  ignoreRange: boolean;
  maxRangeBytes: number | null;
  /** A PUT with Content-Range: as Apache, as nginx (501), or as rclone (the file becomes the fragment). */
  rangedPut: 'resume' | 'refuse' | 'replace';
  /** Runs before the login check. Return true once it has answered, or to leave the request hanging. */
  intercept:
    | ((
        logged: LoggedRequest,
        response: ServerResponse,
        request: IncomingMessage,
      ) => boolean | void | Promise<boolean | void>)
    | null;
}

export function defaultBehaviour(): Behaviour {
  return {
    passwords: { ...PASSWORDS },
    forbidden: { member: [PRIVATE_SHARE] },
    forbiddenStatus: 403,
    dlnaOff: ['/Archive'],
    dlnaPageSize: 2000,
    capacityBytes: 4_000_000_000_000,
    freeBytes: 2_600_000_000_000,
    reportsQuota: true,
    sendsEtags: true,
    sendsDates: true,
    delayMs: 0,
    refuseWith: null,
    stallAfterBytes: null,
    cutAfterBytes: null,
    bytesPerSecond: null,
    ignoreRange: false,
    maxRangeBytes: null,
    rangedPut: 'resume',
    intercept: null,
  };
}

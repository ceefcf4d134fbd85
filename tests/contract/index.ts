import { describeFiles } from './files';
import { describeSockets } from './sockets';
import type { Subject } from './subject';
import { describeTrust } from './trust';

/** The rules of `src/platform/types/io.ts`, for every implementation. */
export function describeIoContract(subject: () => Subject) {
  describeTrust(subject);
  describeSockets(subject);
  describeFiles(subject);
}

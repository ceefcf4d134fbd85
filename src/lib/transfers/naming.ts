import { childOf, parentOf, placeKey } from '@/lib/entry';
import { AppError } from '@/lib/errors';
import { numberedName } from '@/lib/files/names';

import type { UploadJob } from './job';

const MAX_CLASHES = 10_000;

export function candidatePath(job: UploadJob, number: number): string {
  if (number > MAX_CLASHES) throw new AppError('exists', 'The folder holds too many files with this name.');
  return childOf(parentOf(job.remote.path), numberedName(job.name, number));
}

/** Servers check a name and take it in two steps, so two uploads must not go for one name at once. */
export class Naming {
  private readonly turns = new Map<string, Promise<unknown>>();
  /** How many of a name's candidates are taken. It spares a batch of one name from trying them all for each file. */
  private readonly taken = new Map<string, number>();

  /** Waits for other work on this path, in any spelling that a device may take for the same. */
  async inTurn<T>({ remote }: UploadJob, path: string, work: () => Promise<T>): Promise<T> {
    const key = `${remote.deviceId} ${path.normalize('NFD').toUpperCase()}`;
    const turn = (this.turns.get(key) ?? Promise.resolve()).then(work, work);
    this.turns.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.turns.get(key) === turn) this.turns.delete(key);
    }
  }

  /** Offers `take` the job's name, then its numbered forms, until it succeeds with one. */
  async claim(job: UploadJob, take: (path: string) => Promise<boolean>): Promise<void> {
    const key = placeKey({ ...job.remote, path: candidatePath(job, 0) });
    const firstUntried = (): number => this.taken.get(key) ?? 0;
    for (let won = false; !won;) {
      const number = firstUntried();
      const path = candidatePath(job, number);
      won = await this.inTurn(job, path, async () => {
        if (number < firstUntried()) return false;
        const isOurs = await take(path);
        this.taken.set(key, number + 1);
        return isOurs;
      });
    }
  }

  /** For the end of a batch, after which a name may become free again. */
  forget(): void {
    this.taken.clear();
  }
}

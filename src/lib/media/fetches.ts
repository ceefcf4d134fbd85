import { AppError } from '@/lib/errors';

interface Fetch<T> {
  waiters: number;
  result: Promise<T>;
}

/** Lets all who want the same thing share one fetch. */
export class SharedFetches<T> {
  private readonly fetches = new Map<string, Fetch<T>>();

  /**
   * `work` calls `checkWanted` before each costly step, which throws once every waiter has left.
   * A step that has begun runs to its end: cutting a small reply short would cost the connection.
   */
  join(key: string, signal: AbortSignal, work: (checkWanted: () => void) => Promise<T>): Promise<T> {
    const fetch = this.fetches.get(key) ?? this.start(key, work);
    fetch.waiters++;
    return new Promise<T>((resolve, reject) => {
      const leave = (): void => {
        fetch.waiters--;
        reject(new AppError('cancelled'));
      };
      signal.addEventListener('abort', leave);
      void fetch.result.then(resolve, reject).then(() => signal.removeEventListener('abort', leave));
    });
  }

  private start(key: string, work: (checkWanted: () => void) => Promise<T>): Fetch<T> {
    const forget = (): void => {
      if (this.fetches.get(key) === fetch) this.fetches.delete(key);
    };
    const checkWanted = (): void => {
      if (fetch.waiters > 0) return;
      forget();
      throw new AppError('cancelled');
    };
    const fetch: Fetch<T> = {
      waiters: 0,
      result: Promise.resolve()
        .then(() => work(checkWanted))
        .finally(forget),
    };
    this.fetches.set(key, fetch);
    return fetch;
  }
}

import { AppError, hasCode, type ErrorCode } from '@/lib/errors';

/** Failures that another route may not have. Where all fail, the first of these that occurred is reported. */
const ROUTE_FAILURES: ErrorCode[] = ['not-secure', 'local-network-denied', 'unreachable', 'plain-http', 'interrupted'];

export interface Turn {
  /** Aborts once the race is decided otherwise. */
  signal: AbortSignal;
  /** Starts the next contender beside this one. */
  callNext(): void;
  /** No other contender may follow this one. */
  commit(): void;
}

export type Contender<T> = (turn: Turn) => Promise<T>;

/**
 * Runs contenders in order, each once the one before has failed or called it, and returns the first result.
 * A result that comes too late goes to `discard`.
 */
export function race<T>(contenders: Contender<T>[], discard: (late: T) => void, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const waiting = [...contenders];
    const running = new Set<AbortController>();
    const failures: AppError[] = [];
    let decided = false;

    function decide(): void {
      decided = true;
      signal?.removeEventListener('abort', cancel);
      for (const loser of running) loser.abort();
    }

    function fail(error: unknown): void {
      decide();
      reject(error);
    }

    function cancel(): void {
      fail(new AppError('cancelled'));
    }

    async function startNext(): Promise<void> {
      const contender = decided ? undefined : waiting.shift();
      if (!contender) return;
      const controller = new AbortController();
      let called = false;
      const callNext = (): void => {
        if (called) return;
        called = true;
        void startNext();
      };
      running.add(controller);
      try {
        const result = await contender({ signal: controller.signal, callNext, commit: () => waiting.splice(0) });
        running.delete(controller);
        if (decided) return discard(result);
        decide();
        resolve(result);
      } catch (error) {
        running.delete(controller);
        if (decided) return;
        if (!hasCode(error, ...ROUTE_FAILURES)) return fail(error);
        failures.push(error);
        callNext();
        if (running.size > 0) return;
        fail(failures.sort((a, b) => ROUTE_FAILURES.indexOf(a.code) - ROUTE_FAILURES.indexOf(b.code))[0]);
      }
    }

    if (signal?.aborted) return cancel();
    if (waiting.length === 0) return fail(new AppError('unreachable'));
    signal?.addEventListener('abort', cancel);
    void startNext();
  });
}

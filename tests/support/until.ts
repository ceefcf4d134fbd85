import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Polls until `check` returns something truthy, and returns that. A throw counts as "not yet".
 * The deadline only ends a test that would hang, so it is generous.
 */
export async function until<T>(check: () => T | Promise<T>, timeoutMs = 20_000): Promise<NonNullable<T>> {
  const deadline = performance.now() + timeoutMs;
  for (let pause = 2; ; pause = Math.min(pause * 2, 50)) {
    let cause: unknown;
    try {
      const value = await check();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
    if (performance.now() > deadline) throw new Error(`Still not true after ${timeoutMs} ms: ${check}`, { cause });
    await sleep(pause);
  }
}

import { startEngine, type Engine } from '@/lib/engine';
import { loadPlatform } from '@/platform';

let booting: Promise<Engine> | null = null;
let running: Engine | null = null;

/** Starts the app's one engine. After a failed start, the next call tries again. */
export function bootEngine(): Promise<Engine> {
  booting ??= loadPlatform()
    .then(startEngine)
    .then(
      (engine) => (running = engine),
      (error: unknown) => {
        booting = null;
        throw error;
      },
    );
  return booting;
}

/** Valid in every screen, since the root layout waits for `bootEngine`. */
export function getEngine(): Engine {
  if (!running) throw new Error('The engine has not started.');
  return running;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback } from '../stand-in/listener';
import { requireProgram } from './programs';

const START_TIMEOUT_MS = 30_000;

export async function freePort(): Promise<number> {
  const listener = await listenOnLoopback(createServer());
  await listener.close();
  return listener.port;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const listening = await once(socket, 'connect').then(Boolean, () => false);
  socket.destroy();
  return listening;
}

/** Runs a server as a child process until it listens on the loopback port. The result stops it. */
export async function startDaemon(
  program: string,
  args: string[],
  port: number,
  env: Record<string, string> = {},
): Promise<() => Promise<void>> {
  // In a process group of its own, as Apache signals its whole group when it stops.
  const child = spawn(requireProgram(program), args, {
    detached: true,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errors = '';
  child.stderr.on('data', (text: Buffer) => (errors = (errors + text.toString()).slice(-4000)));
  const exited = once(child, 'close');
  const terminate = (): void => void child.kill();
  process.once('exit', terminate);
  const stop = async (): Promise<void> => {
    process.off('exit', terminate);
    terminate();
    await exited;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isListening(port))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`${program} did not start: ${errors}`);
    }
    await sleep(20);
  }
  return stop;
}

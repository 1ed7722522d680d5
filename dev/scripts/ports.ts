import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function waitForPort(port: number): Promise<void> {
  // The timer is unreferenced, so the script still exits if the awaited process has died.
  while (!(await isPortListening(port))) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

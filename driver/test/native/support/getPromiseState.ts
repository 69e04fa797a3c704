import { setImmediate } from 'node:timers/promises';

export function getPromiseState(promise: Promise<unknown> | undefined) {
  return Promise.race([promise?.then(() => 'resolved'), setImmediate('pending')]);
}

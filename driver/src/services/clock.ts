import { z } from 'zod';
import type { KeyValueStore } from '../adapters/keyValueStore';
import { createPersistedStore, getStorageKey } from './persistedStore';

/** The server's time, estimated from the device's clock and the last known offset between the two. */
export interface Clock {
  restore(): Promise<void>;
  getNowMs(): number;
  getTimestamp(): string;
  toServerTimeMs(deviceTimeMs: number): number;
  /** Updates the offset from a response that has just arrived. `requestTimeMs` is on the device's clock. */
  recordServerTime(serverTimeMs: number, requestTimeMs: number): void;
}

export function createClock(keyValueStore: KeyValueStore): Clock {
  const storedOffset = createPersistedStore(keyValueStore, getStorageKey('clock-offset'), z.number(), 0);
  let offsetMs = 0;

  return {
    async restore() {
      await storedOffset.restore();
      offsetMs = storedOffset.getState();
    },
    getNowMs: () => Date.now() + offsetMs,
    getTimestamp: () => new Date(Date.now() + offsetMs).toISOString(),
    toServerTimeMs: (deviceTimeMs) => deviceTimeMs + offsetMs,
    recordServerTime(serverTimeMs, requestTimeMs) {
      // The server read its clock between request and response, which bounds the offset. An offset
      // within the bounds is kept, so a slow response never makes the estimate worse.
      const minOffsetMs = serverTimeMs - Date.now();
      const maxOffsetMs = serverTimeMs - requestTimeMs;
      if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;

      offsetMs = offsetMs < minOffsetMs ? minOffsetMs : maxOffsetMs;
      // After a failed write, the first response of the next launch corrects the offset again.
      storedOffset.update(() => offsetMs).catch(() => undefined);
    },
  };
}

import { z } from 'zod';
import type { KeyValueStore } from '../../adapters/keyValueStore';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from '../persistedStore';
import { createRetryTimer } from '../retryTimer';
import { type OutboxEntry, outboxEntrySchema } from './entries';

/** The persisted, ordered queue of one driver's duty and trip writes. */
export interface Outbox {
  entries: ReadonlyStore<OutboxEntry[]>;
  restore(): Promise<void>;
  /**
   * Resolves when the entry is on disk. `createEntry` runs after every earlier entry is visible, so
   * the rules that it checks also hold for a double tap.
   */
  enqueue(createEntry: () => OutboxEntry): Promise<void>;
  /** Sends every entry now. Rejects with the first failure, and keeps the remaining entries. */
  drain(): Promise<void>;
  /** Enables automatic retries. */
  start(): void;
  stop(): void;
}

interface OutboxDependencies {
  keyValueStore: KeyValueStore;
  driverId: string;
  /** Resolves once the server's acceptance or rejection is on disk. Rejects when a retry is needed. */
  sendEntry(entry: OutboxEntry): Promise<void>;
  /** Restarts the reads that a new or delivered entry has made stale. */
  refreshReads(): void;
}

export function createOutbox({
  keyValueStore,
  driverId,
  sendEntry,
  refreshReads,
}: OutboxDependencies): Outbox {
  const entries = createPersistedStore(
    keyValueStore,
    getStorageKey(driverId, 'outbox'),
    z.array(outboxEntrySchema),
    [],
  );
  const retryTimer = createRetryTimer(drainInBackground);
  let activeDrain: Promise<void> | null = null;
  let isStarted = false;

  async function sendEntries(): Promise<void> {
    try {
      for (let entry = entries.getState()[0]; entry; entry = entries.getState()[0]) {
        await sendEntry(entry);
        await entries.update((queue) => queue.slice(1));
        retryTimer.reset();
      }
      refreshReads();
    } catch (error) {
      if (isStarted) retryTimer.schedule();
      throw error;
    } finally {
      activeDrain = null;
    }
  }

  async function drain(): Promise<void> {
    if (entries.getState().length === 0) return;
    activeDrain ??= sendEntries();
    await activeDrain;
  }

  function drainInBackground(): void {
    // sendEntries has already scheduled the retry.
    drain().catch(() => undefined);
  }

  return {
    entries,
    restore: entries.restore,
    async enqueue(createEntry) {
      await entries.update((queue) => [...queue, createEntry()]);
      refreshReads();
      drainInBackground();
    },
    drain,
    start() {
      isStarted = true;
      drainInBackground();
    },
    stop() {
      isStarted = false;
      retryTimer.reset();
    },
  };
}

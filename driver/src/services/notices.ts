import { z } from 'zod';
import type { KeyValueStore } from '../adapters/keyValueStore';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from './persistedStore';

const noticeSchema = z.object({ id: z.string(), title: z.string(), message: z.string() });

/** A message that stays, also across restarts, until the driver dismisses it. */
export type Notice = z.infer<typeof noticeSchema>;

export interface NoticeService {
  store: ReadonlyStore<Notice[]>;
  restore(): Promise<void>;
  /** Replaces a notice that has the same id. */
  addNotice(notice: Notice): Promise<void>;
  dismissNotice(noticeId: string): Promise<void>;
}

export function createNoticeService(keyValueStore: KeyValueStore, driverId: string): NoticeService {
  const store = createPersistedStore(
    keyValueStore,
    getStorageKey(driverId, 'notices'),
    z.array(noticeSchema),
    [],
  );

  return {
    store,
    restore: store.restore,
    addNotice: (notice) =>
      store.update((notices) => [...notices.filter(({ id }) => id !== notice.id), notice]),
    dismissNotice: (noticeId) => store.update((notices) => notices.filter(({ id }) => id !== noticeId)),
  };
}

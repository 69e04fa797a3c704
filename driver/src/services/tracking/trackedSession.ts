import { dutySessionSchema } from '@amberlane/contracts';
import type { z } from 'zod';
import type { CoreServices } from '../account';
import { createPersistedStore, getStorageKey } from '../persistedStore';

const trackedSessionSchema = dutySessionSchema.pick({ id: true, startedAt: true, state: true });
export type TrackedSession = z.infer<typeof trackedSessionSchema>;

/** The session for which points may be recorded. */
export interface TrackedSessionStore {
  restore(): Promise<void>;
  /** Follows the duty store synchronously. While that store is empty, returns the last saved session. */
  getSession(): TrackedSession | null;
  /** Resolves when a restart would read the current session, or its absence, from disk. */
  saveSession(): Promise<void>;
  /** Applies the server's report that `sessionId` has ended. */
  endSession(sessionId: string): Promise<void>;
  /** Makes `getSession` return null until the next `restore`. */
  close(): void;
  isOpen(): boolean;
}

export function createTrackedSessionStore({
  adapters,
  driverId,
  duty,
  queryCache,
}: CoreServices): TrackedSessionStore {
  const savedSession = createPersistedStore(
    adapters.keyValueStore,
    getStorageKey(driverId, 'tracked-session'),
    trackedSessionSchema.nullable(),
    null,
  );
  let isOpen = false;

  function getSession(): TrackedSession | null {
    const { session, isTrackingSuspended } = duty.store.getState();
    if (!isOpen || isTrackingSuspended) return null;
    if (session === undefined) return savedSession.getState();
    return session && { id: session.id, startedAt: session.startedAt, state: session.state };
  }

  return {
    async restore() {
      await savedSession.restore();
      isOpen = true;
    },
    getSession,
    async saveSession() {
      const session = getSession();
      if (session?.id === savedSession.getState()?.id) return;
      // The read cache is otherwise written up to a second late, and a restart trusts it first.
      await queryCache.save();
      await savedSession.update(() => session);
    },
    async endSession(sessionId) {
      if (getSession()?.id !== sessionId) return;
      await duty.handleRemoteEnd(sessionId);
      await savedSession.update((session) => (session?.id === sessionId ? null : session));
    },
    close() {
      isOpen = false;
    },
    isOpen: () => isOpen,
  };
}

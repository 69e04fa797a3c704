import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../adapters/keyValueStore';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A store that publishes a state only after it is on disk. */
export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Rejects, and leaves the stored value intact, when that value does not match the schema. */
  restore(): Promise<void>;
  /** Updates run one at a time. The state is unchanged when `getNextState` throws or the write fails. */
  update(getNextState: (state: State) => State): Promise<void>;
}

/** Increment this only together with a migration of the values stored under the previous version. */
const STORAGE_FORMAT_VERSION = 1;

export function getStorageKey(...segments: (string | number)[]): string {
  return ['amberlane', `v${STORAGE_FORMAT_VERSION}`, ...segments].join('/');
}

export function createPersistedStore<State>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  const mutex = new Mutex();

  return {
    ...readonlyStore,
    restore: () =>
      mutex.runExclusive(async () => {
        const json = await keyValueStore.getItem(key);
        if (json !== null) setState(schema.parse(JSON.parse(json)), true);
      }),
    update: (getNextState) =>
      mutex.runExclusive(async () => {
        const nextState = getNextState(readonlyStore.getState());
        await keyValueStore.setItem(key, JSON.stringify(nextState));
        setState(nextState, true);
      }),
  };
}

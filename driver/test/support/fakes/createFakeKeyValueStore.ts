import type { KeyValueStore } from '../../../src/adapters/keyValueStore';

export const MAX_STORE_BYTES = 6 * 1024 * 1024;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Rejects a write that exceeds the limits of AsyncStorage on Android. */
export function createFakeKeyValueStore() {
  const entries = new Map<string, { value: string; byteCount: number }>();
  let writtenByteCount = 0;
  let writeError: Error | null = null;

  const getStoredByteCount = () => [...entries.values()].reduce((sum, { byteCount }) => sum + byteCount, 0);

  const adapter: KeyValueStore = {
    getItem: async (key) => entries.get(key)?.value ?? null,
    async setItem(key, value) {
      if (writeError) throw writeError;
      const byteCount = new TextEncoder().encode(key + value).length;
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(`Key "${key}" needs ${byteCount} bytes; the limit per value is ${MAX_VALUE_BYTES}`);
      }
      const totalByteCount = getStoredByteCount() - (entries.get(key)?.byteCount ?? 0) + byteCount;
      if (totalByteCount > MAX_STORE_BYTES) {
        throw new Error(`The store needs ${totalByteCount} bytes; its limit is ${MAX_STORE_BYTES}`);
      }
      entries.set(key, { value, byteCount });
      writtenByteCount += byteCount;
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };

  return {
    ...adapter,
    getKeys: () => [...entries.keys()],
    getStoredByteCount,
    /** The sum over all writes, which measures write cost without a timer. */
    getWrittenByteCount: () => writtenByteCount,
    setWriteError(error: Error | null) {
      writeError = error;
    },
  };
}

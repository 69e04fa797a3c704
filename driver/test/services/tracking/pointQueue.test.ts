import { describe, expect, it } from 'vitest';
import type { KeyValueStore } from '../../../src/adapters/keyValueStore';
import { getStorageKey } from '../../../src/services/persistedStore';
import type { TrackPoint } from '../../../src/services/tracking/pointFilter';
import {
  CHUNK_SIZE,
  createPointQueue,
  MAX_QUEUED_POINT_COUNT,
  type PointBatch,
  type PointQueue,
} from '../../../src/services/tracking/pointQueue';
import { createTrackPoints } from '../../support/createTrackPoints';
import { createFakeKeyValueStore, MAX_STORE_BYTES } from '../../support/fakes/createFakeKeyValueStore';

async function openQueue(keyValueStore: KeyValueStore = createFakeKeyValueStore(), driverId = 'driver-1') {
  const queue = createPointQueue(keyValueStore, driverId);
  await queue.restore();
  return queue;
}

async function appendPoints(queue: PointQueue, points: TrackPoint[], sessionId = 'session-1') {
  for (const point of points) await queue.appendPoint(sessionId, point);
}

async function drainBatches(queue: PointQueue) {
  const batches: PointBatch[] = [];
  for (let batch = await queue.readBatch(); batch; batch = await queue.readBatch()) {
    batches.push(batch);
    await queue.removePoints(batch.endIndex);
  }
  return batches;
}

async function drainPoints(queue: PointQueue) {
  return (await drainBatches(queue)).flatMap((batch) => batch.points);
}

/** Simulates a process that dies after `writeCount` writes. */
function limitWrites(keyValueStore: KeyValueStore, writeCount: number): KeyValueStore {
  let remainingWriteCount = writeCount;
  async function countWrite() {
    if (remainingWriteCount-- <= 0) throw new Error('Process died');
  }
  return {
    getItem: keyValueStore.getItem,
    setItem: (key, value) => countWrite().then(() => keyValueStore.setItem(key, value)),
    removeItem: (key) => countWrite().then(() => keyValueStore.removeItem(key)),
  };
}

describe('order and batches', () => {
  it('returns 20,000 points in order after a restart', async () => {
    const storage = createFakeKeyValueStore();
    const points = createTrackPoints(20_000);
    await appendPoints(await openQueue(storage), points);

    const restoredPoints = await drainPoints(await openQueue(storage));

    expect(restoredPoints).toEqual(points);
  });

  it('ends a batch at 500 points and at the end of a session', async () => {
    const queue = await openQueue();
    await appendPoints(queue, createTrackPoints(507), 'session-1');
    await appendPoints(queue, createTrackPoints(501), 'session-2');

    const batches = await drainBatches(queue);

    expect(batches.map(({ sessionId, points }) => [sessionId, points.length])).toEqual([
      ['session-1', 500],
      ['session-1', 7],
      ['session-2', 500],
      ['session-2', 1],
    ]);
  });

  it('keeps the order of concurrent appends', async () => {
    const queue = await openQueue();
    const points = createTrackPoints(CHUNK_SIZE + 5);

    await Promise.all(points.map((point) => queue.appendPoint('session-1', point)));

    expect(await drainPoints(queue)).toEqual(points);
  });

  it('keeps the points that were appended while a batch was in flight', async () => {
    const queue = await openQueue();
    const points = createTrackPoints(5);
    await appendPoints(queue, points.slice(0, 3));
    const batch = await queue.readBatch();
    await appendPoints(queue, points.slice(3));

    await queue.removePoints(batch?.endIndex ?? 0);

    expect(await drainPoints(queue)).toEqual(points.slice(3));
  });

  it("hides one driver's points from another", async () => {
    const storage = createFakeKeyValueStore();
    await appendPoints(await openQueue(storage, 'driver-1'), createTrackPoints(3));

    const otherQueue = await openQueue(storage, 'driver-2');

    expect(await otherQueue.readBatch()).toBeNull();
  });
});

describe('last point', () => {
  it('survives its upload and a restart', async () => {
    const storage = createFakeKeyValueStore();
    const queue = await openQueue(storage);
    const points = createTrackPoints(2);
    await appendPoints(queue, points);
    await drainPoints(queue);

    const restoredQueue = await openQueue(storage);

    expect(restoredQueue.getLastPoint('session-1')).toEqual(points[1]);
  });

  it('is null for a new session', async () => {
    const queue = await openQueue();

    await appendPoints(queue, createTrackPoints(1), 'session-1');

    expect(queue.getLastPoint('session-2')).toBeNull();
  });
});

describe('storage use', () => {
  it('writes no more bytes per point in a long queue than in a short one', async () => {
    const storage = createFakeKeyValueStore();
    const queue = await openQueue(storage);
    async function measureWrittenBytes() {
      const initialByteCount = storage.getWrittenByteCount();
      await appendPoints(queue, createTrackPoints(CHUNK_SIZE));
      return storage.getWrittenByteCount() - initialByteCount;
    }
    const shortQueueByteCount = await measureWrittenBytes();
    await appendPoints(queue, createTrackPoints(5000));

    const longQueueByteCount = await measureWrittenBytes();

    // The margin covers the additional digits of the indexes.
    expect(longQueueByteCount).toBeLessThan(shortQueueByteCount * 1.02);
  });

  it("drops the oldest points before it fills a quarter of Android's storage", async () => {
    const storage = createFakeKeyValueStore();
    const queue = await openQueue(storage);
    const points = createTrackPoints(MAX_QUEUED_POINT_COUNT + 60);

    await appendPoints(queue, points);

    expect(queue.getPointCount()).toBe(MAX_QUEUED_POINT_COUNT);
    expect((await queue.readBatch())?.points[0]).toEqual(points[60]);
    expect(storage.getStoredByteCount()).toBeLessThan(MAX_STORE_BYTES / 4);
  });

  it('deletes the chunks of removed points', async () => {
    const storage = createFakeKeyValueStore();
    const queue = await openQueue(storage);
    await appendPoints(queue, createTrackPoints(12 * CHUNK_SIZE));

    await drainPoints(queue);

    expect(storage.getKeys()).toEqual([getStorageKey('driver-1', 'points')]);
  });
});

describe('failures', () => {
  it.each([0, 1])(
    'discards only the new point when the process dies after write %i of an append',
    async (writeCount) => {
      const storage = createFakeKeyValueStore();
      const points = createTrackPoints(5);
      await appendPoints(await openQueue(storage), points.slice(0, 3));
      const dyingQueue = await openQueue(limitWrites(storage, writeCount));
      await expect(appendPoints(dyingQueue, points.slice(3, 4))).rejects.toThrow('Process died');

      const restoredQueue = await openQueue(storage);
      await appendPoints(restoredQueue, points.slice(4));

      expect(await drainPoints(restoredQueue)).toEqual([...points.slice(0, 3), points[4]]);
    },
  );

  it.each([0, 1, 2])(
    'keeps every unsent point when the process dies after write %i of a removal',
    async (writeCount) => {
      const storage = createFakeKeyValueStore();
      const points = createTrackPoints(2 * CHUNK_SIZE + 10);
      await appendPoints(await openQueue(storage), points);
      const dyingQueue = await openQueue(limitWrites(storage, writeCount));
      await expect(dyingQueue.removePoints(2 * CHUNK_SIZE + 4)).rejects.toThrow('Process died');

      const restoredPoints = await drainPoints(await openQueue(storage));

      expect(restoredPoints).toEqual(points.slice(writeCount * CHUNK_SIZE));
    },
  );

  it('skips a corrupt chunk', async () => {
    const storage = createFakeKeyValueStore();
    const queue = await openQueue(storage);
    const points = createTrackPoints(CHUNK_SIZE + 3);
    await appendPoints(queue, points);

    await storage.setItem(getStorageKey('driver-1', 'points', 0), '[[179');

    expect(await drainPoints(queue)).toEqual(points.slice(CHUNK_SIZE));
  });

  it('refuses a NaN coordinate without damaging its chunk', async () => {
    const queue = await openQueue();
    const points = createTrackPoints(2);
    await appendPoints(queue, points);

    const append = queue.appendPoint('session-1', { lat: NaN, lon: 55, accuracyM: 8, recordedAtMs: 0 });

    await expect(append).rejects.toThrow();
    expect(await drainPoints(queue)).toEqual(points);
  });
});

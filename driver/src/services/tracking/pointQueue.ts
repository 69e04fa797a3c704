import { MAX_LOCATION_BATCH_SIZE } from '@amberlane/contracts';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { KeyValueStore } from '../../adapters/keyValueStore';
import type { Unsubscribe } from '../../adapters/types';
import { createPersistedStore, getStorageKey } from '../persistedStore';
import type { TrackPoint } from './pointFilter';

/** About 1.2 MB of the 6 MB that AsyncStorage holds on Android. */
export const MAX_QUEUED_POINT_COUNT = 30_000;
export const CHUNK_SIZE = 50;

export interface PointBatch {
  sessionId: string;
  points: TrackPoint[];
  /** Pass it to `removePoints` once the server has the batch. */
  endIndex: number;
}

/** The persisted, ordered queue of one driver's location points. */
export interface PointQueue {
  restore(): Promise<void>;
  /** Resolves when `point` is on disk. A full queue drops its oldest point. */
  appendPoint(sessionId: string, point: TrackPoint): Promise<void>;
  /** Returns the oldest points, all of one session, or null when the queue is empty. */
  readBatch(): Promise<PointBatch | null>;
  /** Removes every point whose index is below `endIndex`. */
  removePoints(endIndex: number): Promise<void>;
  /** Returns the point that was appended last, even after its removal, if it belongs to `sessionId`. */
  getLastPoint(sessionId: string): TrackPoint | null;
  getPointCount(): number;
  subscribe(listener: () => void): Unsubscribe;
}

const rowSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const chunkSchema = z.array(rowSchema);
type Row = z.infer<typeof rowSchema>;

/** Points are numbered consecutively. Point `n` is row `n % CHUNK_SIZE` of chunk `n / CHUNK_SIZE`. */
const headerSchema = z.object({
  startIndex: z.number(),
  endIndex: z.number(),
  /** Each range starts where the previous one ends. */
  sessionRanges: z.array(z.object({ sessionId: z.string(), endIndex: z.number() })),
  lastPoint: z.object({ sessionId: z.string(), row: rowSchema }).nullable(),
});

/** Six decimal places of a degree are 11 cm. Throws for NaN, which JSON would store as null. */
function encodePoint({ recordedAtMs, lat, lon, accuracyM }: TrackPoint): Row {
  return rowSchema.parse([
    recordedAtMs,
    Number(lat.toFixed(6)),
    Number(lon.toFixed(6)),
    Math.round(accuracyM),
  ]);
}

function decodePoint([recordedAtMs, lat, lon, accuracyM]: Row): TrackPoint {
  return { recordedAtMs, lat, lon, accuracyM };
}

/** A corrupt chunk counts as empty, because it would otherwise block every later point. */
function parseChunk(json: string): Row[] {
  try {
    return chunkSchema.parse(JSON.parse(json));
  } catch {
    return [];
  }
}

function getChunkIndex(pointIndex: number): number {
  return Math.floor(pointIndex / CHUNK_SIZE);
}

/**
 * Every change writes chunks first and the header last, so the process may die between any two writes:
 * a row beyond the header's `endIndex` is overwritten, and a missing chunk has already been uploaded.
 */
export function createPointQueue(keyValueStore: KeyValueStore, driverId: string): PointQueue {
  const header = createPersistedStore(keyValueStore, getStorageKey(driverId, 'points'), headerSchema, {
    startIndex: 0,
    endIndex: 0,
    sessionRanges: [],
    lastPoint: null,
  });
  const mutex = new Mutex();

  function getChunkKey(chunkIndex: number): string {
    return getStorageKey(driverId, 'points', chunkIndex);
  }

  async function readChunk(chunkIndex: number): Promise<Row[]> {
    const json = await keyValueStore.getItem(getChunkKey(chunkIndex));
    return json === null ? [] : parseChunk(json);
  }

  async function appendPoint(sessionId: string, point: TrackPoint): Promise<void> {
    const row = encodePoint(point);
    const pointIndex = header.getState().endIndex;
    const chunkIndex = getChunkIndex(pointIndex);
    const earlierRows = (await readChunk(chunkIndex)).slice(0, pointIndex % CHUNK_SIZE);
    await keyValueStore.setItem(getChunkKey(chunkIndex), JSON.stringify([...earlierRows, row]));

    const endIndex = pointIndex + 1;
    await header.update(({ startIndex, sessionRanges }) => {
      const isSameSession = sessionRanges.at(-1)?.sessionId === sessionId;
      const earlierRanges = isSameSession ? sessionRanges.slice(0, -1) : sessionRanges;
      return {
        startIndex,
        endIndex,
        sessionRanges: [...earlierRanges, { sessionId, endIndex }],
        lastPoint: { sessionId, row },
      };
    });
    await removePoints(endIndex - MAX_QUEUED_POINT_COUNT);
  }

  async function readBatch(): Promise<PointBatch | null> {
    const { startIndex, sessionRanges } = header.getState();
    const [range] = sessionRanges;
    if (!range) return null;

    const endIndex = Math.min(range.endIndex, startIndex + MAX_LOCATION_BATCH_SIZE);
    const rows: Row[] = [];
    for (let chunkIndex = getChunkIndex(startIndex); chunkIndex * CHUNK_SIZE < endIndex; chunkIndex++) {
      const offset = chunkIndex * CHUNK_SIZE;
      const chunk = await readChunk(chunkIndex);
      rows.push(...chunk.slice(Math.max(0, startIndex - offset), endIndex - offset));
    }
    return { sessionId: range.sessionId, points: rows.map(decodePoint), endIndex };
  }

  async function removePoints(endIndex: number): Promise<void> {
    const { startIndex } = header.getState();
    if (endIndex <= startIndex) return;

    for (let chunkIndex = getChunkIndex(startIndex); chunkIndex < getChunkIndex(endIndex); chunkIndex++) {
      await keyValueStore.removeItem(getChunkKey(chunkIndex));
    }
    await header.update((state) => ({
      ...state,
      startIndex: endIndex,
      sessionRanges: state.sessionRanges.filter((range) => range.endIndex > endIndex),
    }));
  }

  return {
    restore: header.restore,
    appendPoint: (sessionId, point) => mutex.runExclusive(() => appendPoint(sessionId, point)),
    readBatch: () => mutex.runExclusive(readBatch),
    removePoints: (endIndex) => mutex.runExclusive(() => removePoints(endIndex)),
    getLastPoint(sessionId) {
      const { lastPoint } = header.getState();
      return lastPoint?.sessionId === sessionId ? decodePoint(lastPoint.row) : null;
    },
    getPointCount: () => header.getState().endIndex - header.getState().startIndex,
    subscribe: header.subscribe,
  };
}

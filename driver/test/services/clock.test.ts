import { HOUR_MS } from '@amberlane/contracts';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createClock } from '../../src/services/clock';
import { createFakeKeyValueStore } from '../support/fakes/createFakeKeyValueStore';

const DEVICE_TIME_MS = Date.parse('2027-01-12T06:00:00Z');

beforeEach(() => void vi.useFakeTimers({ now: DEVICE_TIME_MS }));
afterEach(() => void vi.useRealTimers());

it.each([HOUR_MS, -HOUR_MS])('corrects a device clock that differs from the server by %i ms', (offsetMs) => {
  const clock = createClock(createFakeKeyValueStore());

  clock.recordServerTime(DEVICE_TIME_MS + offsetMs, DEVICE_TIME_MS);

  expect(clock.getNowMs()).toBe(DEVICE_TIME_MS + offsetMs);
});

it('keeps a correct offset after a slow response', () => {
  const clock = createClock(createFakeKeyValueStore());

  clock.recordServerTime(DEVICE_TIME_MS - 8000, DEVICE_TIME_MS - 9000);

  expect(clock.getNowMs()).toBe(DEVICE_TIME_MS);
});

it('restores the offset after a restart', async () => {
  const keyValueStore = createFakeKeyValueStore();
  createClock(keyValueStore).recordServerTime(DEVICE_TIME_MS + HOUR_MS, DEVICE_TIME_MS);
  await vi.runAllTimersAsync();

  const restartedClock = createClock(keyValueStore);
  await restartedClock.restore();

  expect(restartedClock.getNowMs()).toBe(DEVICE_TIME_MS + HOUR_MS);
});

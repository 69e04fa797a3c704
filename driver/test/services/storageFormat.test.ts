import { describe, expect, it } from 'vitest';
import { createServices } from '../../src/services/createServices';
import { createPointQueue } from '../../src/services/tracking/pointQueue';
import { createFakeAdapters } from '../support/fakes/createFakeAdapters';
import VERSION_1 from '../support/storageVersion1.json';

// The sample is what released phones have on disk. Never edit it: add a migration instead.
async function restoreSample(sample: Record<string, unknown>) {
  const adapters = createFakeAdapters();
  await adapters.tokenStore.writeToken('token');
  for (const [key, value] of Object.entries(sample))
    await adapters.keyValueStore.setItem(key, JSON.stringify(value));

  const state = await createServices(adapters, { apiUrl: 'http://127.0.0.1' }).auth.restore();
  if (state.status !== 'signed_in') throw new Error(`Expected status signed_in, got ${state.status}`);
  return state.account;
}

describe('storage format 1', () => {
  it('restores each type of outbox entry', async () => {
    const { outbox } = await restoreSample(VERSION_1);

    expect(outbox.entries.getState().map(({ type }) => type)).toEqual(['break', 'trip_code', 'end_duty']);
  });

  it('restores queued location points', async () => {
    const { adapters, driverId } = await restoreSample(VERSION_1);
    const queue = createPointQueue(adapters.keyValueStore, driverId);

    await queue.restore();

    expect((await queue.readBatch())?.points).toEqual([
      { recordedAtMs: 1_799_733_600_000, lat: 25.2, lon: 55.27, accuracyM: 8 },
    ]);
  });

  it('restores expense drafts', async () => {
    const { expenses } = await restoreSample(VERSION_1);

    expect(expenses.drafts.store.getState()).toMatchObject([
      { stage: 'submitted', values: { amount: '120,50' } },
    ]);
  });

  it('restores unsent voice clips', async () => {
    const { talk } = await restoreSample(VERSION_1);

    expect(talk.sender.unsentClips.getState()).toMatchObject([{ durationMs: 3000 }]);
  });

  it('restores notices', async () => {
    const { notices } = await restoreSample(VERSION_1);

    expect(notices.store.getState()).toMatchObject([{ title: 'A bill was not sent' }]);
  });
});

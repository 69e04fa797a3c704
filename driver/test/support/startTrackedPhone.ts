import type { TestServer } from '@amberlane/backend/test/support/testServer';
import { expect } from 'vitest';
import { startTestPhone, waitUntil } from './startTestPhone';

/** Starts the phone of a driver who has been on duty for an hour, and waits until it is tracking. */
export async function startTrackedPhone(server: TestServer) {
  const scenario = await server.createOnDutyDriver();
  const phone = await startTestPhone(server, scenario.login);
  const { appLifecycle, locationProvider, notifier } = phone.adapters;
  const startMs = scenario.session.startedAt.getTime();
  await waitUntil(() => expect(locationProvider.isUpdating()).toBe(true));

  return {
    ...scenario,
    phone,
    appLifecycle,
    locationProvider,
    notifier,
    getStatus: () => phone.account.tracker.store.getState(),
    /** Runs the location task once, with a parked position at each offset from the session's start. */
    deliverPositionsAt: (...offsetsS: number[]) =>
      locationProvider.deliverPositions(
        offsetsS.map((offsetS) => ({ timestampMs: startMs + offsetS * 1000 })),
      ),
    /** Returns the times of the server's points, as seconds from the session's start. */
    async selectStoredOffsets() {
      const sql = 'select recorded_at from location_points where session_id = $1 order by recorded_at';
      const rows = await server.runSql(sql, [scenario.session.id]);
      return rows.map((row) => (row.recorded_at.getTime() - startMs) / 1000);
    },
  };
}

import { getDutyState, getTodayWindow, type SessionState } from '@amberlane/contracts';
import type { DriverStatus, TodayOverview } from '@amberlane/contracts/admin';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import { getFirstRow } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { expenses, trips } from '../../models';
import { isInTodayScope } from '../trips';
import { listAlerts } from './alerts';

type DriverStatusRow = Omit<DriverStatus, 'dutyState'> & { state: SessionState | null };

const DRIVER_STATUS_SQL = `
  select drivers.id, full_name as "fullName", phone, session.state,
    exists (select from trips where driver_id = drivers.id and status = 'in_progress') as "hasTripInProgress",
    (select to_json(min(scheduled_at)) from trips
      where driver_id = drivers.id and status = 'assigned' and scheduled_at >= $1 and scheduled_at < $2
    ) as "nextTripAt",
    (select json_build_object('id', session.id, 'startedAt', session.started_at,
        'startOdometerKm', session.start_odometer_km, 'plate', plate)
      from vehicles where vehicles.id = session.vehicle_id
    ) as session,
    (select json_build_object('lat', lat, 'lon', lon, 'accuracyM', accuracy_m, 'recordedAt', recorded_at)
      from location_points where session_id = session.id order by recorded_at desc limit 1
    ) as position
  from drivers
  left join duty_sessions as session on session.driver_id = drivers.id and session.ended_at is null
  where active
  order by session.id is null, full_name, drivers.id`;

export async function getTodayOverview({ config, database }: Dependencies): Promise<TodayOverview> {
  const { timeZone } = config.salon;
  const today = getTodayWindow(Date.now(), timeZone);
  const [driverResult, alerts, tripCounts, submittedExpenseCount] = await Promise.all([
    database.$client.query<DriverStatusRow>({
      name: 'list_driver_statuses',
      text: DRIVER_STATUS_SQL,
      values: [today.overdueStart, today.end],
    }),
    listAlerts(database, timeZone),
    database
      .select({
        tripCount: count(),
        completedTripCount: sql<number>`count(*) filter (where ${trips.status} = 'completed')::int`,
      })
      .from(trips)
      .where(and(isInTodayScope(today), ne(trips.status, 'cancelled'))),
    database.$count(expenses, eq(expenses.status, 'submitted')),
  ]);
  const drivers = driverResult.rows.map(({ state, ...driver }) => ({
    dutyState: getDutyState(state && { state }),
    ...driver,
  }));
  return { drivers, alerts, ...getFirstRow(tripCounts), submittedExpenseCount };
}

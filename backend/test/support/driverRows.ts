import type { TestServer } from './testServer';

const DRIVER_ROWS_SQL = `
  with sessions as (select * from duty_sessions where driver_id = $1)
  select 'drivers' as "table", to_jsonb(drivers) as "row" from drivers where id = $1
  union all select 'vehicles', to_jsonb(vehicles) from vehicles
    where id in (select vehicle_id from driver_vehicles where driver_id = $1)
  union all select 'duty_sessions', to_jsonb(sessions) from sessions
  union all select 'break_periods', to_jsonb(break_periods) from break_periods
    where session_id in (select id from sessions)
  union all select 'location_points', to_jsonb(location_points) from location_points
    where session_id in (select id from sessions)
  union all select 'face_checks', to_jsonb(face_checks) from face_checks where driver_id = $1
  union all select 'trips', to_jsonb(trips) from trips where driver_id = $1
  union all select 'trip_code_attempts', to_jsonb(trip_code_attempts) from trip_code_attempts
    where trip_id in (select id from trips where driver_id = $1)
  union all select 'expenses', to_jsonb(expenses) from expenses where driver_id = $1
  union all select 'overrides', to_jsonb(overrides) from overrides
    where subject_id in (
      select $1 union select id from trips where driver_id = $1 union select id from expenses where driver_id = $1
    )
  order by 1, 2`;

/** Returns a snapshot of the driver's account, vehicles, duties, trips, expenses and their overrides. */
export function listDriverRows(
  server: TestServer,
  driverId: string,
): Promise<{ table: string; row: object }[]> {
  return server.runSql(DRIVER_ROWS_SQL, [driverId]);
}

export async function countDriverRows(server: TestServer, driverId: string, tableName: string) {
  return (await listDriverRows(server, driverId)).filter(({ table }) => table === tableName).length;
}

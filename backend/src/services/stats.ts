import { getMonthRange, type MonthlyStats } from '@amberlane/contracts';
import type { Dependencies } from '../dependencies';
import { requireFound } from './serviceError';

export interface DriverMonthlyStats extends MonthlyStats {
  driverId: string;
}

// A session belongs to the month of its start, a trip to that of its finish. An open session or break
// lasts until now ($4), and sum() skips the distance of a session without a closing reading.
const MONTHLY_STATS_SQL = `
  select drivers.id as "driverId", duty.*, completed.*
  from drivers,
    lateral (
      select
        count(distinct (started_at at time zone $3)::date)::int as "dutyDays",
        coalesce(sum(end_odometer_km - start_odometer_km) filter (where state = 'ended'), 0)::int as km,
        coalesce(round(extract(epoch from sum(
          greatest(coalesce(ended_at, $4) - started_at - breaks.duration, interval '0')
        ))::numeric / 3600, 2), 0)::float8 as hours
      from duty_sessions,
        lateral (
          select coalesce(sum(
            coalesce(break_periods.ended_at, duty_sessions.ended_at, $4) - break_periods.started_at
          ), interval '0') as duration
          from break_periods
          where session_id = duty_sessions.id
        ) as breaks
      where driver_id = drivers.id and started_at >= $1 and started_at < $2
    ) as duty,
    lateral (
      select count(*)::int as trips
      from trips
      where driver_id = drivers.id and status = 'completed' and finished_at >= $1 and finished_at < $2
    ) as completed
  where $5::uuid is null or drivers.id = $5
  order by drivers.full_name, drivers.id`;

/** Returns a row for every driver, or for `driverId` alone. */
export async function listMonthlyStats(
  { config, database }: Dependencies,
  month: string,
  driverId?: string,
): Promise<DriverMonthlyStats[]> {
  const { timeZone } = config.salon;
  const { start, end } = getMonthRange(month, timeZone);
  const { rows } = await database.$client.query<Omit<DriverMonthlyStats, 'month'>>({
    name: 'list_monthly_stats',
    text: MONTHLY_STATS_SQL,
    values: [start, end, timeZone, new Date(), driverId],
  });
  return rows.map((row) => ({ month, ...row }));
}

export async function getMonthlyStats(
  dependencies: Dependencies,
  driverId: string,
  month: string,
): Promise<MonthlyStats> {
  const [row] = await listMonthlyStats(dependencies, month, driverId);
  const { dutyDays, trips, km, hours } = requireFound(row);
  return { month, dutyDays, trips, km, hours };
}

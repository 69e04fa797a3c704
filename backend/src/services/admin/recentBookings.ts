import type { RecentBookings, TripStop } from '@amberlane/contracts/admin';
import { inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { trips } from '../../models';
import { selectTrips } from './tripQueries';

// Bounds the cost of each keystroke, however long the salon's history is.
const SEARCHED_TRIP_COUNT = 2000;
const RESULT_COUNT = 8;
const LATEST_TRIPS_SQL = `(select * from trips order by scheduled_at desc limit ${SEARCHED_TRIP_COUNT}) as latest`;

// strpos instead of LIKE, so that % and _ in the search text have no special meaning.
const RECENT_TRIP_IDS_SQL = `
  select (array_agg(id order by scheduled_at desc))[1] as id
  from ${LATEST_TRIPS_SQL}
  where strpos(lower(passenger_name), lower($1)) > 0
  group by passenger_name, pickup_address, drop_address
  order by max(scheduled_at) desc
  limit ${RESULT_COUNT}`;

const RECENT_STOPS_SQL = `
  select stop.*
  from ${LATEST_TRIPS_SQL},
    lateral (values
      (coalesce(pickup_area, ''), pickup_address, pickup_lat, pickup_lon),
      (coalesce(drop_area, ''), drop_address, drop_lat, drop_lon)
    ) as stop (area, address, lat, lon)
  where strpos(lower(area || ' ' || address), lower($1)) > 0
  group by area, address, lat, lon
  order by count(*) desc, max(scheduled_at) desc
  limit ${RESULT_COUNT}`;

export async function findRecentBookings(
  { database }: Dependencies,
  search: string,
): Promise<RecentBookings> {
  const [tripResult, stopResult] = await Promise.all([
    database.$client.query<{ id: string }>(RECENT_TRIP_IDS_SQL, [search]),
    database.$client.query<TripStop>(RECENT_STOPS_SQL, [search]),
  ]);
  const tripIds = tripResult.rows.map(({ id }) => id);
  const recentTrips = await selectTrips(database, inArray(trips.id, tripIds));
  return { trips: recentTrips.toReversed(), stops: stopResult.rows };
}

import {
  createCodeDigest,
  getAreaName,
  getFirstName,
  getTodayWindow,
  type Page,
  type TodayWindow,
  type Trip,
  type TripListQuery,
  type TripScope,
} from '@amberlane/contracts';
import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { type Database, memoize, type Queryable } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type TripRow, trips } from '../models';
import { createPage, NIL_ID, parseCursor, timeSortKeySchema } from './pagination';
import { requireFound } from './serviceError';

/** Returns the trip as its driver may see it: without the codes and the passenger's last name. */
export function toTrip(row: TripRow): Trip {
  return {
    id: row.id,
    driverId: row.driverId,
    scheduledAt: row.scheduledAt.toISOString(),
    pickupArea: getAreaName(row.pickupArea, row.pickupAddress),
    pickupAddress: row.pickupAddress,
    pickupLat: row.pickupLat,
    pickupLon: row.pickupLon,
    dropArea: getAreaName(row.dropArea, row.dropAddress),
    dropAddress: row.dropAddress,
    dropLat: row.dropLat,
    dropLon: row.dropLon,
    passengerType: row.passengerType,
    passengerName: getFirstName(row.passengerName),
    passengerCount: row.passengerCount,
    notes: row.notes,
    startCodeDigest: createCodeDigest(row.id, 'start', row.startCode),
    finishCodeDigest: createCodeDigest(row.id, 'finish', row.finishCode),
    status: row.status,
    startedAt: row.startedAt?.toISOString() ?? null,
    finishedAt: row.finishedAt?.toISOString() ?? null,
    codeAttempts: row.codeAttempts,
  };
}

export async function getTrip({ database }: Dependencies, driverId: string, tripId: string): Promise<Trip> {
  const [row] = await database
    .select()
    .from(trips)
    .where(and(eq(trips.id, tripId), eq(trips.driverId, driverId)));
  return toTrip(requireFound(row));
}

export async function lockTrip(transaction: Queryable, tripId: string): Promise<TripRow> {
  const [trip] = await transaction.select().from(trips).where(eq(trips.id, tripId)).for('no key update');
  return requireFound(trip);
}

export async function hasTripInProgress(queryable: Queryable, driverId: string): Promise<boolean> {
  return (
    (await queryable.$count(trips, and(eq(trips.driverId, driverId), eq(trips.status, 'in_progress')))) > 0
  );
}

export function isInTodayScope({
  overdueStart,
  start,
  end,
}: Record<keyof TodayWindow, Date | Placeholder>): SQL {
  return sql`(${trips.status} = 'in_progress' or (
    ${trips.scheduledAt} >= ${overdueStart} and ${trips.scheduledAt} < ${end}
    and (${trips.status} = 'assigned' or ${trips.scheduledAt} >= ${start})
  ))`;
}

interface ScopeDefinition {
  /** The SQL equivalent of isTripInScope. Its placeholders are the fields of TodayWindow. */
  condition: SQL;
  sortTime: SQL;
  /** Returns the value of `sortTime` for a row. */
  getSortTime: (row: TripRow) => Date;
  isDescending: boolean;
}

// Statuses are literals, because a cached plan cannot match a partial index against a bind parameter.
const SCOPES: Record<TripScope, ScopeDefinition> = {
  today: {
    condition: isInTodayScope({
      overdueStart: sql.placeholder('overdueStart'),
      start: sql.placeholder('start'),
      end: sql.placeholder('end'),
    }),
    sortTime: sql`case when ${trips.status} = 'in_progress' then 'epoch' else ${trips.scheduledAt} end`,
    getSortTime: (row) => (row.status === 'in_progress' ? new Date(0) : row.scheduledAt),
    isDescending: false,
  },
  upcoming: {
    condition: sql`${trips.status} in ('assigned', 'cancelled')
      and ${trips.scheduledAt} >= ${sql.placeholder('end')}`,
    sortTime: sql`${trips.scheduledAt}`,
    getSortTime: (row) => row.scheduledAt,
    isDescending: false,
  },
  completed: {
    condition: sql`${trips.status} = 'completed'`,
    sortTime: sql`${trips.finishedAt}`,
    getSortTime: (row) => row.finishedAt ?? row.scheduledAt,
    isDescending: true,
  },
};

interface PageStatement {
  execute(parameters: Record<string, unknown>): Promise<TripRow[]>;
}

function preparePageStatement(database: Database, scope: TripScope): PageStatement {
  const { condition, sortTime, isDescending } = SCOPES[scope];
  const [direction, comparison] = isDescending ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const cursorKey = sql`(${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
  return database
    .select()
    .from(trips)
    .where(
      and(
        eq(trips.driverId, sql.placeholder('driverId')),
        sql`(${condition})`,
        sql`(${sortTime}, ${trips.id}) ${comparison} ${cursorKey}`,
      ),
    )
    .orderBy(sql`${sortTime} ${direction}, ${trips.id} ${direction}`)
    .limit(sql.placeholder('rowCount'))
    .prepare(`list_${scope}_trips`);
}

const getPageStatements = memoize((database: Database) => ({
  today: preparePageStatement(database, 'today'),
  upcoming: preparePageStatement(database, 'upcoming'),
  completed: preparePageStatement(database, 'completed'),
}));

export async function listTrips(
  { config, database }: Dependencies,
  driverId: string,
  { scope, cursor, limit }: TripListQuery,
): Promise<Page<Trip>> {
  const { getSortTime, isDescending } = SCOPES[scope];
  const firstPageKey = [isDescending ? 'infinity' : '-infinity', NIL_ID];
  const [cursorTime, cursorId] = cursor ? parseCursor(timeSortKeySchema, cursor) : firstPageKey;
  const rows = await getPageStatements(database)[scope].execute({
    driverId,
    cursorTime,
    cursorId,
    rowCount: limit + 1,
    ...getTodayWindow(Date.now(), config.salon.timeZone),
  });
  return createPage(rows, {
    limit,
    getSortKey: (row) => [getSortTime(row).toISOString(), row.id],
    toItem: toTrip,
  });
}

import { type CurrentDuty, type DutySession, type DutyState, getDutyState } from '@amberlane/contracts';
import { and, asc, eq, isNull, max, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { type Database, memoize, type Queryable, runTransaction } from '../config/database';
import type { Dependencies } from '../dependencies';
import {
  type BreakPeriodRow,
  breakPeriods,
  type DriverRow,
  drivers,
  type DutySessionRow,
  dutySessions,
  tripCodeAttempts,
} from '../models';
import { requireFound, ServiceError } from './serviceError';

export interface SessionRecord extends DutySessionRow {
  vehicle: DutySession['vehicle'];
  breaks: BreakPeriodRow[];
}

const SESSION_RELATIONS = {
  vehicle: { columns: { plate: true, make: true, model: true } },
  breaks: { orderBy: asc(breakPeriods.startedAt) },
} as const;

export function toDutySession({ driverEndedAt, ...session }: SessionRecord): DutySession {
  return {
    ...session,
    startedAt: session.startedAt.toISOString(),
    endedAt: session.endedAt?.toISOString() ?? null,
    breaks: session.breaks.map(({ id, sessionId, startedAt, endedAt }) => ({
      id,
      sessionId,
      startedAt: startedAt.toISOString(),
      endedAt: endedAt?.toISOString() ?? null,
    })),
  };
}

function isOpenSessionOf(driverId: string | Placeholder): SQL | undefined {
  return and(eq(dutySessions.driverId, driverId), isNull(dutySessions.endedAt));
}

const getOpenSessionIdStatement = memoize((database: Database) =>
  database
    .select({ id: dutySessions.id })
    .from(dutySessions)
    .where(isOpenSessionOf(sql.placeholder('driverId')))
    .prepare('find_open_session_id'),
);

export async function findOpenSessionId(database: Database, driverId: string): Promise<string | undefined> {
  const [session] = await getOpenSessionIdStatement(database).execute({ driverId });
  return session?.id;
}

export async function isOnDuty(database: Database, driverId: string): Promise<boolean> {
  return (await findOpenSessionId(database, driverId)) !== undefined;
}

export async function listOnDutyDriverIds({ database }: Dependencies): Promise<string[]> {
  const rows = await database
    .select({ driverId: dutySessions.driverId })
    .from(dutySessions)
    .where(isNull(dutySessions.endedAt));
  return rows.map((row) => row.driverId);
}

const getOpenSessionStatement = memoize((database: Database) =>
  database.query.dutySessions
    .findFirst({ where: isOpenSessionOf(sql.placeholder('driverId')), with: SESSION_RELATIONS })
    .prepare('find_open_session'),
);

export async function getCurrentDuty({ database }: Dependencies, driverId: string): Promise<CurrentDuty> {
  const session = await getOpenSessionStatement(database).execute({ driverId });
  return { session: session ? toDutySession(session) : null };
}

export async function getSession(queryable: Queryable, sessionId: string): Promise<SessionRecord> {
  const where = eq(dutySessions.id, sessionId);
  return requireFound(await queryable.query.dutySessions.findFirst({ where, with: SESSION_RELATIONS }));
}

export async function lockDriver(transaction: Queryable, driverId: string): Promise<DriverRow> {
  const [driver] = await transaction
    .select()
    .from(drivers)
    .where(eq(drivers.id, driverId))
    .for('no key update');
  return requireFound(driver);
}

/** Runs `operation` with the driver's row locked, which serializes that driver's duty and trip writes. */
export function runDriverTransaction<Result>(
  database: Database,
  driverId: string,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const driver = await lockDriver(transaction, driverId);
    // The office may have disabled the account while this request waited for the lock.
    if (!driver.active) throw new ServiceError('unauthorized');
    return operation(transaction);
  });
}

/** Locks one of the driver's sessions against office writes: `sessionId`, or else the open one. */
export async function lockSession(
  transaction: Queryable,
  driverId: string,
  sessionId?: string,
): Promise<SessionRecord | undefined> {
  const condition = sessionId
    ? and(eq(dutySessions.driverId, driverId), eq(dutySessions.id, sessionId))
    : isOpenSessionOf(driverId);
  const [row] = await transaction
    .select({ id: dutySessions.id })
    .from(dutySessions)
    .where(condition)
    .for('no key update');
  return row && getSession(transaction, row.id);
}

/** The break that the driver has not resumed from, even if the end of the session has since closed it. */
export function findCurrentBreak(session: SessionRecord): BreakPeriodRow | undefined {
  return session.breaks.findLast(
    ({ driverEndedAt, endedAt }) =>
      driverEndedAt === null && endedAt?.getTime() === session.endedAt?.getTime(),
  );
}

export interface ActionContext {
  /** The phone's time, clamped between the session's previous event and now. */
  occurredAt: Date;
  /** The driver's state at `occurredAt`. */
  dutyState: DutyState;
}

async function getPreviousEventMs(transaction: Queryable, session: SessionRecord): Promise<number> {
  const [lastHandover] = await transaction
    .select({ occurredAt: max(tripCodeAttempts.occurredAt) })
    .from(tripCodeAttempts)
    .where(and(eq(tripCodeAttempts.sessionId, session.id), eq(tripCodeAttempts.outcome, 'accepted')));
  const currentBreak = findCurrentBreak(session);
  const breakTimes = session.breaks.map((period) =>
    period === currentBreak ? period.startedAt : period.endedAt,
  );
  const eventTimes = [session.startedAt, lastHandover?.occurredAt, ...breakTimes];
  return Math.max(...eventTimes.map((time) => time?.getTime() ?? 0));
}

/** Positions an action, which the phone may have queued offline, on the timeline of `session`. */
export async function getActionContext(
  transaction: Queryable,
  session: SessionRecord,
  reportedTime: string | undefined,
): Promise<ActionContext> {
  const nowMs = Date.now();
  const reportedMs = reportedTime ? Math.min(Date.parse(reportedTime), nowMs) : nowMs;
  const occurredAt = new Date(Math.max(reportedMs, await getPreviousEventMs(transaction, session)));

  const officeEndedAt = session.driverEndedAt ? null : session.endedAt;
  if (reportedTime && officeEndedAt && occurredAt < officeEndedAt) {
    return { occurredAt, dutyState: findCurrentBreak(session) ? 'break' : 'online' };
  }
  return { occurredAt, dutyState: getDutyState(session) };
}

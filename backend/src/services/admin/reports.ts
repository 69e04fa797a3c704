import { addDays, addMonths, EXPENSE_STATUS_LABELS, EXPENSE_TYPE_LABELS } from '@amberlane/contracts';
import type { DriverReport } from '@amberlane/contracts/admin';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { type Queryable, runTransaction } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { drivers, expenses } from '../../models';
import { listMonthlyStats } from '../stats';

function isBilledIn(month: string): SQL | undefined {
  return and(gte(expenses.billDate, `${month}-01`), lt(expenses.billDate, `${addMonths(month, 1)}-01`));
}

/** Lists every active driver, and each disabled driver who has figures in `month`. */
export async function listDriverReports(dependencies: Dependencies, month: string): Promise<DriverReport[]> {
  const [monthlyStats, driverRows] = await Promise.all([
    listMonthlyStats(dependencies, month),
    dependencies.database
      .select({ driver: drivers, approvedTotal: sql<string>`coalesce(sum(${expenses.amount}), 0.00)` })
      .from(drivers)
      .leftJoin(
        expenses,
        and(eq(expenses.driverId, drivers.id), eq(expenses.status, 'approved'), isBilledIn(month)),
      )
      .groupBy(drivers.id),
  ]);
  const rowsByDriverId = new Map(driverRows.map((row) => [row.driver.id, row]));

  return monthlyStats.flatMap((stats) => {
    const row = rowsByDriverId.get(stats.driverId);
    if (!row) return [];
    const { driver, approvedTotal } = row;
    const hasFigures = stats.dutyDays > 0 || stats.trips > 0 || Number(approvedTotal) > 0;
    return driver.active || hasFigures
      ? { fullName: driver.fullName, staffId: driver.staffId, approvedTotal, ...stats }
      : [];
  });
}

// Each maps an exported property to its column heading.
const HOURS_COLUMNS = {
  month: 'Month',
  staffId: 'Staff ID',
  fullName: 'Driver',
  dutyDays: 'Duty days',
  hours: 'Hours',
  trips: 'Trips',
  km: 'Kilometres',
};
const EXPENSE_COLUMNS = {
  billDate: 'Bill date',
  staffId: 'Staff ID',
  fullName: 'Driver',
  type: 'Type',
  amount: 'Amount',
  currency: 'Currency',
  status: 'Status',
  note: 'Note',
  reviewerComment: 'Office comment',
};

type WriteText = (text: string) => void;

function formatCsvHeader(columns: Record<string, string>): string {
  // Excel needs the byte order mark to read UTF-8.
  return stringify([Object.values(columns)], { bom: true, quoted_string: true });
}

function formatCsvRows(rows: object[], columns: Record<string, string>): string {
  return stringify(rows, { columns, escape_formulas: true, quoted_string: true });
}

export async function exportHours(
  dependencies: Dependencies,
  month: string,
  writeText: WriteText,
): Promise<void> {
  const reports = await listDriverReports(dependencies, month);
  writeText(formatCsvHeader(HOURS_COLUMNS) + formatCsvRows(reports, HOURS_COLUMNS));
}

async function formatExpensesOfDate(queryable: Queryable, date: string): Promise<string> {
  const { billDate, type, amount, currency, status, note, reviewerComment } = expenses;
  const { staffId, fullName } = drivers;
  const rows = await queryable
    .select({ billDate, staffId, fullName, type, amount, currency, status, note, reviewerComment })
    .from(expenses)
    .innerJoin(drivers, eq(drivers.id, expenses.driverId))
    .where(eq(billDate, date))
    .orderBy(expenses.createdAt);
  const labelledRows = rows.map((row) => ({
    ...row,
    type: EXPENSE_TYPE_LABELS[row.type],
    status: EXPENSE_STATUS_LABELS[row.status],
  }));
  return formatCsvRows(labelledRows, EXPENSE_COLUMNS);
}

/** Writes one day at a time, because a month of row objects takes many times the memory of its CSV. */
export function exportExpenses(
  { database }: Dependencies,
  month: string,
  writeText: WriteText,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // One snapshot, so that an expense whose date is edited meanwhile appears exactly once.
    await transaction.execute(sql`set transaction isolation level repeatable read`);
    writeText(formatCsvHeader(EXPENSE_COLUMNS));
    for (let date = `${month}-01`; date.startsWith(month); date = addDays(date, 1)) {
      writeText(await formatExpensesOfDate(transaction, date));
    }
  });
}

import { addMonths, EXPENSE_STATUS_LABELS, EXPENSE_TYPE_LABELS } from '@amberlane/contracts';
import type { DriverReport } from '@amberlane/contracts/admin';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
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
      ? { ...stats, fullName: driver.fullName, staffId: driver.staffId, approvedTotal }
      : [];
  });
}

/** `headings` maps each exported property to its column heading. */
function formatCsv<Row extends object>(rows: Row[], headings: Partial<Record<keyof Row, string>>): string {
  // Excel needs the byte order mark to read UTF-8.
  return stringify(rows, {
    columns: headings as Record<string, string>,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
  });
}

export async function exportHours(dependencies: Dependencies, month: string): Promise<string> {
  return formatCsv(await listDriverReports(dependencies, month), {
    month: 'Month',
    staffId: 'Staff ID',
    fullName: 'Driver',
    dutyDays: 'Duty days',
    hours: 'Hours',
    trips: 'Trips',
    km: 'Kilometres',
  });
}

export async function exportExpenses({ database }: Dependencies, month: string): Promise<string> {
  const { billDate, type, amount, currency, status, note, reviewerComment } = expenses;
  const rows = await database
    .select({
      billDate,
      type,
      amount,
      currency,
      status,
      note,
      reviewerComment,
      staffId: drivers.staffId,
      fullName: drivers.fullName,
    })
    .from(expenses)
    .innerJoin(drivers, eq(drivers.id, expenses.driverId))
    .where(isBilledIn(month))
    .orderBy(billDate, expenses.createdAt);
  const labelledRows = rows.map((row) => ({
    ...row,
    type: EXPENSE_TYPE_LABELS[row.type],
    status: EXPENSE_STATUS_LABELS[row.status],
  }));
  return formatCsv(labelledRows, {
    billDate: 'Bill date',
    staffId: 'Staff ID',
    fullName: 'Driver',
    type: 'Type',
    amount: 'Amount',
    currency: 'Currency',
    status: 'Status',
    note: 'Note',
    reviewerComment: 'Office comment',
  });
}

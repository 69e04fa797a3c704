import {
  addMonths,
  formatFigure,
  formatMoney,
  formatMonth,
  getLocalMonth,
  monthSchema,
} from '@amberlane/contracts';
import type { DriverReport } from '@amberlane/contracts/admin';
import { ChartColumn, ChevronLeft, ChevronRight, Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { type Column, Table } from '../../components/Table';
import { useSalon } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useClock';
import { useCsvExport, useReports } from '../../hooks/useReports';
import { useSearchParam } from '../../hooks/useSearchParam';
import { type Metric, METRIC_LABELS, METRICS } from './metrics';
import { ReportChart } from './ReportChart';

function MonthReport({ reports }: { reports: DriverReport[] }): ReactElement {
  const { currency } = useSalon();
  const getTotal = (key: Metric | 'approvedTotal'): number =>
    reports.reduce((total, report) => total + Number(report[key]), 0);

  if (METRICS.every((metric) => getTotal(metric) === 0) && getTotal('approvedTotal') === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No duty this month"
        message="Figures appear once a driver starts duty. Use the arrows to see another month."
      />
    );
  }

  const totals = [
    ...METRICS.map((metric) => [METRIC_LABELS[metric], formatFigure(getTotal(metric))]),
    ['Approved bills', formatMoney(getTotal('approvedTotal').toFixed(2), currency)],
  ];
  const columns: Column<DriverReport>[] = [
    {
      header: 'Driver',
      className: 'min-w-40',
      renderCell: ({ driverId, fullName, staffId }) => (
        <>
          <Link to={`/drivers/${driverId}`} className="stretched-link">
            {fullName}
          </Link>
          <p className="text-caption text-muted">{staffId}</p>
        </>
      ),
    },
    ...METRICS.map((metric): Column<DriverReport> => ({
      header: METRIC_LABELS[metric],
      className: 'numeric-cell',
      renderCell: (report) => formatFigure(report[metric]),
    })),
    {
      header: 'Approved bills',
      className: 'numeric-cell',
      renderCell: ({ approvedTotal }) => formatMoney(approvedTotal, currency),
    },
  ];

  return (
    <>
      <dl className="flex flex-wrap justify-between gap-x-8 gap-y-4 rounded-card border border-border bg-linear-160 from-raised to-background px-7 py-6 text-text scheme-dark">
        {totals.map(([label, value]) => (
          <div key={label} className="last:text-primary max-sm:flex-1 max-sm:basis-1/3">
            <dt className="overline-label">{label}</dt>
            <dd className="text-title">{value}</dd>
          </div>
        ))}
      </dl>
      <ReportChart reports={reports} />
      <Table
        label="Figures by driver"
        columns={columns}
        rows={reports}
        getRowKey={({ driverId }) => driverId}
      />
    </>
  );
}

export function ReportsPage(): ReactElement {
  const currentMonth = getLocalMonth(useClock().nowMs, useSalon().timeZone);
  const [month = currentMonth, setMonth] = useSearchParam('month', monthSchema);
  const query = useReports(month);
  const hoursExport = useCsvExport('hours', month);
  const billsExport = useCsvExport('bills', month);

  return (
    <>
      <PageHeader title="Reports" subtitle="The same figures that drivers see on their phones">
        <div className="flex items-center rounded-tile bg-surface ring ring-border ring-inset">
          <IconButton
            label="Previous month"
            icon={ChevronLeft}
            onClick={() => setMonth(addMonths(month, -1))}
          />
          <p aria-live="polite" className="w-32 text-center font-bold">
            {formatMonth(month)}
          </p>
          <IconButton
            label="Next month"
            icon={ChevronRight}
            disabled={month >= currentMonth}
            onClick={() => setMonth(addMonths(month, 1))}
          />
        </div>
        <div className="flex gap-2">
          <Button icon={Download} isBusy={hoursExport.isPending} onClick={() => hoursExport.mutate()}>
            Hours CSV
          </Button>
          <Button icon={Download} isBusy={billsExport.isPending} onClick={() => billsExport.mutate()}>
            Bills CSV
          </Button>
        </div>
      </PageHeader>
      <QueryView query={query}>{(reports) => <MonthReport reports={reports} />}</QueryView>
    </>
  );
}

import { formatDateTime } from '@amberlane/contracts';
import { type Override, OVERRIDE_LABELS } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { type Column, Table } from '../../components/Table';
import { useSalon } from '../../hooks/useAccount';

export function OverrideTable({ overrides }: { overrides: Override[] }): ReactElement {
  const { timeZone } = useSalon();
  const columns: Column<Override>[] = [
    {
      header: 'What',
      className: 'min-w-48',
      renderCell: ({ action, summary }) => (
        <>
          <p className="font-bold">{OVERRIDE_LABELS[action]}</p>
          <p className="text-caption text-muted">{summary}</p>
        </>
      ),
    },
    { header: 'Why', className: 'min-w-40', renderCell: ({ reason }) => reason || '–' },
    { header: 'Who', renderCell: ({ dispatcherName }) => dispatcherName },
    {
      header: 'When',
      className: 'w-44 whitespace-nowrap',
      renderCell: ({ createdAt }) => formatDateTime(createdAt, timeZone),
    },
  ];

  return <Table label="Log entries" columns={columns} rows={overrides} getRowKey={({ id }) => id} />;
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  className?: string;
  renderCell(row: Row): ReactNode;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey(row: Row): string;
}

export function Table<Row>({ label, columns, rows, getRowKey }: TableProps<Row>): ReactElement {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="overflow-x-auto card in-[section]:-mx-5 in-[section]:-mt-3 in-[section]:-mb-5 in-[section]:border-0"
    >
      <table className="w-full text-left [&_:is(th,td)]:px-2.5 [&_:is(th,td)]:first:pl-5 [&_:is(th,td)]:last:pr-5">
        <thead>
          <tr>
            {columns.map(({ header, className }) => (
              <th
                key={header}
                scope="col"
                className={clsx('h-12 overline-label whitespace-nowrap', className)}
              >
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              className="relative border-t border-border has-[.stretched-link]:hover:bg-raised/50 has-[.stretched-link:active]:bg-raised"
            >
              {columns.map(({ header, className, renderCell }) => (
                <td key={header} className={clsx('h-13 max-w-80 py-2 wrap-break-word', className)}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

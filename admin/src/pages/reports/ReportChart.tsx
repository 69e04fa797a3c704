import { formatFigure } from '@amberlane/contracts';
import type { DriverReport } from '@amberlane/contracts/admin';
import { type ReactElement, useState } from 'react';
import { Bar, BarChart, LabelList, XAxis, YAxis, type YAxisTickContentProps } from 'recharts';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type Metric, METRIC_LABELS } from './metrics';

const ROW_HEIGHT = 44;
const NAME_WIDTH = 130;

/** SVG text cannot end in an ellipsis. */
function renderNameTick({ y, payload }: YAxisTickContentProps): ReactElement {
  return (
    <foreignObject y={y} width={NAME_WIDTH} height={ROW_HEIGHT} className="-translate-y-2.5">
      <p className="truncate pr-3 leading-5">{payload.value}</p>
    </foreignObject>
  );
}

export function ReportChart({ reports }: { reports: DriverReport[] }): ReactElement {
  const [metric, setMetric] = useState<Metric>('hours');
  const sortedReports = reports.toSorted((first, second) => second[metric] - first[metric]);

  return (
    <Card
      title={`${METRIC_LABELS[metric]} by driver`}
      actions={
        <SegmentedControl label="Figure" labelsByValue={METRIC_LABELS} value={metric} onChange={setMetric} />
      }
    >
      {/* The table below the chart gives the same figures to screen readers. */}
      <div aria-hidden className="pointer-events-none text-caption font-bold">
        <BarChart
          responsive
          width="100%"
          height={reports.length * ROW_HEIGHT}
          layout="vertical"
          data={sortedReports}
          margin={{ right: 56 }}
          accessibilityLayer={false}
        >
          <XAxis type="number" domain={[0, 'dataMax']} hide />
          <YAxis
            type="category"
            dataKey="fullName"
            width={NAME_WIDTH}
            interval={0}
            axisLine={false}
            tickLine={false}
            tick={renderNameTick}
          />
          <Bar
            dataKey={metric}
            barSize={26}
            radius={9}
            minPointSize={3}
            className="fill-primary"
            isAnimationActive={false}
          >
            <LabelList
              dataKey={metric}
              position="right"
              style={{ fill: 'currentColor' }}
              offset={10}
              formatter={(value) => formatFigure(Number(value))}
            />
          </Bar>
        </BarChart>
      </div>
    </Card>
  );
}

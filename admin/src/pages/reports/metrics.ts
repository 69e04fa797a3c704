import { formatNumber } from '@amberlane/contracts';

export const METRIC_LABELS = { dutyDays: 'Days', trips: 'Trips', km: 'Kilometres', hours: 'Hours' };
export type Metric = keyof typeof METRIC_LABELS;
export const METRICS = Object.keys(METRIC_LABELS) as Metric[];

export function formatMetric(value: number): string {
  return formatNumber(Number(value.toFixed(1)));
}

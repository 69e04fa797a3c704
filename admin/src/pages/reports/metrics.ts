export const METRIC_LABELS = { dutyDays: 'Days', trips: 'Trips', km: 'Kilometres', hours: 'Hours' };
export type Metric = keyof typeof METRIC_LABELS;
export const METRICS = Object.keys(METRIC_LABELS) as Metric[];

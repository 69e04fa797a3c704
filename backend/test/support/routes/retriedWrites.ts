/**
 * Writes that a client repeats after a failure. Each adds one row to `insertedTable`. A lock on
 * `lastWrittenTable` blocks its last statement, after the earlier ones have run.
 */
export const RETRIED_WRITES = [
  { name: 'POST /duty/start', insertedTable: 'duty_sessions', lastWrittenTable: 'duty_sessions' },
  { name: 'POST /duty/break', insertedTable: 'break_periods', lastWrittenTable: 'duty_sessions' },
  { name: 'POST /trips/:id/start', insertedTable: 'trip_code_attempts', lastWrittenTable: 'trips' },
  { name: 'POST /trips/:id/finish', insertedTable: 'trip_code_attempts', lastWrittenTable: 'trips' },
  { name: 'POST /location/batch', insertedTable: 'location_points', lastWrittenTable: 'location_points' },
  { name: 'POST /expenses', insertedTable: 'expenses', lastWrittenTable: 'expenses' },
  { name: 'POST /admin/api/trips', insertedTable: 'trips', lastWrittenTable: 'trips' },
  {
    name: 'POST /admin/api/expenses/:id/decision',
    insertedTable: 'overrides',
    lastWrittenTable: 'overrides',
  },
];

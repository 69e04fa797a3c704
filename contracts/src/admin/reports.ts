import type { MonthlyStats } from '../profile';

export interface DriverReport extends MonthlyStats {
  driverId: string;
  fullName: string;
  staffId: string;
  /** The sum of the approved expenses whose bill date is in the month. */
  approvedTotal: string;
}

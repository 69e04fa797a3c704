import type { DutyState } from '@amberlane/contracts';
import { DRIVER_LOGINS } from '../../common/testLogins';

export interface StaffMember {
  login: { staffId: string; fullName: string };
  account: { phone: string; role: string; active: boolean };
  employedDayCount: number;
  visaRemainingDayCount: number;
  vehicle: { plate: string; make: string; model: string; lastOdometerKm: number };
  hasHistory: boolean;
  dutyState: DutyState;
  todayTripCount: number;
}

export const STAFF: StaffMember[] = [
  {
    login: DRIVER_LOGINS.rashid,
    account: { phone: '+971 50 555 0114', role: 'Senior driver', active: true },
    employedDayCount: 1350,
    visaRemainingDayCount: 21,
    vehicle: { plate: 'K 40217', make: 'Toyota', model: 'Innova', lastOdometerKm: 43_400 },
    hasHistory: true,
    dutyState: 'off_duty',
    todayTripCount: 5,
  },
  {
    login: DRIVER_LOGINS.joseph,
    account: { phone: '+971 55 555 0121', role: 'Driver', active: true },
    employedDayCount: 610,
    visaRemainingDayCount: 120,
    vehicle: { plate: 'M 18834', make: 'Kia', model: 'Carnival', lastOdometerKm: 26_150 },
    hasHistory: true,
    dutyState: 'online',
    todayTripCount: 4,
  },
  {
    login: DRIVER_LOGINS.anil,
    account: { phone: '+971 52 555 0117', role: 'Driver', active: true },
    employedDayCount: 940,
    visaRemainingDayCount: 520,
    vehicle: { plate: 'P 77120', make: 'Hyundai', model: 'Staria', lastOdometerKm: 57_820 },
    hasHistory: true,
    dutyState: 'break',
    todayTripCount: 2,
  },
  {
    login: DRIVER_LOGINS.samir,
    account: { phone: '+971 56 555 0125', role: 'Trainee driver', active: true },
    employedDayCount: 0,
    visaRemainingDayCount: 715,
    vehicle: { plate: 'R 52906', make: 'Nissan', model: 'Sunny', lastOdometerKm: 12_040 },
    hasHistory: false,
    dutyState: 'off_duty',
    todayTripCount: 0,
  },
  {
    login: DRIVER_LOGINS.farid,
    account: { phone: '+971 54 555 0109', role: 'Driver', active: false },
    employedDayCount: 1700,
    visaRemainingDayCount: 260,
    vehicle: { plate: 'D 30561', make: 'Toyota', model: 'Hiace', lastOdometerKm: 131_675 },
    hasHistory: false,
    dutyState: 'off_duty',
    todayTripCount: 0,
  },
];

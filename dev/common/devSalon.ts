import type { Salon } from '@amberlane/contracts';

export const DEV_SALON: Salon = {
  name: 'Amber Beauty Lounge',
  timeZone: 'Asia/Dubai',
  currency: 'AED',
  country: 'AE',
  officePhone: '+97145550100',
};

import { randomBytes } from 'node:crypto';
import { getLocalDate, type Salon } from '@amberlane/contracts';

export const TEST_SALON: Salon = {
  name: 'Test Salon',
  timeZone: 'Asia/Dubai',
  currency: 'AED',
  country: 'AE',
  officePhone: '+97145550100',
};

export function getSalonToday(): string {
  return getLocalDate(Date.now(), TEST_SALON.timeZone);
}

/** Returns a complete server environment with a random secret and a free loopback port. */
export function createTestEnvironment(databaseUrl: string, mediaDirectory: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory,
    SALON_NAME: TEST_SALON.name,
    SALON_TIME_ZONE: TEST_SALON.timeZone,
    SALON_CURRENCY: TEST_SALON.currency,
    SALON_COUNTRY: TEST_SALON.country,
    OFFICE_PHONE: TEST_SALON.officePhone,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type Config, parseConfig } from '@amberlane/backend/src/config/environment';
import { getDevelopmentDatabaseUrl } from '@amberlane/backend/test/support/testDatabase';
import { DEV_SALON } from '../common/devSalon';
import { findFreePort } from './network';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data');
const FIRST_API_PORT = 3000;

/** The secret is random because dev:phone serves the LAN, and stored so that a restart signs nobody out. */
function loadJwtSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

export async function createDevConfig(host: string): Promise<Config> {
  return parseConfig({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    JWT_SECRET: loadJwtSecret(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    SALON_NAME: DEV_SALON.name,
    SALON_TIME_ZONE: DEV_SALON.timeZone,
    SALON_CURRENCY: DEV_SALON.currency,
    SALON_COUNTRY: DEV_SALON.country,
    OFFICE_PHONE: DEV_SALON.officePhone,
    HOST: host,
    PORT: String(await findFreePort(FIRST_API_PORT)),
  });
}

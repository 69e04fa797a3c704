import { type LoginRequest, type LoginResponse, normalizeDigits } from '@amberlane/contracts';
import { and, eq, like, sql } from 'drizzle-orm';
import { type CountryCode, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import type { Dependencies } from '../dependencies';
import { type DriverRow, drivers } from '../models';
import { isOnDuty } from './dutySessions';
import { verifyPassword } from './passwords';
import { toDriver } from './profile';
import { ServiceError } from './serviceError';
import { type Account, issueToken, revokeTokens } from './tokens';
import { listAssignedVehicles } from './vehicles';

/** A number copied from a contacts app is often wrapped in invisible direction marks (category Cf). */
export function cleanIdentifier(identifier: string): string {
  return normalizeDigits(identifier)
    .replace(/\p{Cf}/gu, '')
    .trim();
}

export function parsePhoneNumber(text: string, defaultCountry: CountryCode): PhoneNumber | undefined {
  return parsePhoneNumberFromString(cleanIdentifier(text), { defaultCountry, extract: false });
}

/** Returns the same string for every spelling of one phone number or staff ID. */
export function normalizeIdentifier(identifier: string, country: CountryCode): string {
  return parsePhoneNumber(identifier, country)?.number ?? cleanIdentifier(identifier).toLowerCase();
}

async function findDriverByStaffId(
  { database }: Dependencies,
  staffId: string,
): Promise<DriverRow | undefined> {
  return database.query.drivers.findFirst({
    where: sql`lower(btrim(${drivers.staffId})) = lower(${cleanIdentifier(staffId)})`,
  });
}

async function findDriverByPhone(
  { config, database }: Dependencies,
  phone: string,
): Promise<DriverRow | undefined> {
  const { country } = config.salon;
  const phoneNumber = parsePhoneNumber(phone, country);
  if (!phoneNumber) return undefined;
  // Every format of a number ends with its national significant number.
  const candidates = await database
    .select()
    .from(drivers)
    .where(like(drivers.phoneDigits, `%${phoneNumber.nationalNumber}`));
  return candidates.find((driver) => parsePhoneNumber(driver.phone, country)?.number === phoneNumber.number);
}

export async function signInDriver(
  dependencies: Dependencies,
  { identifier, password }: LoginRequest,
): Promise<LoginResponse> {
  const { config, database, logger } = dependencies;
  const candidate =
    (await findDriverByStaffId(dependencies, identifier)) ??
    (await findDriverByPhone(dependencies, identifier));
  const isPasswordCorrect = await verifyPassword(password, candidate?.passwordHash);
  if (!candidate || !isPasswordCorrect) throw new ServiceError('invalid_credentials');
  if (!candidate.active)
    throw new ServiceError('account_inactive', { officePhone: config.salon.officePhone });

  // The new version revokes the token on any other phone. No row matches if the password has just changed.
  const [driver] = await database
    .update(drivers)
    .set({ tokenVersion: sql`${drivers.tokenVersion} + 1` })
    .where(and(eq(drivers.id, candidate.id), eq(drivers.passwordHash, candidate.passwordHash)))
    .returning();
  if (!driver) throw new ServiceError('invalid_credentials');

  logger.info({ accountId: driver.id }, 'Driver signed in');
  return {
    token: issueToken(config, 'driver', driver),
    driver: toDriver(driver, await listAssignedVehicles(database, driver.id)),
    salon: config.salon,
  };
}

export async function signOutDriver(dependencies: Dependencies, account: Account): Promise<void> {
  if (await isOnDuty(dependencies.database, account.id)) throw new ServiceError('still_on_duty');
  await revokeTokens(dependencies, account);
}

import type {
  AdminDriver,
  CreateDriverRequest,
  DriverDetails,
  OverrideAction,
  ResetPasswordRequest,
} from '@amberlane/contracts/admin';
import { eq, inArray } from 'drizzle-orm';
import { getFirstRow, type Queryable, runTransaction } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { documents, type DriverRow, drivers, driverVehicles, enrolmentPhotos, vehicles } from '../../models';
import { cleanIdentifier, parsePhoneNumber } from '../auth';
import { lockDriver } from '../dutySessions';
import { toMediaUrl } from '../mediaStorage';
import { hashPassword } from '../passwords';
import { toDriver } from '../profile';
import { createFieldError, requireFound } from '../serviceError';
import { type OverrideContext, runOverride } from './overrides';

/** Returns every driver, active ones first, or the one with `driverId`. */
export async function listDrivers({ database }: Dependencies, driverId?: string): Promise<AdminDriver[]> {
  const rows = await database.query.drivers.findMany({
    where: driverId ? eq(drivers.id, driverId) : undefined,
    with: {
      assignments: true,
      documents: { orderBy: documents.expiry },
      enrolmentPhotos: { orderBy: enrolmentPhotos.createdAt },
    },
    orderBy: (driver, { desc }) => [desc(driver.active), driver.fullName],
  });
  return rows.map((row) => ({
    documents: row.documents,
    enrolmentPhotos: row.enrolmentPhotos.map(({ mediaFileId }) => ({
      id: mediaFileId,
      url: toMediaUrl(mediaFileId),
    })),
    ...toDriver(
      row,
      row.assignments.map(({ vehicleId }) => ({ id: vehicleId })),
    ),
  }));
}

export async function getDriver(dependencies: Dependencies, driverId: string): Promise<AdminDriver> {
  const [driver] = await listDrivers(dependencies, driverId);
  return requireFound(driver);
}

/** Stores both identifiers in the form in which sign-in looks them up. */
function toDriverColumns(
  { config }: Dependencies,
  details: DriverDetails,
): Omit<DriverDetails, 'assignedVehicleIds'> {
  const { fullName, role, employmentStart } = details;
  const phoneNumber = parsePhoneNumber(details.phone, config.salon.country);
  if (!phoneNumber?.isValid()) throw createFieldError('phone', 'Enter a complete phone number');
  if (phoneNumber.ext) throw createFieldError('phone', 'Enter the number without an extension');
  const staffId = cleanIdentifier(details.staffId);
  if (!staffId) throw createFieldError('staffId', 'Enter the staff ID');
  return { fullName, role, employmentStart, phone: phoneNumber.formatInternational(), staffId };
}

async function assignVehicles(transaction: Queryable, driverId: string, vehicleIds: string[]): Promise<void> {
  const uniqueIds = [...new Set(vehicleIds)];
  const vehicleCount = await transaction.$count(vehicles, inArray(vehicles.id, uniqueIds));
  if (vehicleCount < uniqueIds.length)
    throw createFieldError('assignedVehicleIds', 'Choose existing vehicles');
  await transaction.delete(driverVehicles).where(eq(driverVehicles.driverId, driverId));
  if (vehicleCount > 0)
    await transaction.insert(driverVehicles).values(uniqueIds.map((vehicleId) => ({ driverId, vehicleId })));
}

export async function createDriver(
  dependencies: Dependencies,
  request: CreateDriverRequest,
): Promise<AdminDriver> {
  const values = {
    ...toDriverColumns(dependencies, request),
    passwordHash: await hashPassword(request.password),
  };
  const driverId = await runTransaction(dependencies.database, async (transaction) => {
    const { id } = getFirstRow(await transaction.insert(drivers).values(values).returning());
    await assignVehicles(transaction, id, request.assignedVehicleIds);
    return id;
  });
  return getDriver(dependencies, driverId);
}

export async function updateDriver(
  dependencies: Dependencies,
  driverId: string,
  details: DriverDetails,
): Promise<AdminDriver> {
  await runTransaction(dependencies.database, async (transaction) => {
    await lockDriver(transaction, driverId);
    await transaction
      .update(drivers)
      .set(toDriverColumns(dependencies, details))
      .where(eq(drivers.id, driverId));
    await assignVehicles(transaction, driverId, details.assignedVehicleIds);
  });
  return getDriver(dependencies, driverId);
}

/** Triggers revoke the driver's token and, for a disabled driver, end the open session. */
async function overrideDriver(
  dependencies: Dependencies,
  driverId: string,
  context: OverrideContext,
  action: OverrideAction,
  changes: Partial<DriverRow>,
): Promise<AdminDriver> {
  await runOverride(dependencies, context, async (transaction) => {
    const [driver] = await transaction
      .update(drivers)
      .set(changes)
      .where(eq(drivers.id, driverId))
      .returning();
    return { action, subjectId: driverId, summary: requireFound(driver).fullName };
  });
  return getDriver(dependencies, driverId);
}

export function disableDriver(
  dependencies: Dependencies,
  driverId: string,
  context: OverrideContext,
): Promise<AdminDriver> {
  return overrideDriver(dependencies, driverId, context, 'disable_driver', { active: false });
}

export function enableDriver(
  dependencies: Dependencies,
  driverId: string,
  context: OverrideContext,
): Promise<AdminDriver> {
  return overrideDriver(dependencies, driverId, context, 'enable_driver', { active: true });
}

export async function resetPassword(
  dependencies: Dependencies,
  driverId: string,
  request: ResetPasswordRequest & OverrideContext,
): Promise<AdminDriver> {
  const passwordHash = await hashPassword(request.password);
  return overrideDriver(dependencies, driverId, request, 'reset_password', { passwordHash });
}

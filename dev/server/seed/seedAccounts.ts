import {
  dispatchers,
  documents,
  drivers,
  driverVehicles,
  enrolmentPhotos,
  vehicles,
} from '@amberlane/backend/src/models/index';
import { hashPassword } from '@amberlane/backend/src/services/passwords';
import { addDays } from '@amberlane/contracts';
import { DISPATCHER_LOGIN, TEST_PASSWORD } from '../../common/testLogins';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { insertMediaRow } from './seedMedia';
import { STAFF, type StaffMember } from './staff';

async function insertDriver(
  { transaction, today }: SeedContext,
  member: StaffMember,
  passwordHash: string,
): Promise<void> {
  const { login, account, vehicle, employedDayCount } = member;
  const driverId = createSeedId();
  const vehicleId = createSeedId();
  const serialNumber = login.staffId.slice(-2);

  await transaction.insert(drivers).values({
    ...account,
    id: driverId,
    staffId: login.staffId,
    fullName: login.fullName,
    employmentStart: addDays(today, -employedDayCount),
    passwordHash,
  });
  await transaction
    .insert(vehicles)
    .values({ ...vehicle, id: vehicleId, qrCode: `AMB-${vehicle.plate.replace(' ', '')}` });
  await transaction.insert(driverVehicles).values({ driverId, vehicleId });
  await transaction.insert(documents).values([
    {
      driverId,
      type: 'license',
      number: `22048${serialNumber}`,
      expiry: addDays(today, 2140 - employedDayCount),
    },
    { driverId, type: 'id', number: `784-1990-00000${serialNumber}-0`, expiry: addDays(today, 405) },
    {
      driverId,
      type: 'visa',
      number: `77319${serialNumber}`,
      expiry: addDays(today, member.visaRemainingDayCount),
    },
  ]);
  const photo = await insertMediaRow(transaction, { kind: 'enrolment_photo', ownerId: driverId });
  await transaction.insert(enrolmentPhotos).values({ driverId, mediaFileId: photo.id });
}

export async function seedAccounts(context: SeedContext): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await context.transaction
    .insert(dispatchers)
    .values({ ...DISPATCHER_LOGIN, id: createSeedId(), passwordHash });
  for (const member of STAFF) await insertDriver(context, member, passwordHash);
}

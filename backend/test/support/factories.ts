import { randomBytes, randomInt } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { addDays, HOUR_MS } from '@amberlane/contracts';
import bcrypt from 'bcrypt';
import { eq, type InferInsertModel, type InferSelectModel } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { type Database, getFirstRow } from '../../src/config/database';
import * as models from '../../src/models';
import { getMediaPath, toMediaUrl } from '../../src/services/mediaStorage';
import { createJpeg, createWav } from './mediaSamples';
import { getSalonToday, TEST_SALON } from './testSalon';

const MIN_BCRYPT_COST = 4;
const DEFAULT_CLIP_DURATION_MS = 1000;
const defaultPhoto = createJpeg();

/** Any columns of `Table`, of which `Key` are required. */
export type Values<Table extends PgTable, Key extends keyof InferInsertModel<Table> = never> = Partial<
  InferInsertModel<Table>
> &
  Pick<InferInsertModel<Table>, Key>;

function createSuffix(): string {
  return randomBytes(4).toString('hex').toUpperCase();
}

async function createCredentials(password = randomBytes(9).toString('base64url')) {
  return { password, passwordHash: await bcrypt.hash(password, MIN_BCRYPT_COST) };
}

/** Plays the office by direct database writes. Each function resolves to the stored row. */
export function createFactories(database: Database, mediaDirectory: string) {
  async function insertRow<Table extends PgTable>(table: Table, values: InferInsertModel<Table>) {
    return getFirstRow(
      await database.insert<PgTable>(table).values(values).returning(),
    ) as InferSelectModel<Table>;
  }

  function createUpdater<Table extends PgTable & { id: PgColumn }>(table: Table) {
    return async (id: string, values: Values<Table>) => {
      const rows = await database.update<PgTable>(table).set(values).where(eq(table.id, id)).returning();
      return getFirstRow(rows) as InferSelectModel<Table>;
    };
  }

  async function createMedia({
    content,
    ...values
  }: Values<typeof models.mediaFiles, 'ownerId' | 'kind'> & { content?: Buffer }) {
    const isAudio = values.kind === 'voice_clip';
    const durationMs = values.durationMs ?? DEFAULT_CLIP_DURATION_MS;
    const format = isAudio ? { contentType: 'audio/wav', durationMs } : { contentType: 'image/jpeg' };
    const media = await insertRow(models.mediaFiles, { ...format, ...values });
    const path = getMediaPath(mediaDirectory, media.id);
    await writeFile(path, content ?? (isAudio ? createWav(durationMs) : await defaultPhoto));
    return { ...media, url: toMediaUrl(media.id), path };
  }

  function assignVehicle(driverId: string, vehicleId: string) {
    return insertRow(models.driverVehicles, { driverId, vehicleId });
  }

  return {
    createMedia,
    assignVehicle,

    /** The result also has the plain-text `password`. */
    async createDriver(values: Values<typeof models.drivers> & { password?: string } = {}) {
      const { password, passwordHash } = await createCredentials(values.password);
      const driver = await insertRow(models.drivers, {
        fullName: 'Imran Qureshi',
        phone: `+97155${randomInt(1_000_000, 10_000_000)}`,
        staffId: `DRV-${createSuffix()}`,
        employmentStart: '2024-03-01',
        passwordHash,
        ...values,
      });
      return { ...driver, password };
    },

    /** The result also has the plain-text `password`. */
    async createDispatcher(values: Values<typeof models.dispatchers> & { password?: string } = {}) {
      const { password, passwordHash } = await createCredentials(values.password);
      const defaults = { fullName: 'Noura Haddad', username: `office-${createSuffix()}`, passwordHash };
      return { ...(await insertRow(models.dispatchers, { ...defaults, ...values })), password };
    },

    /** With `driverId`, also assigns the vehicle to that driver. */
    async createVehicle({
      driverId,
      ...values
    }: Values<typeof models.vehicles> & { driverId?: string } = {}) {
      const vehicle = await insertRow(models.vehicles, {
        qrCode: `VEHICLE-${createSuffix()}`,
        plate: `D ${randomInt(10_000, 100_000)}`,
        make: 'Toyota',
        model: 'Hiace',
        lastOdometerKm: 1000,
        ...values,
      });
      if (driverId) await assignVehicle(driverId, vehicle.id);
      return vehicle;
    },

    createDocument(values: Values<typeof models.documents, 'driverId'>) {
      const expiry = addDays(getSalonToday(), 365);
      return insertRow(models.documents, { type: 'license', number: createSuffix(), expiry, ...values });
    },

    /** Resolves to the photo's media file. */
    async createEnrolmentPhoto({ driverId, content }: { driverId: string; content?: Buffer }) {
      const media = await createMedia({ ownerId: driverId, kind: 'enrolment_photo', content });
      await insertRow(models.enrolmentPhotos, { driverId, mediaFileId: media.id });
      return media;
    },

    createFaceCheck(values: Values<typeof models.faceChecks, 'driverId'>) {
      return insertRow(models.faceChecks, { status: 'passed', ...values });
    },

    /** By default the session is online and started an hour ago. */
    createSession(values: Values<typeof models.dutySessions, 'driverId' | 'vehicleId'>) {
      const startedAt = new Date(Date.now() - HOUR_MS);
      return insertRow(models.dutySessions, { startOdometerKm: 1005, startedAt, ...values });
    },

    createBreakPeriod(values: Values<typeof models.breakPeriods, 'sessionId'>) {
      return insertRow(models.breakPeriods, values);
    },

    createLocationPoint(values: Values<typeof models.locationPoints, 'sessionId'>) {
      const defaults = { lat: 25.2048, lon: 55.2708, accuracyM: 8, recordedAt: new Date() };
      return insertRow(models.locationPoints, { ...defaults, ...values });
    },

    /** By default the trip is assigned for now, with start code 4821 and finish code 7305. */
    createTrip(values: Values<typeof models.trips, 'driverId'>) {
      return insertRow(models.trips, {
        scheduledAt: new Date(),
        pickupAddress: 'Jumeirah 1, Beach Road 12',
        pickupLat: 25.2285,
        pickupLon: 55.2593,
        dropAddress: 'Dubai Marina, Marina Gate 2',
        dropLat: 25.0868,
        dropLon: 55.1476,
        passengerType: 'technician',
        passengerName: 'Leila Mansour',
        startCode: '4821',
        finishCode: '7305',
        ...values,
      });
    },

    async createExpense(values: Values<typeof models.expenses, 'driverId'>) {
      return insertRow(models.expenses, {
        type: 'fuel',
        amount: '120.50',
        currency: TEST_SALON.currency,
        billDate: getSalonToday(),
        ...values,
        photoUrl:
          values.photoUrl ?? (await createMedia({ ownerId: values.driverId, kind: 'expense_photo' })).url,
      });
    },

    async createVoiceClip(values: Values<typeof models.voiceClips, 'senderId'>) {
      const { senderId: ownerId, durationMs = DEFAULT_CLIP_DURATION_MS } = values;
      const audioUrl =
        values.audioUrl ?? (await createMedia({ ownerId, kind: 'voice_clip', durationMs })).url;
      return insertRow(models.voiceClips, { senderName: 'Imran Qureshi', ...values, audioUrl, durationMs });
    },

    updateDriver: createUpdater(models.drivers),
    updateDispatcher: createUpdater(models.dispatchers),
    updateVehicle: createUpdater(models.vehicles),
    updateMedia: createUpdater(models.mediaFiles),
    updateFaceCheck: createUpdater(models.faceChecks),
    updateSession: createUpdater(models.dutySessions),
    updateTrip: createUpdater(models.trips),
    updateExpense: createUpdater(models.expenses),

    /** Runs any statement and resolves to its rows, with the database's column names. */
    async runSql(text: string, values?: unknown[]) {
      return (await database.$client.query(text, values)).rows;
    },
  };
}

export type Factories = ReturnType<typeof createFactories>;

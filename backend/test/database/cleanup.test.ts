import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import type { MediaKind } from '../../src/models';
import { removeExpiredData } from '../../src/services/cleanup';
import { getUploadDirectory } from '../../src/services/mediaStorage';
import { startTestServer } from '../support/testServer';
import { getDaysAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);
const { driver, vehicle } = await server.createOffDutyDriver();
const driverId = driver.id;

function createMedia(kind: MediaKind, ageDays: number) {
  return server.createMedia({ ownerId: driverId, kind, createdAt: getDaysAgo(ageDays) });
}

function createEndedSession(ageDays: number, faceSelfieUrl?: string) {
  return server.createSession({
    driverId,
    vehicleId: vehicle.id,
    state: 'ended',
    startedAt: getDaysAgo(ageDays),
    faceSelfieUrl,
  });
}

type Media = Awaited<ReturnType<typeof createMedia>>;

/** Every kind of row that can reference a file, and whether RETENTION_DAYS applies to that file. */
const REFERENCES: {
  name: string;
  kind: MediaKind;
  expires: boolean;
  createRow(media: Media, ageDays: number): Promise<unknown>;
}[] = [
  {
    name: 'an expense',
    kind: 'expense_photo',
    expires: false,
    createRow: ({ url, createdAt }) => server.createExpense({ driverId, photoUrl: url, createdAt }),
  },
  {
    name: "a driver's portrait",
    kind: 'selfie',
    expires: false,
    createRow: ({ url }) => server.createDriver({ photoUrl: url }),
  },
  {
    name: 'an enrolment',
    kind: 'enrolment_photo',
    expires: false,
    createRow: async ({ id }) =>
      server.runSql('insert into enrolment_photos (media_file_id, driver_id) values ($1, $2)', [
        id,
        (await server.createDriver()).id,
      ]),
  },
  {
    name: 'a face check',
    kind: 'selfie',
    expires: true,
    createRow: ({ url, createdAt }) => server.createFaceCheck({ driverId, selfieUrl: url, createdAt }),
  },
  {
    name: 'a session',
    kind: 'selfie',
    expires: true,
    createRow: ({ url }, ageDays) => createEndedSession(ageDays, url),
  },
  {
    name: 'a clip',
    kind: 'voice_clip',
    expires: true,
    createRow: ({ url, createdAt }) =>
      server.createVoiceClip({ senderId: driverId, audioUrl: url, sentAt: createdAt }),
  },
];

describe('removeExpiredData', () => {
  it('removes the file and the row of an upload that nothing has referenced for a week', async () => {
    const media = await createMedia('expense_photo', 8);

    await removeExpiredData(server);

    expect(existsSync(media.path)).toBe(false);
    expect(await server.runSql('select from media_files where id = $1', [media.id])).toEqual([]);
  });

  it('keeps an unreferenced upload that is less than a week old', async () => {
    const media = await createMedia('expense_photo', 6);

    await removeExpiredData(server);

    expect(existsSync(media.path)).toBe(true);
  });

  it.each(REFERENCES)('keeps the file of $name', async ({ kind, createRow }) => {
    const media = await createMedia(kind, 400);
    await createRow(media, 400);

    await removeExpiredData(server);

    expect(existsSync(media.path)).toBe(true);
  });
});

describe('removeExpiredData with RETENTION_DAYS 3', () => {
  const dependencies = { ...server, config: { ...server.config, retentionDays: 3 } };
  const expiringReferences = REFERENCES.filter(({ expires }) => expires);

  it.each(expiringReferences)('removes the file of $name after 4 days', async ({ kind, createRow }) => {
    const media = await createMedia(kind, 4);
    await createRow(media, 4);

    await removeExpiredData(dependencies);

    expect(existsSync(media.path)).toBe(false);
  });

  it.each(expiringReferences)('keeps the file of $name after 2 days', async ({ kind, createRow }) => {
    const media = await createMedia(kind, 2);
    await createRow(media, 2);

    await removeExpiredData(dependencies);

    expect(existsSync(media.path)).toBe(true);
  });

  it.each(REFERENCES.filter(({ expires }) => !expires))(
    'never removes the file of $name',
    async ({ kind, createRow }) => {
      const media = await createMedia(kind, 400);
      await createRow(media, 400);

      await removeExpiredData(dependencies);

      expect(existsSync(media.path)).toBe(true);
    },
  );

  it('removes only the older positions', async () => {
    const { id: sessionId } = await createEndedSession(5);
    await server.createLocationPoint({ sessionId, recordedAt: getDaysAgo(4) });
    const { recordedAt } = await server.createLocationPoint({ sessionId, recordedAt: getDaysAgo(2) });

    await removeExpiredData(dependencies);

    expect(await server.runSql('select recorded_at from location_points')).toEqual([
      { recorded_at: recordedAt },
    ]);
  });
});

describe('the temporary file of an upload', () => {
  it.each([
    { outcome: 'stays', ageDays: 0, isKept: true },
    { outcome: 'is removed', ageDays: 2, isKept: false },
  ])('$outcome after $ageDays days', async ({ ageDays, isKept }) => {
    const uploadPath = path.join(getUploadDirectory(server.config.mediaDirectory), 'interrupted');
    await writeFile(uploadPath, 'partial content');
    await utimes(uploadPath, getDaysAgo(ageDays), getDaysAgo(ageDays));

    await removeExpiredData(server);

    expect(existsSync(uploadPath)).toBe(isKept);
  });
});

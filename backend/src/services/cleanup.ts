import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@amberlane/contracts';
import { and, eq, inArray, isNotNull, lt, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { type Database, runTransaction } from '../config/database';
import type { Dependencies } from '../dependencies';
import {
  drivers,
  dutySessions,
  enrolmentPhotos,
  expenses,
  faceChecks,
  locationPoints,
  mediaFiles,
  voiceClips,
} from '../models';
import { getMediaPath, getUploadDirectory, MEDIA_URL_PREFIX } from './mediaStorage';

const UNREFERENCED_MEDIA_RETENTION_DAYS = 7;
const INTERRUPTED_UPLOAD_RETENTION_DAYS = 1;

/** Every column that can hold a media URL. A file that only an unlisted column references gets removed. */
const MEDIA_URL_COLUMNS: PgColumn[] = [
  drivers.photoUrl,
  dutySessions.faceSelfieUrl,
  expenses.photoUrl,
  faceChecks.selfieUrl,
  voiceClips.audioUrl,
];

function getCutoff(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

function isUnreferenced(database: Database): SQL | undefined {
  const mediaUrl = sql`${MEDIA_URL_PREFIX} || ${mediaFiles.id}`;
  return and(
    notExists(database.select().from(enrolmentPhotos).where(eq(enrolmentPhotos.mediaFileId, mediaFiles.id))),
    ...MEDIA_URL_COLUMNS.map((column) =>
      notExists(database.select({ column }).from(column.table).where(eq(column, mediaUrl))),
    ),
  );
}

function removeUnreferencedMedia(
  { config, database }: Dependencies,
  isExpired: SQL | undefined,
): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const candidates = await transaction
      .select({ id: mediaFiles.id })
      .from(mediaFiles)
      .where(and(isExpired, isUnreferenced(database)))
      .for('update', { skipLocked: true });
    // The second check sees a reference that was committed between the first one's snapshot and its lock.
    const candidateIds = sql.param(candidates.map(({ id }) => id));
    const deletedRows = await transaction
      .delete(mediaFiles)
      .where(and(sql`${mediaFiles.id} = any(${candidateIds})`, isUnreferenced(database)))
      .returning({ id: mediaFiles.id });
    // Files go before the commit, so that the next run finishes the work after a crash.
    for (const { id } of deletedRows) await rm(getMediaPath(config.mediaDirectory, id), { force: true });
    return deletedRows.length;
  });
}

/** Deletes positions and clips, and clears the references to selfies. Sessions and face checks stay. */
async function removeRecordsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(locationPoints).where(lt(locationPoints.recordedAt, cutoff));
  await database.delete(voiceClips).where(lt(voiceClips.sentAt, cutoff));
  await database
    .update(faceChecks)
    .set({ selfieUrl: null })
    .where(and(lt(faceChecks.createdAt, cutoff), isNotNull(faceChecks.selfieUrl)));
  await database
    .update(dutySessions)
    .set({ faceSelfieUrl: null })
    .where(and(lt(dutySessions.startedAt, cutoff), isNotNull(dutySessions.faceSelfieUrl)));
}

/** A request removes its own temporary file, unless the process is killed first. */
async function removeInterruptedUploads(mediaDirectory: string): Promise<void> {
  const uploadDirectory = getUploadDirectory(mediaDirectory);
  for (const fileName of await readdir(uploadDirectory)) {
    const uploadPath = path.join(uploadDirectory, fileName);
    // A request that ends meanwhile has moved its file.
    const stats = await stat(uploadPath).catch(() => undefined);
    if (stats && stats.mtime < getCutoff(INTERRUPTED_UPLOAD_RETENTION_DAYS))
      await rm(uploadPath, { force: true });
  }
}

export async function removeExpiredData(dependencies: Dependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  const retentionCutoff = config.retentionDays ? getCutoff(config.retentionDays) : undefined;
  if (retentionCutoff) await removeRecordsBefore(database, retentionCutoff);

  const isExpired = or(
    lt(mediaFiles.createdAt, getCutoff(UNREFERENCED_MEDIA_RETENTION_DAYS)),
    retentionCutoff &&
      and(inArray(mediaFiles.kind, ['selfie', 'voice_clip']), lt(mediaFiles.createdAt, retentionCutoff)),
  );
  const removedFileCount = await removeUnreferencedMedia(dependencies, isExpired);
  await removeInterruptedUploads(config.mediaDirectory);
  logger.info({ removedFileCount, retentionCutoff }, 'Removed expired data');
}

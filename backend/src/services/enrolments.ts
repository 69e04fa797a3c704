import path from 'node:path';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../config/database';
import type { Dependencies } from '../dependencies';
import { drivers, enrolmentFeatures, enrolmentPhotos } from '../models';
import type { Enrolment, FeatureStore } from '../workers/face/faceVerifier';
import { getMediaPath } from './mediaStorage';

/** The name of a photo's file is its media id. */
export function createFeatureStore(database: Database): FeatureStore {
  return {
    async findFeatures(photoPath) {
      const [row] = await database
        .select()
        .from(enrolmentFeatures)
        .where(eq(enrolmentFeatures.mediaFileId, path.basename(photoPath)));
      return row && Float32Array.from(row.features);
    },

    async saveFeatures(photoPath, features) {
      await database
        .insert(enrolmentFeatures)
        .values({ mediaFileId: path.basename(photoPath), features: [...features] })
        .onConflictDoNothing();
    },
  };
}

/** Lists the active drivers who have at least one enrolment photo. */
export async function listEnrolments({ config, database }: Dependencies): Promise<Enrolment[]> {
  const { mediaFileId } = enrolmentPhotos;
  const rows = await database
    .select({
      driverId: drivers.id,
      mediaIds: sql<string[]>`array_agg(${mediaFileId} order by ${mediaFileId})`,
    })
    .from(enrolmentPhotos)
    .innerJoin(drivers, eq(drivers.id, enrolmentPhotos.driverId))
    .where(eq(drivers.active, true))
    .groupBy(drivers.id);
  return rows.map(({ driverId, mediaIds }) => ({
    driverId,
    photoPaths: mediaIds.map((mediaId) => getMediaPath(config.mediaDirectory, mediaId)),
  }));
}

/** Speeds up the next check. Call it without awaiting, at start and after an enrolment change. */
export async function prepareEnrolments(dependencies: Dependencies): Promise<void> {
  try {
    await dependencies.faceVerifier.prepareEnrolments(await listEnrolments(dependencies));
  } catch (error) {
    dependencies.logger.warn({ error }, 'Some enrolment photos were not prepared');
  }
}

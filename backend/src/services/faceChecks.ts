import { setTimeout as delay } from 'node:timers/promises';
import {
  FACE_CHECK_TIMEOUT_MS,
  FACE_CHECK_VALIDITY_MS,
  FACE_LOCK_DURATION_MS,
  type FaceCheck,
  MAX_FACE_ATTEMPT_COUNT,
} from '@amberlane/contracts';
import { and, desc, eq, lt } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type FaceCheckRow, faceChecks } from '../models';
import { runDriverTransaction } from './dutySessions';
import { listEnrolments } from './enrolments';
import { storeMedia } from './media';
import { getMediaPath, toMediaUrl } from './mediaStorage';
import { requireFound, ServiceError } from './serviceError';

/** Most results arrive within this time, and returning one with the upload saves the phone a poll. */
const INLINE_RESULT_TIMEOUT_MS = 1000;

type FaceCheckResult = Pick<typeof faceChecks.$inferInsert, 'status' | 'failureReason' | 'distance'>;

function getAgeMs(check: FaceCheckRow): number {
  return Date.now() - (check.resolvedAt ?? check.createdAt).getTime();
}

function isUsable(check: FaceCheckRow): boolean {
  return check.status === 'passed' && check.usedAt === null && getAgeMs(check) < FACE_CHECK_VALIDITY_MS;
}

/** A pass resets the count, and so does FACE_LOCK_DURATION_MS without an attempt. */
function countUsedAttempts(check: FaceCheckRow | undefined): number {
  return check && check.status !== 'passed' && getAgeMs(check) < FACE_LOCK_DURATION_MS
    ? check.attemptNumber
    : 0;
}

function toFaceCheck(check: FaceCheckRow): FaceCheck {
  return {
    id: check.id,
    status: check.status,
    failureReason: check.status === 'failed' ? check.failureReason : null,
    remainingAttemptCount: MAX_FACE_ATTEMPT_COUNT - countUsedAttempts(check),
  };
}

/** Finds one of the driver's checks: `checkId`, or else the newest. */
async function findCheck(
  queryable: Queryable,
  driverId: string,
  checkId?: string,
): Promise<FaceCheckRow | undefined> {
  return queryable.query.faceChecks.findFirst({
    where: and(eq(faceChecks.driverId, driverId), checkId ? eq(faceChecks.id, checkId) : undefined),
    orderBy: [desc(faceChecks.createdAt), desc(faceChecks.attemptNumber)],
  });
}

/** Fails every check that is pending after FACE_CHECK_TIMEOUT_MS, such as one that a restart interrupted. */
export async function expireFaceChecks({ database }: Dependencies): Promise<void> {
  const cutoff = new Date(Date.now() - FACE_CHECK_TIMEOUT_MS);
  await database
    .update(faceChecks)
    .set({ status: 'failed', failureReason: 'timeout' })
    .where(and(eq(faceChecks.status, 'pending'), lt(faceChecks.createdAt, cutoff)));
}

export async function getFaceCheck(
  dependencies: Dependencies,
  driverId: string,
  checkId: string,
): Promise<FaceCheck> {
  await expireFaceChecks(dependencies);
  return toFaceCheck(requireFound(await findCheck(dependencies.database, driverId, checkId)));
}

export async function findLatestFaceCheck(
  dependencies: Dependencies,
  driverId: string,
): Promise<FaceCheck | null> {
  await expireFaceChecks(dependencies);
  const check = await findCheck(dependencies.database, driverId);
  return check && (isUsable(check) || countUsedAttempts(check) > 0) ? toFaceCheck(check) : null;
}

async function verifySelfie(
  dependencies: Dependencies,
  claimedDriverId: string,
  selfiePath: string,
): Promise<FaceCheckResult> {
  const enrolments = await listEnrolments(dependencies);
  if (!enrolments.some(({ driverId }) => driverId === claimedDriverId)) {
    return { status: 'failed', failureReason: 'not_enrolled' };
  }
  try {
    const result = await dependencies.faceVerifier.verifySelfie({ selfiePath, claimedDriverId, enrolments });
    const failureReason = result.status === 'failed' ? result.reason : null;
    return { status: result.status, failureReason, distance: result.distance };
  } catch (error) {
    dependencies.logger.error({ error, accountId: claimedDriverId }, 'Face verifier failed');
    return { status: 'failed', failureReason: 'verifier_error' };
  }
}

/** Never rejects, because it may outlive the request. A check that it cannot resolve times out. */
async function resolveCheck(
  dependencies: Dependencies,
  check: FaceCheckRow,
  selfiePath: string,
): Promise<void> {
  try {
    const result = await verifySelfie(dependencies, check.driverId, selfiePath);
    await expireFaceChecks(dependencies);
    await dependencies.database
      .update(faceChecks)
      .set(result)
      .where(and(eq(faceChecks.id, check.id), eq(faceChecks.status, 'pending')));
  } catch (error) {
    dependencies.logger.error({ error, faceCheckId: check.id }, 'Face check result was not stored');
  }
}

export async function startFaceCheck(
  dependencies: Dependencies,
  driverId: string,
  uploadPath: string,
): Promise<FaceCheck> {
  const { config, database } = dependencies;
  const selfie = await storeMedia(dependencies, driverId, 'selfie', uploadPath);
  const check = await runDriverTransaction(database, driverId, async (transaction) => {
    const attemptNumber = countUsedAttempts(await findCheck(transaction, driverId)) + 1;
    if (attemptNumber > MAX_FACE_ATTEMPT_COUNT) throw new ServiceError('face_check_locked');
    const values = { driverId, selfieUrl: toMediaUrl(selfie.id), attemptNumber, createdAt: new Date() };
    return getFirstRow(await transaction.insert(faceChecks).values(values).returning());
  });

  await Promise.race([
    resolveCheck(dependencies, check, getMediaPath(config.mediaDirectory, selfie.id)),
    delay(INLINE_RESULT_TIMEOUT_MS, undefined, { ref: false }),
  ]);
  return getFaceCheck(dependencies, driverId, check.id);
}

/** Marks a passed check as used. The caller holds the driver's row lock. */
export async function consumeFaceCheck(
  transaction: Queryable,
  driverId: string,
  checkId: string,
): Promise<FaceCheckRow> {
  const check = await findCheck(transaction, driverId, checkId);
  if (!check || !isUsable(check)) throw new ServiceError('face_check_required', { field: 'faceCheckId' });
  await transaction.update(faceChecks).set({ usedAt: new Date() }).where(eq(faceChecks.id, checkId));
  return check;
}

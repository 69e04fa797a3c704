import { formatDateTime } from '@amberlane/contracts';
import { and, eq, gt } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { faceChecks } from '../../models';
import { lockDriver } from '../dutySessions';
import { createConflictError, requireFound } from '../serviceError';
import { type OverrideContext, runOverride } from './overrides';

export function approveFaceCheck(
  dependencies: Dependencies,
  checkId: string,
  context: OverrideContext,
): Promise<void> {
  return runOverride(dependencies, context, async (transaction) => {
    const check = requireFound(
      await transaction.query.faceChecks.findFirst({ where: eq(faceChecks.id, checkId) }),
    );
    const driver = await lockDriver(transaction, check.driverId);
    // The phone follows only the driver's latest check.
    const newerCheckCount = await transaction.$count(
      faceChecks,
      and(eq(faceChecks.driverId, driver.id), gt(faceChecks.createdAt, check.createdAt)),
    );
    if (newerCheckCount > 0) throw createConflictError(`${driver.fullName} has sent a newer selfie.`);

    const { rowCount } = await transaction
      .update(faceChecks)
      .set({ status: 'passed' })
      .where(and(eq(faceChecks.id, checkId), eq(faceChecks.status, 'failed')));
    if (!rowCount) throw createConflictError('This selfie no longer needs approval.');
    const summary = `${driver.fullName}, ${formatDateTime(check.createdAt, dependencies.config.salon.timeZone)}`;
    return { action: 'approve_face_check', subjectId: driver.id, summary };
  });
}

import type { DriverDocument } from '@amberlane/contracts';
import type { DocumentDetails } from '@amberlane/contracts/admin';
import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { documents } from '../../models';
import { requireFound } from '../serviceError';
import { getDriver } from './drivers';

export async function createDocument(
  dependencies: Dependencies,
  driverId: string,
  details: DocumentDetails,
): Promise<DriverDocument> {
  const driver = await getDriver(dependencies, driverId);
  return getFirstRow(
    await dependencies.database
      .insert(documents)
      .values({ ...details, driverId: driver.id })
      .returning(),
  );
}

export async function updateDocument(
  { database }: Dependencies,
  documentId: string,
  details: DocumentDetails,
): Promise<DriverDocument> {
  const [document] = await database
    .update(documents)
    .set(details)
    .where(eq(documents.id, documentId))
    .returning();
  return requireFound(document);
}

export async function deleteDocument({ database }: Dependencies, documentId: string): Promise<void> {
  await database.delete(documents).where(eq(documents.id, documentId));
}

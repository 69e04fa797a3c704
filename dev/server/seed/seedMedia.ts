import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import type { Queryable } from '@amberlane/backend/src/config/database';
import {
  type ExpenseRow,
  expenses,
  type MediaFileRow,
  mediaFiles,
  type MediaKind,
} from '@amberlane/backend/src/models/index';
import { getMediaPath, MEDIA_URL_PREFIX, toMediaUrl } from '@amberlane/backend/src/services/mediaStorage';
import { encodeWav } from '@amberlane/contracts';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { drawPortrait } from '../../common/drawPortrait';
import { drawReceipt } from '../../common/drawReceipt';
import { synthesizeChime } from '../../common/synthesizeChime';
import { createSeedId, isSeedId } from './seedIds';

const SAMPLE_RATE_HZ = 16_000;

/** writeMissingMedia creates the row's file later. */
export async function insertMediaRow(
  transaction: Queryable,
  media: { kind: MediaKind; ownerId: string; durationMs?: number },
): Promise<{ id: string; url: string }> {
  const id = createSeedId();
  const contentType = media.kind === 'voice_clip' ? 'audio/wav' : 'image/jpeg';
  await transaction.insert(mediaFiles).values({ ...media, id, contentType });
  return { id, url: toMediaUrl(id) };
}

async function renderMedia({ durationMs }: MediaFileRow, expense: ExpenseRow | null): Promise<Uint8Array> {
  if (durationMs !== null) return encodeWav(synthesizeChime(durationMs, SAMPLE_RATE_HZ), SAMPLE_RATE_HZ);
  const svg = expense ? drawReceipt(expense) : drawPortrait();
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Files are derived from their rows, so a second checkout that uses the same database gets them too. */
export async function writeMissingMedia(database: Queryable, mediaDirectory: string): Promise<void> {
  const rows = await database
    .select({ media: mediaFiles, expense: expenses })
    .from(mediaFiles)
    .leftJoin(expenses, eq(expenses.photoUrl, sql`${MEDIA_URL_PREFIX}::text || ${mediaFiles.id}`))
    .where(isSeedId(mediaFiles.id));

  await mkdir(mediaDirectory, { recursive: true });
  await Promise.all(
    rows.map(async ({ media, expense }) => {
      const filePath = getMediaPath(mediaDirectory, media.id);
      if (!existsSync(filePath)) await writeFile(filePath, await renderMedia(media, expense));
    }),
  );
}

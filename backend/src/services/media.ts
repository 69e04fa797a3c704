import type { UploadKind, UploadResponse } from '@amberlane/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { type Database, getFirstRow, memoize, type Queryable } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type MediaFileRow, mediaFiles, type MediaKind, voiceClips } from '../models';
import { requireChannelAccess } from './channel';
import { convertPhoto, inspectAudio } from './mediaFormats';
import { moveUploadToMedia, toMediaId, toMediaUrl } from './mediaStorage';
import { requireFound, ServiceError } from './serviceError';
import type { Account } from './tokens';

export async function storeMedia(
  dependencies: Dependencies,
  ownerId: string,
  kind: MediaKind,
  uploadPath: string,
): Promise<MediaFileRow> {
  const { config, database } = dependencies;
  const format = await (kind === 'voice_clip'
    ? inspectAudio(uploadPath)
    : convertPhoto(dependencies, uploadPath));
  // The row comes first, so that a crash leaves no file that the cleanup job cannot find.
  const media = getFirstRow(
    await database
      .insert(mediaFiles)
      .values({ kind, ownerId, ...format })
      .returning(),
  );
  await moveUploadToMedia(uploadPath, config.mediaDirectory, media.id);
  return media;
}

export async function uploadMedia(
  dependencies: Dependencies,
  account: Account,
  kind: UploadKind,
  uploadPath: string,
): Promise<UploadResponse> {
  if (kind === 'voice_clip') await requireChannelAccess(dependencies, account);
  const media = await storeMedia(dependencies, account.id, kind, uploadPath);
  return { url: toMediaUrl(media.id) };
}

interface MediaReference {
  url: string;
  ownerId: string;
  kind: MediaKind;
  /** The request field that holds `url`. */
  field: string;
}

/** In a transaction, this also keeps the cleanup job from removing the file before the commit. */
export async function getOwnMedia(
  queryable: Queryable,
  { url, ownerId, kind, field }: MediaReference,
): Promise<MediaFileRow> {
  const [media] = await queryable
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.id, toMediaId(url)), eq(mediaFiles.ownerId, ownerId), eq(mediaFiles.kind, kind)))
    .for('key share');
  if (!media) throw new ServiceError('media_not_found', { field });
  return media;
}

const getDownloadStatement = memoize((database: Database) =>
  database
    .select({
      media: mediaFiles,
      clipCount: database.$count(voiceClips, eq(voiceClips.audioUrl, sql.placeholder('url'))),
    })
    .from(mediaFiles)
    .where(eq(mediaFiles.id, sql.placeholder('mediaId')))
    .prepare('find_media_download'),
);

/** A dispatcher may download any file. A driver may download their own and, while on duty, any sent clip. */
export async function authorizeDownload(
  dependencies: Dependencies,
  account: Account,
  mediaId: string,
): Promise<MediaFileRow> {
  const [row] = await getDownloadStatement(dependencies.database).execute({
    mediaId,
    url: toMediaUrl(mediaId),
  });
  const { media, clipCount } = requireFound(row);
  const isVisible = account.role === 'dispatcher' || media.ownerId === account.id || clipCount > 0;
  if (!isVisible) throw new ServiceError('not_found');
  if (media.kind === 'voice_clip') await requireChannelAccess(dependencies, account);
  return media;
}

import { chmod, open, rename } from 'node:fs/promises';
import path from 'node:path';

export const MEDIA_URL_PREFIX = '/media/';

export function toMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function toMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

export function getMediaPath(mediaDirectory: string, mediaId: string): string {
  return path.join(mediaDirectory, mediaId);
}

/** Holds each upload until it is validated. It is inside `mediaDirectory`, so that a move is a rename. */
export function getUploadDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'incoming');
}

async function flushToDisk(entryPath: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(entryPath, flags);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the content and its directory entry would survive a power failure. */
export async function moveUploadToMedia(
  uploadPath: string,
  mediaDirectory: string,
  mediaId: string,
): Promise<void> {
  await chmod(uploadPath, 0o640);
  await flushToDisk(uploadPath, 'r+');
  await rename(uploadPath, getMediaPath(mediaDirectory, mediaId));
  // Windows cannot fsync a directory; NTFS journals the entry instead.
  if (process.platform !== 'win32') await flushToDisk(mediaDirectory, 'r');
}

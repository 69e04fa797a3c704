import { open, writeFile } from 'node:fs/promises';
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

/** Resolves once the content and its directory entry would survive a power failure. */
export async function writeMediaFile(
  mediaDirectory: string,
  mediaId: string,
  content: Buffer,
): Promise<void> {
  await writeFile(getMediaPath(mediaDirectory, mediaId), content, { mode: 0o640, flush: true });
  // Windows cannot fsync a directory; NTFS journals the entry instead.
  if (process.platform === 'win32') return;
  const directory = await open(mediaDirectory);
  await directory.sync().finally(() => directory.close());
}

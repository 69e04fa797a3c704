import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from '../types';

export const SELFIE_LONG_SIDE_PX = 960;
export const EXPENSE_PHOTO_LONG_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Always re-encodes as an upright JPEG, because a photo may be HEIC whatever its extension. Never enlarges. */
export async function resizePhoto(uri: string, longSidePx: number): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has its EXIF rotation applied, so its dimensions identify the long side.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > longSidePx) {
    context.resize(original.width > original.height ? { width: longSidePx } : { height: longSidePx });
  }
  const resized = await context.renderAsync();
  try {
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, mimeType: 'image/jpeg' };
  } finally {
    // A 12-megapixel bitmap would hold 48 MB of native memory until garbage collection.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
  }
}

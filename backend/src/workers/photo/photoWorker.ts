import { writeFile } from 'node:fs/promises';
import { type ErrorCode, MAX_IMAGE_PIXEL_COUNT } from '@amberlane/contracts';
import sharp, { type Sharp } from 'sharp';

export type PhotoErrorCode = Extract<ErrorCode, 'invalid_image' | 'image_too_large'>;

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const MAX_PHOTO_SIDE_PX = 2400;
const JPEG_QUALITY = 85;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

function encodeJpeg(image: Sharp): Promise<Buffer> {
  return (
    image
      .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimized Huffman tables need the whole image in memory, and save only a few percent.
      .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
      .toBuffer()
  );
}

/**
 * Replaces the file's content with an upright JPEG, which drops its metadata, including any GPS position.
 * Resolves to null on success.
 */
export async function normalizePhoto(photoPath: string): Promise<PhotoErrorCode | null> {
  // metadata() reads only the header. sharp's own limit would report a large image as an invalid one.
  const image = sharp(photoPath, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const metadata = await image.metadata().catch(() => null);
  if (!metadata || !PHOTO_FORMATS.has(metadata.format)) return 'invalid_image';
  if (metadata.width * metadata.height > MAX_IMAGE_PIXEL_COUNT) return 'image_too_large';

  const jpeg = await encodeJpeg(image).catch(() => null);
  if (!jpeg) return 'invalid_image';
  await writeFile(photoPath, jpeg);
  return null;
}

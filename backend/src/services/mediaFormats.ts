import { MAX_CLIP_DURATION_MS, MAX_IMAGE_PIXEL_COUNT, validateClipDuration } from '@amberlane/contracts';
import { type IFormat, parseBuffer } from 'music-metadata';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ServiceError } from './serviceError';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const MAX_PHOTO_SIDE_PX = 2400;
const JPEG_QUALITY = 85;
/** A recorder that stops at the limit still appends encoder padding and the rest of its buffer. */
const MAX_ENCODER_PADDING_MS = 1000;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);
// Bounds the memory of a burst of photos, and leaves libuv threads free for the file I/O of voice clips.
const limitConcurrency = pLimit(2);

export interface MediaContent {
  content: Buffer;
  contentType: string;
  durationMs?: number;
}

function rejectImage(): never {
  throw new ServiceError('invalid_image', { field: 'file' });
}

function rejectAudio(): never {
  throw new ServiceError('invalid_audio', { field: 'file' });
}

/** Re-encodes `upload` as an upright JPEG, which drops its metadata, including any GPS position. */
export async function normalizePhoto(upload: Buffer): Promise<MediaContent> {
  if (upload.length === 0) rejectImage();
  // metadata() reads only the header. sharp's own limit would report a large image as an invalid one.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(rejectImage);
  if (!PHOTO_FORMATS.has(format)) rejectImage();
  if (width * height > MAX_IMAGE_PIXEL_COUNT) throw new ServiceError('image_too_large', { field: 'file' });

  image
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimized Huffman tables need the whole image in memory, and save only a few percent.
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false });
  const content = await limitConcurrency(() => image.toBuffer()).catch(rejectImage);
  return { content, contentType: 'image/jpeg' };
}

/** Accepts only the formats that iOS, Android and browsers all play. */
function getAudioContentType({ container, codec, hasVideo }: IFormat): string {
  if (container === 'WAVE' && codec === 'PCM') return 'audio/wav';
  if (codec === 'MPEG-4/AAC' && !hasVideo) return 'audio/mp4';
  return rejectAudio();
}

/** Reads the format and duration from the bytes, ignoring the client's file name and Content-Type. */
export async function inspectAudio(content: Buffer): Promise<MediaContent> {
  const { format } = await parseBuffer(content, undefined, { skipCovers: true }).catch(rejectAudio);
  const contentType = getAudioContentType(format);
  const measuredMs = Math.round((format.duration || 0) * 1000);
  const isWithinPadding = measuredMs < MAX_CLIP_DURATION_MS + MAX_ENCODER_PADDING_MS;
  const durationMs = isWithinPadding ? Math.min(measuredMs, MAX_CLIP_DURATION_MS) : measuredMs;

  const errorCode = validateClipDuration(durationMs);
  if (errorCode) throw new ServiceError(errorCode, { field: 'file' });
  return { content, contentType, durationMs };
}

import { MAX_CLIP_DURATION_MS, validateClipDuration } from '@amberlane/contracts';
import { type IFormat, parseFile } from 'music-metadata';
import type { Dependencies } from '../dependencies';
import { ServiceError } from './serviceError';

/** A recorder that stops at the limit still appends encoder padding and the rest of its buffer. */
const MAX_ENCODER_PADDING_MS = 1000;

export interface MediaFormat {
  contentType: string;
  durationMs?: number;
}

/** Re-encodes the file at `uploadPath` in place. */
export async function convertPhoto(
  { logger, photoNormalizer }: Dependencies,
  uploadPath: string,
): Promise<MediaFormat> {
  const errorCode = await photoNormalizer.normalizePhoto(uploadPath).catch((error: unknown) => {
    logger.error({ error }, 'Photo worker failed');
    throw new ServiceError('service_unavailable');
  });
  if (errorCode) throw new ServiceError(errorCode, { field: 'file' });
  return { contentType: 'image/jpeg' };
}

function rejectAudio(): never {
  throw new ServiceError('invalid_audio', { field: 'file' });
}

/** Accepts only the formats that iOS, Android and browsers all play. */
function getAudioContentType({ container, codec, hasVideo }: IFormat): string {
  if (container === 'WAVE' && codec === 'PCM') return 'audio/wav';
  if (codec === 'MPEG-4/AAC' && !hasVideo) return 'audio/mp4';
  return rejectAudio();
}

/** Reads the format and duration from the bytes, ignoring the client's file name and Content-Type. */
export async function inspectAudio(uploadPath: string): Promise<MediaFormat> {
  const { format } = await parseFile(uploadPath, { skipCovers: true }).catch(rejectAudio);
  const contentType = getAudioContentType(format);
  const measuredMs = Math.round((format.duration || 0) * 1000);
  const isWithinPadding = measuredMs < MAX_CLIP_DURATION_MS + MAX_ENCODER_PADDING_MS;
  const durationMs = isWithinPadding ? Math.min(measuredMs, MAX_CLIP_DURATION_MS) : measuredMs;

  const errorCode = validateClipDuration(durationMs);
  if (errorCode) throw new ServiceError(errorCode, { field: 'file' });
  return { contentType, durationMs };
}

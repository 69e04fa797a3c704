import { z } from 'zod';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;

export const UPLOAD_KINDS = ['expense_photo', 'selfie', 'voice_clip'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const mediaUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Must be a URL that POST /media returned');

export const uploadRequestSchema = z.object({ kind: z.enum(UPLOAD_KINDS) });
export const uploadResponseSchema = z.object({ url: mediaUrlSchema });
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** A file on the API server, with the headers that authorize its download. */
export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

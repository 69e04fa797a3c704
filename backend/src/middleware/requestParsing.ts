import { promisify } from 'node:util';
import { idSchema, MAX_UPLOAD_BYTES } from '@amberlane/contracts';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { createFieldError, parseInput, ServiceError } from '../services/serviceError';

/** A full location batch, the largest JSON request, is about 60 kB. */
export const parseJsonBody = express.json({ limit: '256kb' });

const idParametersSchema = z.object({ id: idSchema });

export function parseIdParameter(request: Request): string {
  return parseInput(idParametersSchema, request.params).id;
}

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).single('file'),
);

/** Returns the content of the multipart part `file`, and puts the other parts in `request.body`. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      const errorCode = request.body?.kind === 'voice_clip' ? 'payload_too_large' : 'image_too_large';
      throw new ServiceError(errorCode, { field: 'file' });
    }
    throw createFieldError('file', 'Must be the only file in a well-formed multipart/form-data body');
  }
  if (!request.file) throw createFieldError('file', 'Required');
  return request.file.buffer;
}

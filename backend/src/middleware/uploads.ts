import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { MAX_UPLOAD_BYTES } from '@amberlane/contracts';
import type { Request, RequestHandler } from 'express';
import multer from 'multer';
import type { Config } from '../config/environment';
import { getUploadDirectory } from '../services/mediaStorage';
import { createFieldError, ServiceError } from '../services/serviceError';
import type { Account } from '../services/tokens';

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 };

interface Upload {
  /** The temporary file with the content of the multipart part `file`. */
  uploadPath: string;
  account: Account;
  /** Its `body` has the other parts. */
  request: Request;
}

function convertMultipartError(error: NodeJS.ErrnoException, request: Request): Error {
  // A failed write, such as on a full disk, is the server's fault.
  if (error.syscall) return error;
  if (error.code === 'LIMIT_FILE_SIZE') {
    const errorCode = request.body?.kind === 'voice_clip' ? 'payload_too_large' : 'image_too_large';
    return new ServiceError(errorCode, { field: 'file' });
  }
  return createFieldError('file', 'Must be the only file in a well-formed multipart/form-data body');
}

/** Streams the upload to disk, so that its size costs no memory, and responds 201 with `storeUpload`'s result. */
export function createUploadHandler(
  { mediaDirectory }: Config,
  storeUpload: (upload: Upload) => Promise<object>,
): RequestHandler {
  const storage = multer.diskStorage({
    destination: (_request, _file, callback) => callback(null, getUploadDirectory(mediaDirectory)),
  });
  const parseMultipartBody = promisify(multer({ storage, limits: MULTIPART_LIMITS }).single('file'));

  return async (request, response) => {
    await parseMultipartBody(request, response).catch((error: NodeJS.ErrnoException) => {
      throw convertMultipartError(error, request);
    });
    if (!request.file) throw createFieldError('file', 'Required');
    const uploadPath = request.file.path;
    try {
      response.status(201).json(await storeUpload({ uploadPath, account: response.locals.account, request }));
    } finally {
      await rm(uploadPath, { force: true });
    }
  };
}

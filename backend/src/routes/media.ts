import { uploadRequestSchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { limitRequestsPerMinute } from '../middleware/rateLimits';
import { parseIdParameter, readUploadedFile } from '../middleware/requestParsing';
import { authorizeDownload, uploadMedia } from '../services/media';
import { parseInput } from '../services/serviceError';

export const MAX_UPLOADS_PER_MINUTE = 120;

export function createMediaRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', limitRequestsPerMinute(MAX_UPLOADS_PER_MINUTE), async (request, response) => {
    const content = await readUploadedFile(request, response);
    const { kind } = parseInput(uploadRequestSchema, request.body);
    response.status(201).json(await uploadMedia(dependencies, response.locals.account, kind, content));
  });

  router.get('/:id', async (request, response) => {
    const media = await authorizeDownload(dependencies, response.locals.account, parseIdParameter(request));
    response.vary('Authorization').sendFile(media.id, {
      root: dependencies.config.mediaDirectory,
      headers: { 'Content-Type': media.contentType, 'Cache-Control': 'private, max-age=86400, immutable' },
    });
  });

  return router;
}

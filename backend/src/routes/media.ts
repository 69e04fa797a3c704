import { uploadRequestSchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { limitRequestsPerMinute } from '../middleware/rateLimits';
import { parseIdParameter } from '../middleware/requestParsing';
import { createUploadHandler } from '../middleware/uploads';
import { authorizeDownload, uploadMedia } from '../services/media';
import { parseInput } from '../services/serviceError';

export const MAX_UPLOADS_PER_MINUTE = 120;

export function createMediaRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post(
    '/',
    limitRequestsPerMinute(MAX_UPLOADS_PER_MINUTE),
    createUploadHandler(dependencies.config, ({ uploadPath, account, request }) => {
      const { kind } = parseInput(uploadRequestSchema, request.body);
      return uploadMedia(dependencies, account, kind, uploadPath);
    }),
  );

  router.get('/:id', async (request, response) => {
    const media = await authorizeDownload(dependencies, response.locals.account, parseIdParameter(request));
    response.vary('Authorization').sendFile(media.id, {
      root: dependencies.config.mediaDirectory,
      headers: { 'Content-Type': media.contentType, 'Cache-Control': 'private, max-age=86400, immutable' },
    });
  });

  return router;
}

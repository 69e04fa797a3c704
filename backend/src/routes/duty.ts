import { breakRequestSchema, endDutyRequestSchema, startDutyRequestSchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { limitRequestsPerMinute } from '../middleware/rateLimits';
import { parseIdParameter } from '../middleware/requestParsing';
import { createUploadHandler } from '../middleware/uploads';
import { applyBreakAction, endDuty, startDuty } from '../services/duty';
import { getCurrentDuty } from '../services/dutySessions';
import { findLatestFaceCheck, getFaceCheck, startFaceCheck } from '../services/faceChecks';
import { parseInput } from '../services/serviceError';

const MAX_SELFIES_PER_MINUTE = 20;

export function createDutyRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/current', async (_request, response) => {
    response.json(await getCurrentDuty(dependencies, response.locals.account.id));
  });

  router.post('/start', async (request, response) => {
    const body = parseInput(startDutyRequestSchema, request.body);
    response.status(201).json(await startDuty(dependencies, response.locals.account.id, body));
  });

  router.post('/break', async (request, response) => {
    const body = parseInput(breakRequestSchema, request.body);
    response.json(await applyBreakAction(dependencies, response.locals.account.id, body));
  });

  router.post('/end', async (request, response) => {
    const body = parseInput(endDutyRequestSchema, request.body);
    response.json(await endDuty(dependencies, response.locals.account.id, body));
  });

  router.post(
    '/face',
    limitRequestsPerMinute(MAX_SELFIES_PER_MINUTE),
    createUploadHandler(dependencies.config, ({ uploadPath, account }) =>
      startFaceCheck(dependencies, account.id, uploadPath),
    ),
  );

  router.get('/face/latest', async (_request, response) => {
    response.json({ faceCheck: await findLatestFaceCheck(dependencies, response.locals.account.id) });
  });

  router.get('/face/:id', async (request, response) => {
    response.json(await getFaceCheck(dependencies, response.locals.account.id, parseIdParameter(request)));
  });

  return router;
}

import {
  endSessionRequestSchema,
  overrideRequestSchema,
  sessionOdometerRequestSchema,
} from '@amberlane/contracts/admin';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { parseIdParameter } from '../../middleware/requestParsing';
import { approveFaceCheck } from '../../services/admin/faceApprovals';
import { correctSessionOdometer, endSession } from '../../services/admin/sessions';
import { getTodayOverview } from '../../services/admin/today';
import { getTrack } from '../../services/admin/tracks';
import { toSinglePage } from '../../services/pagination';
import { createLargeReadHandler, createOverrideHandler } from './handlers';

export function createTodayRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get(
    '/today',
    createLargeReadHandler(() => getTodayOverview(dependencies)),
  );

  router.get(
    '/sessions/:id/track',
    createLargeReadHandler(async (request) =>
      toSinglePage(await getTrack(dependencies, parseIdParameter(request))),
    ),
  );

  router.post('/sessions/:id/end', createOverrideHandler(dependencies, endSessionRequestSchema, endSession));
  router.post(
    '/sessions/:id/odometer',
    createOverrideHandler(dependencies, sessionOdometerRequestSchema, correctSessionOdometer),
  );
  router.post(
    '/face-checks/:id/approve',
    createOverrideHandler(dependencies, overrideRequestSchema, approveFaceCheck),
  );
  return router;
}

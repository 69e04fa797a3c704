import { loginRequestSchema } from '@amberlane/contracts';
import { type DispatcherAccount, overrideQuerySchema } from '@amberlane/contracts/admin';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireAccount } from '../../middleware/authentication';
import { rejectUnknownRoute } from '../../middleware/errors';
import { limitFailedLogins } from '../../middleware/rateLimits';
import { parseJsonBody } from '../../middleware/requestParsing';
import { signInDispatcher } from '../../services/admin/dispatchers';
import { listOverrides } from '../../services/admin/overrides';
import { parseInput } from '../../services/serviceError';
import { revokeTokens } from '../../services/tokens';
import { createDriverRouter } from './drivers';
import { createExpenseReviewRouter } from './expenses';
import { createReportRouter } from './reports';
import { createTodayRouter } from './today';
import { createAdminTripRouter } from './trips';
import { createAdminVehicleRouter } from './vehicles';

export function createAdminRouter(dependencies: Dependencies): Router {
  const router = Router();
  const { config } = dependencies;

  router.post('/auth/login', parseJsonBody, ...limitFailedLogins(config), async (request, response) => {
    response.json(await signInDispatcher(dependencies, parseInput(loginRequestSchema, request.body)));
  });

  router.use(requireAccount(dependencies, 'dispatcher'), parseJsonBody);

  router.post('/auth/logout', async (_request, response) => {
    await revokeTokens(dependencies, response.locals.account);
    response.status(204).end();
  });

  router.get('/account', (_request, response) => {
    const { id, fullName } = response.locals.account;
    response.json({
      dispatcher: { id, fullName },
      salon: config.salon,
      mapTiles: config.mapTiles,
    } satisfies DispatcherAccount);
  });

  router.get('/overrides', async (request, response) => {
    response.json(await listOverrides(dependencies, parseInput(overrideQuerySchema, request.query)));
  });

  router.use(createTodayRouter(dependencies), createDriverRouter(dependencies));
  router.use('/trips', createAdminTripRouter(dependencies));
  router.use('/vehicles', createAdminVehicleRouter(dependencies));
  router.use('/expenses', createExpenseReviewRouter(dependencies));
  router.use('/reports', createReportRouter(dependencies));
  return router.use(rejectUnknownRoute);
}

import { loginRequestSchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireAccount } from '../middleware/authentication';
import { limitFailedLogins } from '../middleware/rateLimits';
import { parseJsonBody } from '../middleware/requestParsing';
import { signInDriver, signOutDriver } from '../services/auth';
import { parseInput } from '../services/serviceError';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post(
    '/login',
    parseJsonBody,
    ...limitFailedLogins(dependencies.config),
    async (request, response) => {
      response.json(await signInDriver(dependencies, parseInput(loginRequestSchema, request.body)));
    },
  );

  router.post('/logout', requireAccount(dependencies, 'driver'), async (_request, response) => {
    await signOutDriver(dependencies, response.locals.account);
    response.status(204).end();
  });

  return router;
}

import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getProfile } from '../services/profile';

export function createProfileRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (_request, response) => {
    response.json(await getProfile(dependencies, response.locals.account.id));
  });
}

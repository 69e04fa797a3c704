import { TRIP_ACTIONS, tripCodeRequestSchema, tripListQuerySchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseIdParameter } from '../middleware/requestParsing';
import { parseInput } from '../services/serviceError';
import { submitTripCode } from '../services/tripCodes';
import { getTrip, listTrips } from '../services/trips';

export function createTripRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const query = parseInput(tripListQuerySchema, request.query);
    response.json(await listTrips(dependencies, response.locals.account.id, query));
  });

  router.get('/:id', async (request, response) => {
    response.json(await getTrip(dependencies, response.locals.account.id, parseIdParameter(request)));
  });

  for (const action of TRIP_ACTIONS) {
    router.post(`/:id/${action}`, async (request, response) => {
      const tripId = parseIdParameter(request);
      const body = parseInput(tripCodeRequestSchema, request.body);
      const driverId = response.locals.account.id;
      response.json(await submitTripCode(dependencies, { ...body, driverId, tripId, action }));
    });
  }

  return router;
}

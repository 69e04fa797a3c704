import {
  adminTripQuerySchema,
  createTripRequestSchema,
  overrideRequestSchema,
  reassignTripRequestSchema,
  recentTripQuerySchema,
  tripDetailsSchema,
  tripOverlapQuerySchema,
} from '@amberlane/contracts/admin';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { parseIdParameter } from '../../middleware/requestParsing';
import { findRecentBookings } from '../../services/admin/recentBookings';
import {
  cancelTrip,
  completeTrip,
  createTrip,
  reassignTrip,
  resolveConflict,
  unlockTrip,
  updateTrip,
} from '../../services/admin/tripCommands';
import { getAdminTrip, listAdminTrips, listOverlappingTrips } from '../../services/admin/tripQueries';
import { toSinglePage } from '../../services/pagination';
import { parseInput } from '../../services/serviceError';
import { createOverrideHandler } from './handlers';

export function createAdminTripRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await listAdminTrips(dependencies, parseInput(adminTripQuerySchema, request.query)));
  });

  router.post('/', async (request, response) => {
    response
      .status(201)
      .json(await createTrip(dependencies, parseInput(createTripRequestSchema, request.body)));
  });

  router.get('/recent', async (request, response) => {
    const { search } = parseInput(recentTripQuerySchema, request.query);
    response.json(await findRecentBookings(dependencies, search));
  });

  router.get('/overlaps', async (request, response) => {
    const query = parseInput(tripOverlapQuerySchema, request.query);
    response.json(toSinglePage(await listOverlappingTrips(dependencies, query)));
  });

  router.get('/:id', async (request, response) => {
    response.json(await getAdminTrip(dependencies, parseIdParameter(request)));
  });

  router.patch('/:id', async (request, response) => {
    const details = parseInput(tripDetailsSchema, request.body);
    response.json(await updateTrip(dependencies, parseIdParameter(request), details));
  });

  router.post('/:id/reassign', createOverrideHandler(dependencies, reassignTripRequestSchema, reassignTrip));
  router.post('/:id/cancel', createOverrideHandler(dependencies, overrideRequestSchema, cancelTrip));
  router.post('/:id/complete', createOverrideHandler(dependencies, overrideRequestSchema, completeTrip));
  router.post('/:id/unlock', createOverrideHandler(dependencies, overrideRequestSchema, unlockTrip));
  router.post(
    '/:id/resolve-conflict',
    createOverrideHandler(dependencies, overrideRequestSchema, resolveConflict),
  );
  return router;
}

import {
  createVehicleRequestSchema,
  vehicleDetailsSchema,
  vehicleOdometerRequestSchema,
} from '@amberlane/contracts/admin';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { parseIdParameter } from '../../middleware/requestParsing';
import {
  correctVehicleOdometer,
  createVehicle,
  listVehicles,
  listVehicleSessions,
  updateVehicle,
} from '../../services/admin/vehicles';
import { toSinglePage } from '../../services/pagination';
import { parseInput } from '../../services/serviceError';
import { createOverrideHandler } from './handlers';

export function createAdminVehicleRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    response.json(toSinglePage(await listVehicles(dependencies)));
  });

  router.post('/', async (request, response) => {
    const body = parseInput(createVehicleRequestSchema, request.body);
    response.status(201).json(await createVehicle(dependencies, body));
  });

  router.patch('/:id', async (request, response) => {
    const details = parseInput(vehicleDetailsSchema, request.body);
    response.json(await updateVehicle(dependencies, parseIdParameter(request), details));
  });

  router.get('/:id/sessions', async (request, response) => {
    response.json(toSinglePage(await listVehicleSessions(dependencies, parseIdParameter(request))));
  });

  router.post(
    '/:id/odometer',
    createOverrideHandler(dependencies, vehicleOdometerRequestSchema, correctVehicleOdometer),
  );
  return router;
}

import { vehicleLookupQuerySchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../services/serviceError';
import { getAvailableVehicle } from '../services/vehicles';

export function createVehicleRouter({ database }: Dependencies): Router {
  return Router().get('/lookup', async (request, response) => {
    const { qrCode } = parseInput(vehicleLookupQuerySchema, request.query);
    response.json(await getAvailableVehicle(database, response.locals.account.id, qrCode));
  });
}

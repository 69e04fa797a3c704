import { locationBatchRequestSchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { storeLocationBatch } from '../services/location';
import { parseInput } from '../services/serviceError';

export function createLocationRouter(dependencies: Dependencies): Router {
  return Router().post('/batch', async (request, response) => {
    const body = parseInput(locationBatchRequestSchema, request.body);
    response.json(await storeLocationBatch(dependencies, response.locals.account.id, body));
  });
}

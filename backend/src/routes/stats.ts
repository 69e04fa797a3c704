import { statsQuerySchema } from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../services/serviceError';
import { getMonthlyStats } from '../services/stats';

export function createStatsRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (request, response) => {
    const { month } = parseInput(statsQuerySchema, request.query);
    response.json(await getMonthlyStats(dependencies, response.locals.account.id, month));
  });
}

import { Router } from 'express';
import { pingDatabase } from '../config/database';
import type { Dependencies } from '../dependencies';

export function createHealthRouter({ database }: Dependencies): Router {
  return Router().get('/', async (_request, response) => {
    await pingDatabase(database);
    response.json({ status: 'ok' });
  });
}

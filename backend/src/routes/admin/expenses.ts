import { adminExpenseQuerySchema, expenseDecisionSchema } from '@amberlane/contracts/admin';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { decideExpense, listAdminExpenses } from '../../services/admin/expenseReview';
import { parseInput } from '../../services/serviceError';
import { createOverrideHandler } from './handlers';

export function createExpenseReviewRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await listAdminExpenses(dependencies, parseInput(adminExpenseQuerySchema, request.query)));
  });

  router.post('/:id/decision', createOverrideHandler(dependencies, expenseDecisionSchema, decideExpense));
  return router;
}

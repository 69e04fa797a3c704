import {
  createExpenseRequestSchema,
  expenseSuggestionRequestSchema,
  pageQuerySchema,
  updateExpenseRequestSchema,
} from '@amberlane/contracts';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { limitRequestsPerMinute } from '../middleware/rateLimits';
import { parseIdParameter } from '../middleware/requestParsing';
import {
  createExpense,
  deleteExpense,
  getExpense,
  getExpenseSummary,
  listExpenses,
  markExpenseRead,
  updateExpense,
} from '../services/expenses';
import { suggestExpenseFields } from '../services/expenseSuggestions';
import { parseInput } from '../services/serviceError';

const MAX_SUGGESTIONS_PER_MINUTE = 30;

export function createExpenseRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listExpenses(dependencies, response.locals.account.id, query));
  });

  router.post('/', async (request, response) => {
    const body = parseInput(createExpenseRequestSchema, request.body);
    response.status(201).json(await createExpense(dependencies, response.locals.account.id, body));
  });

  router.get('/summary', async (_request, response) => {
    response.json(await getExpenseSummary(dependencies, response.locals.account.id));
  });

  router.post(
    '/suggestion',
    limitRequestsPerMinute(MAX_SUGGESTIONS_PER_MINUTE),
    async (request, response) => {
      const { photoUrl } = parseInput(expenseSuggestionRequestSchema, request.body);
      response.json(await suggestExpenseFields(dependencies, response.locals.account.id, photoUrl));
    },
  );

  router.get('/:id', async (request, response) => {
    response.json(await getExpense(dependencies, response.locals.account.id, parseIdParameter(request)));
  });

  router.patch('/:id', async (request, response) => {
    const expenseId = parseIdParameter(request);
    const body = parseInput(updateExpenseRequestSchema, request.body);
    response.json(await updateExpense(dependencies, response.locals.account.id, expenseId, body));
  });

  router.delete('/:id', async (request, response) => {
    await deleteExpense(dependencies, response.locals.account.id, parseIdParameter(request));
    response.status(204).end();
  });

  router.post('/:id/read', async (request, response) => {
    response.json(await markExpenseRead(dependencies, response.locals.account.id, parseIdParameter(request)));
  });

  return router;
}

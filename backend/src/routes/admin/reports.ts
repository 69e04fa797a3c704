import { statsQuerySchema } from '@amberlane/contracts';
import { Router } from 'express';
import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies';
import { exportExpenses, exportHours, listDriverReports } from '../../services/admin/reports';
import { toSinglePage } from '../../services/pagination';
import { parseInput } from '../../services/serviceError';

const CSV_EXPORTS = { hours: exportHours, bills: exportExpenses };

// An export holds a database connection throughout, so a burst of them would leave none for drivers.
const limitExports = pLimit(2);

export function createReportRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const { month } = parseInput(statsQuerySchema, request.query);
    response.json(toSinglePage(await listDriverReports(dependencies, month)));
  });

  for (const [name, exportCsv] of Object.entries(CSV_EXPORTS)) {
    router.get(`/${name}.csv`, async (request, response) => {
      const { month } = parseInput(statsQuerySchema, request.query);
      response.attachment(`amberlane-${name}-${month}.csv`);
      // Not waiting for a slow client keeps it from holding a database connection.
      await limitExports(() => exportCsv(dependencies, month, (text) => response.write(text)));
      response.end();
    });
  }

  return router;
}

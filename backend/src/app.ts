import express, { type Express } from 'express';
import helmet from 'helmet';
import { createConsoleRouter } from './consoleFiles';
import type { Dependencies } from './dependencies';
import { requireAccount } from './middleware/authentication';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors';
import { setApiHeaders } from './middleware/headers';
import { parseJsonBody } from './middleware/requestParsing';
import { createAdminRouter } from './routes/admin';
import { createAuthRouter } from './routes/auth';
import { createDutyRouter } from './routes/duty';
import { createExpenseRouter } from './routes/expenses';
import { createHealthRouter } from './routes/health';
import { createLocationRouter } from './routes/location';
import { createMediaRouter } from './routes/media';
import { createProfileRouter } from './routes/profile';
import { createStatsRouter } from './routes/stats';
import { createTripRouter } from './routes/trips';
import { createVehicleRouter } from './routes/vehicles';
import { createVoiceClipRouter } from './routes/voiceClips';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  // JSON responses are never cached, so hashing each one would be wasted work.
  app.disable('etag');
  app.use(setApiHeaders, helmet());

  const requireDriver = requireAccount(dependencies, 'driver');
  const requireDriverOrDispatcher = requireAccount(dependencies, 'driver', 'dispatcher');

  app.use('/location', requireDriver, parseJsonBody, createLocationRouter(dependencies));
  app.use('/trips', requireDriver, parseJsonBody, createTripRouter(dependencies));
  app.use('/duty', requireDriver, parseJsonBody, createDutyRouter(dependencies));
  app.use('/expenses', requireDriver, parseJsonBody, createExpenseRouter(dependencies));
  app.use('/profile', requireDriver, createProfileRouter(dependencies));
  app.use('/stats', requireDriver, createStatsRouter(dependencies));
  app.use('/vehicles', requireDriver, createVehicleRouter(dependencies));
  app.use('/media', requireDriverOrDispatcher, createMediaRouter(dependencies));
  app.use('/clips', requireDriverOrDispatcher, createVoiceClipRouter(dependencies));
  app.use('/auth', createAuthRouter(dependencies));
  app.use('/health', createHealthRouter(dependencies));
  app.use('/admin/api', createAdminRouter(dependencies));
  app.use('/admin', createConsoleRouter(dependencies.config));
  app.get('/', (_request, response) => response.redirect('/admin/'));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}

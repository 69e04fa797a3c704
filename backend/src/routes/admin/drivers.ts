import {
  createDriverRequestSchema,
  documentDetailsSchema,
  driverDetailsSchema,
  overrideRequestSchema,
  resetPasswordRequestSchema,
} from '@amberlane/contracts/admin';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { parseIdParameter } from '../../middleware/requestParsing';
import { createUploadHandler } from '../../middleware/uploads';
import { createDocument, deleteDocument, updateDocument } from '../../services/admin/documents';
import {
  createDriver,
  disableDriver,
  enableDriver,
  listDrivers,
  resetPassword,
  updateDriver,
} from '../../services/admin/drivers';
import { addEnrolmentPhoto, deleteEnrolmentPhoto } from '../../services/admin/enrolmentPhotos';
import { toSinglePage } from '../../services/pagination';
import { parseInput } from '../../services/serviceError';
import { createLargeReadHandler, createOverrideHandler } from './handlers';

export function createDriverRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get(
    '/drivers',
    createLargeReadHandler(async () => toSinglePage(await listDrivers(dependencies))),
  );

  router.post('/drivers', async (request, response) => {
    const body = parseInput(createDriverRequestSchema, request.body);
    response.status(201).json(await createDriver(dependencies, body));
  });

  router.patch('/drivers/:id', async (request, response) => {
    const details = parseInput(driverDetailsSchema, request.body);
    response.json(await updateDriver(dependencies, parseIdParameter(request), details));
  });

  router.post(
    '/drivers/:id/password',
    createOverrideHandler(dependencies, resetPasswordRequestSchema, resetPassword),
  );
  router.post(
    '/drivers/:id/disable',
    createOverrideHandler(dependencies, overrideRequestSchema, disableDriver),
  );
  router.post(
    '/drivers/:id/enable',
    createOverrideHandler(dependencies, overrideRequestSchema, enableDriver),
  );

  router.post(
    '/drivers/:id/photos',
    createUploadHandler(dependencies.config, ({ uploadPath, request }) =>
      addEnrolmentPhoto(dependencies, parseIdParameter(request), uploadPath),
    ),
  );

  router.delete('/enrolment-photos/:id', async (request, response) => {
    await deleteEnrolmentPhoto(dependencies, parseIdParameter(request));
    response.status(204).end();
  });

  router.post('/drivers/:id/documents', async (request, response) => {
    const details = parseInput(documentDetailsSchema, request.body);
    response.status(201).json(await createDocument(dependencies, parseIdParameter(request), details));
  });

  router.patch('/documents/:id', async (request, response) => {
    const details = parseInput(documentDetailsSchema, request.body);
    response.json(await updateDocument(dependencies, parseIdParameter(request), details));
  });

  router.delete('/documents/:id', async (request, response) => {
    await deleteDocument(dependencies, parseIdParameter(request));
    response.status(204).end();
  });

  return router;
}

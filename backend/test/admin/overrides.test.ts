import { afterAll, expect, it } from 'vitest';
import { prepareCall } from '../support/routes/routeTable';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

it.each([
  ['/trips/:id/cancel', 'cancel_trip'],
  ['/trips/:id/complete', 'complete_trip'],
  ['/trips/:id/reassign', 'reassign_trip'],
  ['/trips/:id/unlock', 'unlock_trip'],
  ['/trips/:id/resolve-conflict', 'resolve_conflict'],
  ['/face-checks/:id/approve', 'approve_face_check'],
  ['/sessions/:id/end', 'end_duty'],
  ['/sessions/:id/odometer', 'correct_odometer'],
  ['/drivers/:id/disable', 'disable_driver'],
  ['/drivers/:id/enable', 'enable_driver'],
  ['/drivers/:id/password', 'reset_password'],
  ['/vehicles/:id/odometer', 'correct_odometer'],
  ['/expenses/:id/decision', 'reject_expense'],
])('records POST %s as %s, with its reason', async (path, action) => {
  const { request, send } = await prepareCall(server, `POST /admin/api${path}`);

  await send();

  const { body } = await office.get('/admin/api/overrides?limit=1');
  expect(body.items).toMatchObject([{ action, reason: request.body?.reason }]);
});

import { MAX_FACE_ATTEMPT_COUNT } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/config/logger';
import { countDriverRows, listDriverRows } from '../support/driverRows';
import { runDuringTransaction, terminateBlockedConnections, waitForBlockedQueries } from '../support/locks';
import { createJpeg } from '../support/mediaSamples';
import { startPartialUpload } from '../support/partialUpload';
import { RETRIED_WRITES } from '../support/routes/retriedWrites';
import { prepareCall } from '../support/routes/routeTable';
import { connectClipSender } from '../support/clipSender';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.close);

/** Terminates the request's database connection when it is about to write `tableName`. */
function interruptWrite<Response>(tableName: string, sendRequest: () => Promise<Response>) {
  return runDuringTransaction(server, `lock ${tableName} in share mode`, async () => {
    const pendingResponse = sendRequest();
    await waitForBlockedQueries(server, 1);
    await terminateBlockedConnections(server);
    return pendingResponse;
  });
}

describe.each(RETRIED_WRITES)(
  '$name that loses its database connection',
  ({ name, insertedTable, lastWrittenTable }) => {
    it('answers 503 and changes nothing', async () => {
      const { driverId, send } = await prepareCall(server, name);
      const initialRows = await listDriverRows(server, driverId);

      const response = await interruptWrite(lastWrittenTable, send);

      expect(response.status).toBe(503);
      expect(await listDriverRows(server, driverId)).toEqual(initialRows);
    });

    it('stores one row when it is retried', async () => {
      const { driverId, send } = await prepareCall(server, name);
      await interruptWrite(lastWrittenTable, send);

      const response = await send();

      expect(response.status).toBeLessThan(300);
      expect(await countDriverRows(server, driverId, insertedTable)).toBe(1);
    });
  },
);

it("keeps the session open when POST /duty/end cannot write the vehicle's reading", async () => {
  const { driverId, send } = await prepareCall(server, 'POST /duty/end');
  const initialRows = await listDriverRows(server, driverId);

  await interruptWrite('vehicles', send);

  expect(await listDriverRows(server, driverId)).toEqual(initialRows);
});

it('acknowledges a clip:send that loses its database connection with service_unavailable', async () => {
  const { socket, request } = await connectClipSender(server);

  const result = await interruptWrite('voice_clips', () => socket.emitWithAck('clip:send', request));

  expect(result).toMatchObject({ error: { code: 'service_unavailable' } });
});

it('does not count a selfie whose upload the phone aborted', async () => {
  const { client, driver, token } = await server.createOffDutyDriver();
  server.faceVerifier.setResult('no_match', driver.id);
  const upload = await startPartialUpload(`${server.url}/duty/face`, token);

  upload.destroy();

  const { body } = await client.uploadFile('/duty/face', await createJpeg());
  expect(body.remainingAttemptCount).toBe(MAX_FACE_ATTEMPT_COUNT - 1);
});

import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/config/logger';
import type { ApiClient } from '../support/apiClient';
import type { FakeFaceResult } from '../support/fakeFaceVerifier';
import { runConcurrently } from '../support/concurrency';
import { createJpeg } from '../support/mediaSamples';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo } from '../support/times';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.close);
afterEach(() => vi.useRealTimers());

async function createDriverWithResult(result: FakeFaceResult) {
  const scenario = await server.createOffDutyDriver();
  server.faceVerifier.setResult(result, scenario.driver.id);
  return scenario;
}

async function uploadSelfie(client: ApiClient) {
  return client.uploadFile('/duty/face', await createJpeg());
}

function createFourthFailure(driverId: string, createdAt = getMinutesAgo(1)) {
  return server.createFaceCheck({
    driverId,
    status: 'failed',
    failureReason: 'no_match',
    attemptNumber: 4,
    createdAt,
  });
}

describe('POST /duty/face', () => {
  it('returns a passed check', async () => {
    const { client } = await createDriverWithResult('passed');

    const response = await uploadSelfie(client);

    expect(response).toMatchObject({ status: 201, body: { status: 'passed', failureReason: null } });
  });

  it.each(['no_face', 'several_faces', 'too_dark', 'no_match'] as const)(
    'reports failure reason %s',
    async (failureReason) => {
      const { client } = await createDriverWithResult(failureReason);

      const response = await uploadSelfie(client);

      expect(response.body).toMatchObject({ status: 'failed', failureReason, remainingAttemptCount: 3 });
    },
  );

  it('fails the check when the verifier crashes', async () => {
    const { client } = await createDriverWithResult('error');

    const response = await uploadSelfie(client);

    expect(response.body).toMatchObject({ status: 'failed', failureReason: 'verifier_error' });
  });

  it('never passes a driver without an enrolment photo', async () => {
    const { client, driver } = await createDriverWithResult('passed');
    await server.runSql('delete from enrolment_photos where driver_id = $1', [driver.id]);

    const response = await uploadSelfie(client);

    expect(response.body).toMatchObject({ status: 'failed', failureReason: 'not_enrolled' });
  });

  it('gives the verifier the enrolments of active drivers only', async () => {
    const { client } = await createDriverWithResult('passed');
    const colleague = await server.createOffDutyDriver();
    const disabled = await server.createOffDutyDriver({ active: false });

    await uploadSelfie(client);

    const driverIds = server.faceVerifier.requests.at(-1)?.enrolments.map(({ driverId }) => driverId);
    expect(driverIds).toContain(colleague.driver.id);
    expect(driverIds).not.toContain(disabled.driver.id);
  });

  it('keeps the selfie and the distance for the office', async () => {
    const { client } = await createDriverWithResult('no_match');
    const office = await server.createSignedInDispatcher();

    const { body } = await uploadSelfie(client);

    const [row] = await server.runSql('select * from face_checks where id = $1', [body.id]);
    expect(row.distance).toBe(1.2);
    expect((await office.client.get(row.selfie_url)).status).toBe(200);
  });
});

describe('face check attempts', () => {
  it('allows one try and three retries', async () => {
    const { client } = await createDriverWithResult('no_match');

    const responses = await runConcurrently(6, () => uploadSelfie(client));

    const outcomes = responses.map(({ body }) => body.remainingAttemptCount ?? body.code);
    expect(outcomes.sort()).toEqual([0, 1, 2, 3, 'face_check_locked', 'face_check_locked']);
  });

  it('does not count an upload that is not a photo', async () => {
    const { client } = await createDriverWithResult('no_match');
    await client.uploadFile('/duty/face', Buffer.from('not a photo'));

    const response = await uploadSelfie(client);

    expect(response.body.remainingAttemptCount).toBe(3);
  });

  it('stays locked for 15 minutes', async () => {
    const { client, driver } = await createDriverWithResult('passed');
    await createFourthFailure(driver.id, getMinutesAgo(14));

    const response = await uploadSelfie(client);

    expect(response.body).toEqual({ code: 'face_check_locked', message: 'Contact office' });
  });

  it('restores all attempts after 15 minutes', async () => {
    const { client, driver } = await createDriverWithResult('no_match');
    await createFourthFailure(driver.id, getMinutesAgo(15));

    const response = await uploadSelfie(client);

    expect(response.body.remainingAttemptCount).toBe(3);
  });
});

describe('GET /duty/face/:id', () => {
  it('returns the result of a check that was pending at upload', async () => {
    const { client, driver } = await createDriverWithResult('pending');
    const { body: check } = await uploadSelfie(client);

    server.faceVerifier.setResult('passed', driver.id);

    expect(check.status).toBe('pending');
    await expect.poll(async () => (await client.get(`/duty/face/${check.id}`)).body.status).toBe('passed');
  });

  it('counts a check that is pending after 30 s as a failed attempt', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const check = await server.createFaceCheck({ driverId: driver.id, status: 'pending' });
    vi.setSystemTime(Date.now() + 31_000);

    const response = await client.get(`/duty/face/${check.id}`);

    expect(response.body).toMatchObject({
      status: 'failed',
      failureReason: 'timeout',
      remainingAttemptCount: 3,
    });
  });

  it("answers 404 for another driver's check", async () => {
    const { client } = await server.createOffDutyDriver();
    const check = await server.createFaceCheck({ driverId: (await server.createDriver()).id });

    const response = await client.get(`/duty/face/${check.id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /duty/face/latest', () => {
  it('returns the check that locked the driver', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const { id } = await createFourthFailure(driver.id);

    const { body } = await client.get('/duty/face/latest');

    expect(body.faceCheck).toEqual({
      id,
      status: 'failed',
      failureReason: 'no_match',
      remainingAttemptCount: 0,
    });
  });

  it('returns a check that the office approved as passed', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const { id } = await createFourthFailure(driver.id);
    await server.updateFaceCheck(id, { status: 'passed' });

    const { body } = await client.get('/duty/face/latest');

    expect(body.faceCheck).toMatchObject({ id, status: 'passed', failureReason: null });
  });

  it.each([
    ['a used pass', { usedAt: new Date() }],
    ['an expired pass', { createdAt: getMinutesAgo(16) }],
    ['an expired failure', { status: 'failed', createdAt: getMinutesAgo(16) }],
  ] as const)('returns null after %s', async (_name, values) => {
    const { client, driver } = await server.createOffDutyDriver();
    await server.createFaceCheck({ driverId: driver.id, ...values });

    const { body } = await client.get('/duty/face/latest');

    expect(body).toEqual({ faceCheck: null });
  });
});

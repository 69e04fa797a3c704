import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency';
import { createJpeg } from '../support/mediaSamples';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

const REASON = { reason: 'Requested by the manager' };
let createdDriverCount = 0;

function createDriverRequest(values = {}) {
  createdDriverCount += 1;
  return {
    fullName: 'Samir Bashir',
    phone: `050 123 ${4000 + createdDriverCount}`,
    staffId: `DRV-${createdDriverCount}`,
    role: 'Driver',
    employmentStart: '2026-05-03',
    assignedVehicleIds: [],
    password: 'first password',
    ...values,
  };
}

describe('accounts', () => {
  it('creates a driver who can sign in', async () => {
    await office.post('/admin/api/drivers', createDriverRequest({ phone: '+971 (50) 765-4321' }));

    const response = await server.anonymousClient.post('/auth/login', {
      identifier: '0507654321',
      password: 'first password',
    });

    expect(response.status).toBe(200);
  });

  it.each(['phone', 'staffId'] as const)("refuses another driver's %s", async (field) => {
    const driver = await server.createDriver();

    const response = await office.post('/admin/api/drivers', createDriverRequest({ [field]: driver[field] }));

    expect(response.body).toMatchObject({ code: 'conflict', field });
  });

  it.each([
    ['an incomplete phone number', 'phone', '050 123'],
    ['a phone number with an extension', 'phone', '050 123 9876 ext 5'],
    ['a staff ID of only invisible characters', 'staffId', '\u200e'],
  ])('refuses %s, with which the driver could not sign in', async (_description, field, value) => {
    const response = await office.post('/admin/api/drivers', createDriverRequest({ [field]: value }));

    expect(response).toMatchObject({ status: 422, body: { field } });
  });

  it('creates one driver from simultaneous equal requests', async () => {
    const request = createDriverRequest();

    const responses = await runConcurrently(3, () => office.post('/admin/api/drivers', request));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('changes nothing when an assigned vehicle does not exist', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const { body: initialProfile } = await client.get('/profile');

    await office.patch(
      `/admin/api/drivers/${driver.id}`,
      createDriverRequest({ assignedVehicleIds: [randomUUID()] }),
    );

    expect((await client.get('/profile')).body).toEqual(initialProfile);
  });

  it('lets an enabled driver sign in again', async () => {
    const { driver, login } = await server.createOffDutyDriver({ active: false });

    await office.post(`/admin/api/drivers/${driver.id}/enable`, REASON);

    expect((await server.anonymousClient.post('/auth/login', login)).status).toBe(200);
  });

  it('replaces the assigned vehicles', async () => {
    const { driver } = await server.createOffDutyDriver();
    const assignedVehicleIds = [(await server.createVehicle()).id];

    const { body } = await office.patch(
      `/admin/api/drivers/${driver.id}`,
      createDriverRequest({ assignedVehicleIds }),
    );

    expect(body.assignedVehicleIds).toEqual(assignedVehicleIds);
  });

  it.each(['disable', 'password'])("revokes the driver's token through /%s", async (action) => {
    const { client, driver } = await server.createOnDutyDriver();

    await office.post(`/admin/api/drivers/${driver.id}/${action}`, {
      ...REASON,
      password: 'second password',
    });

    expect((await client.get('/profile')).status).toBe(401);
  });

  it('lists no password hash', async () => {
    const { passwordHash, staffId } = await server.createDriver();

    const responseText = (await office.get('/admin/api/drivers')).content.toString();

    expect(responseText).toContain(staffId);
    expect(responseText).not.toContain(passwordHash);
  });
});

it("shows a renewed document in the driver's profile", async () => {
  const { client, driver } = await server.createOffDutyDriver();
  const details = { type: 'visa', number: '7731902', expiry: '2027-02-02' };
  const { body: document } = await office.post(`/admin/api/drivers/${driver.id}/documents`, details);

  await office.patch(`/admin/api/documents/${document.id}`, { ...details, expiry: '2029-02-02' });

  expect((await client.get('/profile')).body.documents).toMatchObject([{ expiry: '2029-02-02' }]);
});

it("removes a deleted document from the driver's profile", async () => {
  const { client, driver } = await server.createOffDutyDriver();
  const document = await server.createDocument({ driverId: driver.id });

  await office.delete(`/admin/api/documents/${document.id}`);

  expect((await client.get('/profile')).body.documents).toEqual([]);
});

describe('enrolment photos', () => {
  async function uploadPhoto(driverId: string) {
    return office.uploadFile(`/admin/api/drivers/${driverId}/photos`, await createJpeg());
  }

  it('refuses a photo with several faces', async () => {
    server.faceVerifier.setPhotoProblem('several_faces');

    const response = await uploadPhoto((await server.createDriver()).id);

    expect(response.body.message).toContain('more than one face');
  });

  it('compares no selfie with a deleted photo', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const photo = await server.createEnrolmentPhoto({ driverId: driver.id });

    await office.delete(`/admin/api/enrolment-photos/${photo.id}`);
    await client.uploadFile('/duty/face', await createJpeg());

    const enrolments = server.faceVerifier.requests.at(-1)?.enrolments;
    expect(enrolments?.flatMap(({ photoPaths }) => photoPaths)).not.toContain(photo.path);
  });

  it('accepts at most three', async () => {
    server.faceVerifier.setPhotoProblem(null);
    const driver = await server.createDriver();

    const responses = await runConcurrently(4, () => uploadPhoto(driver.id));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409]);
  });
});

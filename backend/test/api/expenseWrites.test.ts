import { randomUUID } from 'node:crypto';
import { addDays, expenseSchema } from '@amberlane/contracts';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { runConcurrently } from '../support/concurrency';
import { raceRequests } from '../support/locks';
import { getSalonToday } from '../support/testSalon';
import { startTestServer } from '../support/testServer';
import { getDaysAgo, parseSalonTime } from '../support/times';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

async function createDriverWithPhoto() {
  const scenario = await server.createOffDutyDriver();
  const photo = await server.createMedia({ ownerId: scenario.driver.id, kind: 'expense_photo' });
  const request = {
    id: randomUUID(),
    type: 'fuel',
    amount: '120.50',
    billDate: getSalonToday(),
    photoUrl: photo.url,
  };
  return { ...scenario, request };
}

async function createDriverWithExpense() {
  const { client, driver } = await server.createOffDutyDriver();
  const expense = await server.createExpense({ driverId: driver.id, note: 'Full tank' });
  return { client, driver, expense, path: `/expenses/${expense.id}` };
}

describe('POST /expenses', () => {
  it("creates a submitted expense in the salon's currency", async () => {
    const { client, request } = await createDriverWithPhoto();

    const { body } = await client.post('/expenses', request);

    expect(body).toEqual(expenseSchema.parse(body));
    expect(body).toMatchObject({
      ...request,
      status: 'submitted',
      currency: 'AED',
      sessionId: null,
      isUnread: false,
    });
  });

  it('links the expense to the open session', async () => {
    const { client, driver, vehicle, request } = await createDriverWithPhoto();
    const session = await server.createSession({ driverId: driver.id, vehicleId: vehicle.id });

    const response = await client.post('/expenses', request);

    expect(response.body.sessionId).toBe(session.id);
  });

  it('ignores a status in the request', async () => {
    const { client, request } = await createDriverWithPhoto();

    const response = await client.post('/expenses', { ...request, status: 'approved' });

    expect(response.body.status).toBe('submitted');
  });

  it('stores an amount typed with Arabic-Indic digits', async () => {
    const { client, request } = await createDriverWithPhoto();

    const response = await client.post('/expenses', { ...request, amount: '١٢٠٫٥٠' });

    expect(response.body.amount).toBe('120.50');
  });

  it.each([
    ['amount', '0'],
    ['amount', '5000.01'],
    ['amount', '1,250'],
    ['type', 'lunch'],
    ['billDate', '2026-02-30'],
    ['note', 'NUL \0'],
    ['photoUrl', undefined],
  ])('rejects %s %j and stores nothing', async (field, value) => {
    const { client, request } = await createDriverWithPhoto();

    const response = await client.post('/expenses', { ...request, [field]: value });

    expect(response).toMatchObject({ status: 422, body: { field, message: expect.stringContaining(field) } });
    expect((await client.get('/expenses')).body.items).toEqual([]);
  });

  it.each([
    ['2026-04-02', 'bill_date_in_future'],
    ['2026-04-01', 'submitted'],
    ['2026-03-02', 'submitted'],
    ['2026-03-01', 'bill_date_too_old'],
  ])('answers date %s with %s just after local midnight on 1 April', async (billDate, outcome) => {
    const { client, request } = await createDriverWithPhoto();
    vi.setSystemTime(parseSalonTime('2026-04-01 00:05'));

    const { body } = await client.post('/expenses', { ...request, billDate });

    expect(body.status ?? body.code).toBe(outcome);
  });

  it("rejects another driver's photo", async () => {
    const { request } = await createDriverWithPhoto();
    const { client } = await server.createOffDutyDriver();

    const response = await client.post('/expenses', request);

    expect(response.body).toMatchObject({ code: 'media_not_found', field: 'photoUrl' });
  });

  it('rejects an upload of another kind', async () => {
    const { client, driver, request } = await createDriverWithPhoto();
    const clip = await server.createMedia({ ownerId: driver.id, kind: 'voice_clip' });

    const response = await client.post('/expenses', { ...request, photoUrl: clip.url });

    expect(response.body.code).toBe('media_not_found');
  });

  it('stores one expense for 20 simultaneous submissions', async () => {
    const { client, request } = await createDriverWithPhoto();

    const responses = await runConcurrently(20, () => client.post('/expenses', request));

    expect(responses.map(({ body }) => body.id)).toEqual(Array(20).fill(request.id));
    expect((await client.get('/expenses')).body.items).toHaveLength(1);
  });

  it('answers a replay with the stored expense after its date has become too old', async () => {
    const { client, request } = await createDriverWithPhoto();
    const firstResponse = await client.post('/expenses', request);
    vi.setSystemTime(getDaysAgo(-31));

    const response = await client.post('/expenses', request);

    expect(response.body).toEqual(firstResponse.body);
  });

  it("rejects the id of another driver's expense", async () => {
    const { client, request } = await createDriverWithPhoto();
    const { expense } = await createDriverWithExpense();

    const response = await client.post('/expenses', { ...request, id: expense.id });

    expect(response).toMatchObject({ status: 422, body: { field: 'id' } });
  });
});

describe('PATCH /expenses/:id', () => {
  it('changes only the given fields', async () => {
    const { client, path } = await createDriverWithExpense();

    const response = await client.patch(path, { amount: '99,5', status: 'approved' });

    expect(response.body).toMatchObject({ amount: '99.50', note: 'Full tank', status: 'submitted' });
  });

  it('keeps a date that has become too old since the submission', async () => {
    const { client, expense, path } = await createDriverWithExpense();
    const billDate = addDays(getSalonToday(), -35);
    await server.updateExpense(expense.id, { billDate });

    const response = await client.patch(path, { billDate, note: 'Edited' });

    expect(response.body).toMatchObject({ billDate, note: 'Edited' });
  });

  it('validates a changed date', async () => {
    const { client, path } = await createDriverWithExpense();

    const response = await client.patch(path, { billDate: addDays(getSalonToday(), -35) });

    expect(response.body).toMatchObject({ code: 'bill_date_too_old', field: 'billDate' });
  });

  it("rejects another driver's photo", async () => {
    const { client, path } = await createDriverWithExpense();
    const { photoUrl } = (await createDriverWithExpense()).expense;

    const response = await client.patch(path, { photoUrl });

    expect(response.body.code).toBe('media_not_found');
  });

  it('loses to a decision that commits while the edit waits', async () => {
    const { client, expense, path } = await createDriverWithExpense();
    const decisionSql = `update expenses set status = 'approved' where id = '${expense.id}'`;

    const [response] = await raceRequests(server, decisionSql, () =>
      client.patch(path, { amount: '900.00' }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'expense_reviewed' } });
    expect((await client.get(path)).body.amount).toBe('120.50');
  });
});

describe('DELETE /expenses/:id', () => {
  it('deletes a submitted expense', async () => {
    const { client, path } = await createDriverWithExpense();

    const response = await client.delete(path);

    expect(response.status).toBe(204);
    expect((await client.get(path)).status).toBe(404);
  });

  it.each(['approved', 'rejected'] as const)('keeps an expense that is %s', async (status) => {
    const { client, expense, path } = await createDriverWithExpense();
    await server.updateExpense(expense.id, { status });

    const response = await client.delete(path);

    expect(response).toMatchObject({ status: 409, body: { code: 'expense_reviewed' } });
  });
});

it("answers 404 on every route for another driver's expense", async () => {
  const { path } = await createDriverWithExpense();
  const { client } = await server.createOffDutyDriver();

  const responses = await Promise.all([
    client.get(path),
    client.patch(path, { note: 'Edited' }),
    client.delete(path),
    client.post(`${path}/read`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

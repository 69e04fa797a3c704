import { addDays } from '@amberlane/contracts';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import type { FakeReceiptResult } from '../support/fakeReceiptReader';
import { listPageIds } from '../support/apiClient';
import { getSalonToday } from '../support/testSalon';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo, parseSalonTime } from '../support/times';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

describe('GET /expenses', () => {
  it('pages by bill date, then by creation time, newest first', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const createExpense = async (billDate: string, ageMinutes: number) =>
      (await server.createExpense({ driverId: driver.id, billDate, createdAt: getMinutesAgo(ageMinutes) }))
        .id;
    const [first, second, third] = [
      await createExpense('2026-03-12', 30),
      await createExpense('2026-03-10', 10),
      await createExpense('2026-03-10', 20),
    ];

    const pages = await listPageIds(client, '/expenses?limit=2');

    expect(pages).toEqual([[first, second], [third]]);
  });
});

describe('GET /expenses/summary', () => {
  it("totals every submitted expense and this month's approved ones", async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const rows = [
      ['submitted', '2026-03-20', '0.10'],
      ['submitted', '2026-04-01', '0.20'],
      ['approved', '2026-03-31', '40.00'],
      ['approved', '2026-04-01', '120.50'],
      ['rejected', '2026-04-01', '7.00'],
    ] as const;
    for (const [status, billDate, amount] of rows) {
      await server.createExpense({ driverId: driver.id, status, billDate, amount });
    }
    vi.setSystemTime(parseSalonTime('2026-04-01 00:05'));

    const { body } = await client.get('/expenses/summary');

    expect(body).toMatchObject({ month: '2026-04', submittedTotal: '0.30', approvedTotal: '120.50' });
  });
});

describe("the office's decision", () => {
  async function createRejectedExpense() {
    const { client, driver } = await server.createOffDutyDriver();
    const { id } = await server.createExpense({ driverId: driver.id });
    await server.updateExpense(id, { status: 'rejected', reviewerComment: 'Blurry' });
    const getUnreadCount = async () => (await client.get('/expenses/summary')).body.unreadCount;
    return { client, id, getUnreadCount };
  }

  it('appears as unread, with its comment and time', async () => {
    const { client, id, getUnreadCount } = await createRejectedExpense();

    const { body } = await client.get(`/expenses/${id}`);

    expect(body).toMatchObject({
      status: 'rejected',
      reviewerComment: 'Blurry',
      reviewedAt: expect.any(String),
      isUnread: true,
    });
    expect(await getUnreadCount()).toBe(1);
  });

  it('is read after POST /expenses/:id/read', async () => {
    const { client, id, getUnreadCount } = await createRejectedExpense();

    const { body } = await client.post(`/expenses/${id}/read`);

    expect(body).toMatchObject({ id, isUnread: false });
    expect(await getUnreadCount()).toBe(0);
  });

  it('is unread again when the office changes it', async () => {
    const { client, id, getUnreadCount } = await createRejectedExpense();
    await client.post(`/expenses/${id}/read`);

    await server.updateExpense(id, { status: 'approved' });

    expect(await getUnreadCount()).toBe(1);
  });
});

describe('POST /expenses/suggestion', () => {
  async function requestSuggestion(result: FakeReceiptResult, ownerId?: string) {
    const { client, driver } = await server.createOffDutyDriver();
    const photo = await server.createMedia({ ownerId: ownerId ?? driver.id, kind: 'expense_photo' });
    server.receiptReader.setResult(result);
    return client.post('/expenses/suggestion', { photoUrl: photo.url });
  }

  it("returns the reader's values", async () => {
    const suggestion = { amount: '120.50', billDate: getSalonToday(), type: 'fuel' } as const;

    const response = await requestSuggestion(suggestion);

    expect(response.body).toEqual(suggestion);
  });

  it('replaces values outside the expense rules with null', async () => {
    const response = await requestSuggestion({
      amount: '5000.01',
      billDate: addDays(getSalonToday(), -31),
      type: 'toll',
    });

    expect(response.body).toEqual({ amount: null, billDate: null, type: 'toll' });
  });

  it('suggests nothing when the reader fails', async () => {
    const response = await requestSuggestion(new Error('Worker exited'));

    expect(response).toMatchObject({ status: 200, body: { amount: null, billDate: null, type: null } });
  });

  it("does not read another driver's photo", async () => {
    const response = await requestSuggestion({ amount: '120.50' }, (await server.createDriver()).id);

    expect(response.body.code).toBe('media_not_found');
  });
});

import { afterAll, expect, it } from 'vitest';
import { listPageIds } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { getDaysAgo } from '../support/times';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

async function createSubmittedExpense() {
  const { client, driver } = await server.createOffDutyDriver();
  return { client, expense: await server.createExpense({ driverId: driver.id }) };
}

async function findListedExpense(expenseId: string) {
  const { body } = await office.get('/admin/api/expenses?status=submitted');
  return body.items.find(({ id }: { id: string }) => id === expenseId);
}

function decideExpense(expenseId: string, decision = {}) {
  return office.post(`/admin/api/expenses/${expenseId}/decision`, {
    status: 'approved',
    reason: '',
    editedAt: null,
    ...decision,
  });
}

it('shows the driver a rejection with its reason', async () => {
  const { client, expense } = await createSubmittedExpense();

  await decideExpense(expense.id, { status: 'rejected', reason: 'Blurry' });

  const { body } = await client.get(`/expenses/${expense.id}`);
  expect(body).toMatchObject({ status: 'rejected', reviewerComment: 'Blurry', isUnread: true });
});

it('refuses a rejection without a reason', async () => {
  const { expense } = await createSubmittedExpense();

  expect((await decideExpense(expense.id, { status: 'rejected' })).body.field).toBe('reason');
});

it('refuses a decision on figures that the driver has edited since', async () => {
  const { client, expense } = await createSubmittedExpense();
  const { editedAt } = await findListedExpense(expense.id);
  await client.patch(`/expenses/${expense.id}`, { amount: '920.50' });

  expect((await decideExpense(expense.id, { editedAt })).body.code).toBe('expense_edited');
});

it('accepts a decision on the edited figures', async () => {
  const { client, expense } = await createSubmittedExpense();
  await client.patch(`/expenses/${expense.id}`, { amount: '920.50' });
  const { editedAt } = await findListedExpense(expense.id);

  expect((await decideExpense(expense.id, { editedAt })).status).toBe(204);
});

it('refuses a second decision', async () => {
  const { expense } = await createSubmittedExpense();
  await decideExpense(expense.id);

  expect((await decideExpense(expense.id)).body.code).toBe('expense_reviewed');
});

it.each([
  ['approved', 1],
  ['rejected', 0],
] as const)('flags an equal %s expense as %i possible duplicates', async (status, expectedCount) => {
  const { expense } = await createSubmittedExpense();

  await server.createExpense({ driverId: expense.driverId, status });

  expect((await findListedExpense(expense.id)).possibleDuplicates).toHaveLength(expectedCount);
});

it.each([
  ['submitted', [0, 1]],
  ['approved', [1, 0]],
] as const)('pages through two %s expenses in creation order %j', async (status, expectedOrder) => {
  const { id: driverId } = await server.createDriver();
  const olderExpense = await server.createExpense({ driverId, status, createdAt: getDaysAgo(2) });
  const newerExpense = await server.createExpense({ driverId, status, createdAt: getDaysAgo(1) });
  const createdIds = [olderExpense.id, newerExpense.id];

  const pages = await listPageIds(office, `/admin/api/expenses?status=${status}&limit=1`);

  const listedIds = pages.flat().filter((id) => createdIds.includes(id));
  expect(listedIds).toEqual(expectedOrder.map((index) => createdIds[index]));
});

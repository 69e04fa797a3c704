import { afterAll, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency';
import { runDuringTransaction, waitForBlockedQueries } from '../support/locks';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

function createDriverWithSession() {
  return server.createOnDutyDriver({
    startedAt: new Date('2026-06-10T08:00+04:00'),
    endedAt: new Date('2026-06-10T15:30+04:00'),
    startOdometerKm: 1005,
    endOdometerKm: 1085,
  });
}

it("reports the same figures as the driver's phone", async () => {
  const { client, driver } = await createDriverWithSession();

  const { body } = await office.get('/admin/api/reports?month=2026-06');

  const { body: phoneStats } = await client.get('/stats?month=2026-06');
  expect(body.items.find(({ driverId }: { driverId: string }) => driverId === driver.id)).toMatchObject(
    phoneStats,
  );
});

it("totals only the month's approved expenses", async () => {
  const { id: driverId } = await server.createDriver();
  await server.createExpense({ driverId, billDate: '2026-06-01', status: 'approved', amount: '10.25' });
  await server.createExpense({ driverId, billDate: '2026-06-30', status: 'approved', amount: '20.50' });
  await server.createExpense({ driverId, billDate: '2026-06-30', status: 'submitted' });
  await server.createExpense({ driverId, billDate: '2026-07-01', status: 'approved' });

  const { body } = await office.get('/admin/api/reports?month=2026-06');

  expect(body.items).toContainEqual(expect.objectContaining({ driverId, approvedTotal: '30.75' }));
});

it('exports the headings for a month without expenses', async () => {
  const { content } = await office.get('/admin/api/reports/bills.csv?month=2020-01');

  expect(content.toString()).toMatch(/^\ufeff"Bill date",.*"Office comment"\n$/);
});

it('keeps a note with quotes, commas and line breaks in one cell', async () => {
  const note = 'Gate "B",\n=1+1';
  await server.createExpense({ driverId: (await server.createDriver()).id, billDate: '2026-06-10', note });

  const { content } = await office.get('/admin/api/reports/bills.csv?month=2026-06');

  expect(content.toString()).toContain(',"Gate ""B"",\n=1+1",');
});

it('exports the hours of a driver who has since been disabled', async () => {
  const { driver } = await createDriverWithSession();
  await server.updateDriver(driver.id, { active: false });

  const { content } = await office.get('/admin/api/reports/hours.csv?month=2026-06');

  expect(content.toString()).toContain(`"2026-06","${driver.staffId}","${driver.fullName}",1,7.5,0,80\n`);
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('exports the note %s as text', async (note) => {
  await server.createExpense({ driverId: (await server.createDriver()).id, billDate: '2026-06-10', note });

  const { content } = await office.get('/admin/api/reports/bills.csv?month=2026-06');

  expect(content.toString()).toContain(`,"'${note}",`);
});

it('serves a driver while more exports wait than the pool has connections', async () => {
  const { client } = await server.createOffDutyDriver();

  const { exports, profile } = await runDuringTransaction(server, 'lock expenses', async () => {
    const exports = runConcurrently(20, () => office.get('/admin/api/reports/bills.csv?month=2027-01'));
    await waitForBlockedQueries(server, 2);
    return { exports, profile: await client.get('/profile') };
  });

  expect(profile.status).toBe(200);
  // Had the driver waited for a connection, the first exports would have reached their lock timeout.
  expect((await exports).map(({ status }) => status)).toEqual(Array(20).fill(200));
});

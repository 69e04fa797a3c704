import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { HOUR_MS, MINUTE_MS } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

async function createOfflinePhone() {
  const scenario = await server.createOnDutyDriver({ startOdometerKm: 1005 });
  const phone = await startTestPhone(server, scenario.login);
  phone.setNetwork('offline');
  return { ...scenario, phone };
}

function selectBreaks(sessionId: string) {
  return server.runSql('select * from break_periods where session_id = $1', [sessionId]);
}

async function selectSession(sessionId: string) {
  return (await server.runSql('select * from duty_sessions where id = $1', [sessionId]))[0];
}

describe('offline duty actions', () => {
  it('shows a break at once', async () => {
    const { phone } = await createOfflinePhone();

    await phone.account.duty.startBreak();

    expect(phone.account.duty.store.getState().session?.state).toBe('break');
  });

  it('stays off duty after a restart while End duty is unsent', async () => {
    const { phone } = await createOfflinePhone();

    await phone.account.duty.endDuty(1085);
    await phone.restart();

    expect(phone.account.duty.store.getState().session).toBeNull();
  });

  it('stores each action with the time at which it occurred', async () => {
    const { phone, session } = await createOfflinePhone();
    await phone.account.duty.startBreak();
    await phone.account.duty.endBreak();
    await phone.account.duty.endDuty(1085);
    const expectedTimes = phone.account.outbox.entries.getState().map((entry) => new Date(entry.occurredAt));

    await phone.reconnect();

    const [breakPeriod] = await selectBreaks(session.id);
    const { ended_at: sessionEnd } = await selectSession(session.id);
    expect([breakPeriod.started_at, breakPeriod.ended_at, sessionEnd]).toEqual(expectedTimes);
  });

  it('queues one entry for a double tap', async () => {
    const { phone } = await createOfflinePhone();

    await Promise.allSettled([phone.account.duty.startBreak(), phone.account.duty.startBreak()]);

    expect(phone.account.outbox.entries.getState()).toHaveLength(1);
  });

  it('refuses End duty during a break', async () => {
    const { phone } = await createOfflinePhone();
    await phone.account.duty.startBreak();

    await expect(phone.account.duty.endDuty(1085)).rejects.toThrow('Resume from your break first.');
  });

  it('does not show an action that could not be stored', async () => {
    const { phone } = await createOfflinePhone();
    phone.adapters.keyValueStore.setWriteError(new Error('Disk is full'));

    await expect(phone.account.duty.startBreak()).rejects.toThrow('Disk is full');

    expect(phone.account.duty.store.getState().session?.state).toBe('online');
  });

  it('says "Connection needed" at the first step of a duty start', async () => {
    const { phone, vehicle } = await createOfflinePhone();

    await expect(phone.account.duty.lookUpVehicle(vehicle.qrCode)).rejects.toThrow('Connection needed');
  });

  it('sends a pending End duty before it looks up the next vehicle', async () => {
    const { phone, vehicle } = await createOfflinePhone();
    await phone.account.duty.endDuty(1085);
    await expect(phone.account.outbox.drain()).rejects.toThrow();

    phone.setNetwork('online');

    expect((await phone.account.duty.lookUpVehicle(vehicle.qrCode)).lastOdometerKm).toBe(1085);
  });
});

describe.each(['lost_response', 'server_error', 'captive_portal'] as const)('network mode %s', (mode) => {
  it('keeps the entry and applies it once on a later attempt', async () => {
    const { phone, session } = await createOfflinePhone();
    phone.setNetwork(mode);
    await phone.account.duty.startBreak();
    await expect(phone.account.outbox.drain()).rejects.toThrow();

    await phone.reconnect();

    expect(await selectBreaks(session.id)).toHaveLength(1);
    expect(phone.account.notices.store.getState()).toEqual([]);
  });
});

describe('a rejected End duty', () => {
  async function createRejectedPhone() {
    const { phone, session } = await createOfflinePhone();
    await phone.account.duty.endDuty(1010);
    await server.updateSession(session.id, { startOdometerKm: 1050 });
    await phone.reconnect();
    await phone.restart();
    return phone;
  }

  it('is explained in a notice that survives a restart', async () => {
    const phone = await createRejectedPhone();

    expect(phone.account.notices.store.getState()).toMatchObject([{ title: 'End duty was not accepted' }]);
  });

  it('suspends tracking until the driver continues the duty', async () => {
    const { duty } = (await createRejectedPhone()).account;
    expect(duty.store.getState()).toMatchObject({ session: { state: 'online' }, isTrackingSuspended: true });

    await duty.continueDuty();

    expect(duty.store.getState().isTrackingSuspended).toBe(false);
  });
});

describe('the end of a session', () => {
  it('is explained when the office ended it while the phone was offline', async () => {
    const { phone, session } = await createOfflinePhone();
    await server.updateSession(session.id, { state: 'ended' });

    await phone.reconnect();

    expect(phone.account.notices.store.getState()).toMatchObject([{ title: 'The office ended your duty' }]);
  });

  it('raises no notice when the driver ended it', async () => {
    const phone = await startTestPhone(server, (await server.createOnDutyDriver()).login);

    await phone.account.duty.endDuty(1085);
    await phone.waitUntilSynced();

    expect(phone.account.notices.store.getState()).toEqual([]);
  });

  it("keeps the driver's reading and the office's earlier time", async () => {
    const { phone, session } = await createOfflinePhone();
    const endedAt = new Date(Date.now() - HOUR_MS + MINUTE_MS);
    await server.updateSession(session.id, { endedAt });
    await phone.account.duty.endDuty(1085);

    await phone.reconnect();

    expect(await selectSession(session.id)).toMatchObject({ ended_at: endedAt, end_odometer_km: 1085 });
  });
});

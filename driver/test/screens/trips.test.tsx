/** @jest-environment ./test/support/screenEnvironment.mjs */
import { DAY_MS, DEFAULT_PAGE_SIZE, HOUR_MS } from '@amberlane/contracts';
import { describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { TEST_SALON } from '../../../backend/test/support/testSalon';
import { openTab, pressButton, pressDigits, renderApp, server } from '../support/renderApp';

type TripValues = Partial<Parameters<typeof server.createTrip>[0]>;

/** Opens Trip detail for a new trip of an online driver. */
async function openTrip(values: TripValues = {}, options: Parameters<typeof renderApp>[0] = {}) {
  const { login, driver, session } = await server.createOnDutyDriver();
  const trip = await server.createTrip({ ...values, driverId: driver.id });
  const app = await renderApp({ login, ...options });
  await screen.findByText('Online');
  await act(async () => app.adapters.notifier.pressTripNotification(trip.id));
  await screen.findByRole('button', { name: 'Call the office' });
  return { ...app, trip, session };
}

describe('Trips', () => {
  it('shows the time, areas, passenger type and status in a row', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    const scheduledAt = new Date('2026-03-02T10:15:00+04:00');
    await server.createTrip({ driverId: driver.id, scheduledAt, status: 'completed' });
    await renderApp({ login });

    await openTab('Trips');
    await openTab('Completed');

    const name = '10:15, Jumeirah 1 to Dubai Marina, Technician, Completed';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('puts the upcoming trips of one day under one heading', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    const values = { driverId: driver.id, scheduledAt: new Date(Date.now() + DAY_MS) };
    await Promise.all([server.createTrip(values), server.createTrip(values)]);
    await renderApp({ login });
    await openTab('Trips');

    await pressButton('See upcoming trips');

    expect(await screen.findAllByText('Assigned')).toHaveLength(2);
    expect(screen.getAllByRole('heading', { name: 'Tomorrow' })).toHaveLength(1);
  });

  it('marks an assigned trip whose time has passed as overdue', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    await server.createTrip({ driverId: driver.id, scheduledAt: new Date(Date.now() - HOUR_MS) });
    await renderApp({ login });

    await openTab('Trips');

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('requests the next page of completed trips', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    const values = { driverId: driver.id, status: 'completed' } as const;
    await Promise.all(Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, () => server.createTrip(values)));
    const { proxy } = await renderApp({ login });
    await openTab('Trips');
    await openTab('Completed');

    await pressButton('Load more');

    await waitFor(() =>
      expect(proxy.requestLog).toContainEqual(expect.stringContaining('scope=completed&cursor=')),
    );
  });

  it('recovers from a failed first load through Retry', async () => {
    const { login } = await server.createOffDutyDriver();
    const { proxy } = await renderApp({ login, networkMode: 'offline' });
    await openTab('Trips');
    await screen.findByText('Could not load your trips');

    proxy.setMode('online');
    await pressButton('Retry');

    expect(await screen.findByText('No trips today')).toBeOnTheScreen();
  });
});

describe('Trip detail', () => {
  it("shows the addresses, the passenger's first name and count, and the notes", async () => {
    const { trip } = await openTrip({
      passengerName: 'Mariam Aziz',
      passengerCount: 2,
      notes: 'Two kit cases',
    });

    for (const text of [trip.pickupAddress, trip.dropAddress, 'Mariam', '2 passengers', 'Two kit cases']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('draws the pin diagram where there is no map', async () => {
    await openTrip({ pickupLat: 25, pickupLon: 55, dropLat: 25.1, dropLon: 55 });

    expect(screen.getByText('11.1 km apart')).toBeOnTheScreen();
  });

  it("passes both pins to the device's map", async () => {
    await openTrip(
      { pickupLat: 25.1, dropLat: 25.2 },
      { TripMap: ({ pickup, drop }) => <Text>{`Map ${pickup.lat} ${drop.lat}`}</Text> },
    );

    expect(screen.getByText('Map 25.1 25.2')).toBeOnTheScreen();
  });

  it.each([
    ['assigned', 'pickup', { lat: 25.1, lon: 55.1 }],
    ['in_progress', 'drop', { lat: 25.2, lon: 55.2 }],
  ] as const)('navigates an %s trip to its %s', async (status, _endpoint, destination) => {
    const { adapters } = await openTrip({
      status,
      pickupLat: 25.1,
      pickupLon: 55.1,
      dropLat: 25.2,
      dropLon: 55.2,
    });

    await pressButton('Navigate');

    expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'directions', destination }]);
  });

  it('says so when no maps app opens', async () => {
    const { adapters } = await openTrip();
    adapters.links.setHandlerInstalled(false);

    await pressButton('Navigate');

    expect(await screen.findByText('No maps app could be opened on this phone.')).toBeOnTheScreen();
  });

  it('disables Start trip on break, with the reason', async () => {
    const { login, driver } = await server.createOnDutyDriver({ state: 'break' });
    await server.createTrip({ driverId: driver.id });
    await renderApp({ login });

    await pressButton('Next trip');

    expect(await screen.findByText('Resume from your break first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  it('offers no action on a cancelled trip', async () => {
    await openTrip({ status: 'cancelled' });

    expect(screen.getByText('The office cancelled this trip.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Start trip|Navigate/ })).not.toBeOnTheScreen();
  });

  it('explains a trip that the office reassigns while it is open', async () => {
    const { trip } = await openTrip();

    await server.updateTrip(trip.id, { driverId: (await server.createDriver()).id });

    expect(await screen.findByText('This trip is no longer yours')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it('clears a wrong code and counts the remaining tries', async () => {
    const { adapters } = await openTrip();
    await pressButton('Start trip');

    await pressDigits('1111');

    expect(await screen.findByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
    expect(adapters.haptics.getPlayedPatterns()).toContain('error');
  });

  it('lets the driver delete a mistyped digit', async () => {
    await openTrip({ startCode: '0042' });
    await pressButton('Start trip');

    await pressDigits('009');
    await pressButton('Delete');
    await pressDigits('42');

    expect(await screen.findByText('Trip started')).toBeOnTheScreen();
  });

  it('accepts the finish code while the network is stalled', async () => {
    const { trip, setNetworkMode } = await openTrip({ status: 'in_progress' });
    await pressButton('Finish trip');
    await setNetworkMode('stalled');

    await pressDigits(trip.finishCode);

    expect(await screen.findByText('Trip completed')).toBeOnTheScreen();
  });

  it('returns to the tabs from the confirmation of a finished trip', async () => {
    const { trip } = await openTrip({ status: 'in_progress' });
    await pressButton('Finish trip');
    await pressDigits(trip.finishCode);

    await pressButton('Trip completed');

    expect(await screen.findByText('All trips done')).toBeOnTheScreen();
  });

  it('replaces the keypad with Call office after the fifth wrong code', async () => {
    const { adapters } = await openTrip({ codeAttempts: 4 });
    await pressButton('Start trip');

    await pressDigits('1111');
    await pressButton('Call office');

    expect(screen.queryByRole('button', { name: '1' })).not.toBeOnTheScreen();
    expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'phone', phoneNumber: TEST_SALON.officePhone }]);
  });

  it('stops accepting a code when the office cancels the trip', async () => {
    const { trip } = await openTrip();
    await pressButton('Start trip');

    await server.updateTrip(trip.id, { status: 'cancelled' });

    expect(await screen.findByText("You can't enter a code now")).toBeOnTheScreen();
  });

  it('reports a correct code that could not be stored', async () => {
    const { trip, adapters } = await openTrip();
    await pressButton('Start trip');
    adapters.keyValueStore.setWriteError(new Error('Disk full'));

    await pressDigits(trip.startCode);

    expect(await screen.findByText('Something went wrong on this phone. Try again.')).toBeOnTheScreen();
  });
});

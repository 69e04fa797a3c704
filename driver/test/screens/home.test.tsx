/** @jest-environment ./test/support/screenEnvironment.mjs */
import { addDays, HOUR_MS, MAX_CODE_ATTEMPT_COUNT } from '@amberlane/contracts';
import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { getSalonToday } from '../../../backend/test/support/testSalon';
import { openTab, pressButton, pressDigits, renderApp, server } from '../support/renderApp';

describe('duty panel', () => {
  it('offers Start duty while off duty', async () => {
    await renderApp(await server.createOffDutyDriver());

    expect(await screen.findByText('Off duty')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start duty' })).toBeEnabled();
  });

  it('offers only Resume after Break', async () => {
    await renderApp(await server.createOnDutyDriver());

    await pressButton('Break');

    expect(await screen.findByText('On break')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End duty' })).not.toBeOnTheScreen();
  });

  it('returns to Online after Resume', async () => {
    await renderApp(await server.createOnDutyDriver({ state: 'break' }));

    await pressButton('Resume');

    expect(await screen.findByText('Online')).toBeOnTheScreen();
  });

  it('disables Break and End duty during a trip, with the reason', async () => {
    const { login, driver } = await server.createOnDutyDriver();
    await renderApp({ login });
    // The double tap guard also disables the buttons, so it must expire first.
    await screen.findByRole('button', { name: 'End duty', disabled: false });

    await server.createTrip({ driverId: driver.id, status: 'in_progress' });

    expect(await screen.findByText('Finish your current trip first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Break' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'End duty' })).toBeDisabled();
  });

  it('finishes the trip in progress', async () => {
    const { login, driver } = await server.createOnDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id, status: 'in_progress' });
    await renderApp({ login });

    await pressButton('Finish trip');
    await pressDigits(trip.finishCode);

    expect(await screen.findByText('All trips done')).toBeOnTheScreen();
  });

  it('counts a break taken offline as waiting to send', async () => {
    const { setNetworkMode } = await renderApp(await server.createOnDutyDriver());
    await screen.findByText('No trips today');
    await screen.findByText('Online');
    await setNetworkMode('offline');

    await pressButton('Break');

    expect(await screen.findByText('1 change waiting to send')).toBeOnTheScreen();
  });

  it('reports a break that could not be stored', async () => {
    const { adapters } = await renderApp(await server.createOnDutyDriver());
    await screen.findByText('Online');
    adapters.keyValueStore.setWriteError(new Error('Disk full'));

    await pressButton('Break');

    expect(await screen.findByText('Something went wrong on this phone. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('shares location after a rejected End duty only once the driver continues', async () => {
    const { login, session } = await server.createOnDutyDriver();
    const { setNetworkMode } = await renderApp({ login });
    await pressButton('End duty');
    await setNetworkMode('offline');
    await pressDigits('1085');
    await pressButton('End duty');
    await pressButton('Done');
    await server.updateSession(session.id, { startOdometerKm: 1100 });
    await setNetworkMode('online');
    await screen.findByText('Your location is not being shared');

    await pressButton('Continue duty');

    expect(await screen.findByText('Sharing your location with the office')).toBeOnTheScreen();
  });

  it('advances the timer without re-rendering the panel around it', async () => {
    const { adapters, services } = await renderApp(await server.createOnDutyDriver());
    await screen.findByText('1h 00m');
    const previousLabelProps = screen.getByText(/^On duty since/).props;

    jest.spyOn(services.clock, 'getNowMs').mockReturnValue(Date.now() + HOUR_MS + 2000);
    act(() => adapters.appLifecycle.setActive(false));

    expect(screen.getByText('2h 00m')).toBeOnTheScreen();
    expect(screen.getByText(/^On duty since/).props).toBe(previousLabelProps);
  });
});

describe('trip card and tiles', () => {
  it('prefers the trip in progress to an earlier assigned trip', async () => {
    const { login, driver } = await server.createOnDutyDriver();
    await server.createTrip({ driverId: driver.id, pickupArea: 'Al Barsha' });
    await server.createTrip({ driverId: driver.id, pickupArea: 'Deira', status: 'in_progress' });

    await renderApp({ login });

    expect(await screen.findByRole('button', { name: 'Current trip' })).toHaveTextContent(/Deira/);
  });

  it('marks a locked trip', async () => {
    const { login, driver } = await server.createOnDutyDriver();
    await server.createTrip({ driverId: driver.id, codeAttempts: MAX_CODE_ATTEMPT_COUNT });

    await renderApp({ login });

    expect(await screen.findByRole('button', { name: 'Next trip' })).toHaveTextContent(/Locked/);
  });

  it('leaves cancelled trips out of the trip count', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    await server.createTrip({ driverId: driver.id, status: 'completed' });
    await server.createTrip({ driverId: driver.id, status: 'cancelled' });
    await server.createTrip({ driverId: driver.id });

    await renderApp({ login });

    expect(await screen.findByRole('button', { name: '1 of 2 trips done' })).toBeOnTheScreen();
  });

  it('counts office decisions on the bills tile and on the tab', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    await server.createExpense({ driverId: driver.id, status: 'approved', isUnread: true });
    await server.createExpense({ driverId: driver.id });

    await renderApp({ login });

    expect(await screen.findByRole('button', { name: '1 unread bill' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Bills, 1 unread' })).toBeOnTheScreen();
  });

  it('leads from an empty day to the upcoming trips', async () => {
    await renderApp(await server.createOffDutyDriver());

    await pressButton('No trips today');

    expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeSelected();
  });
});

describe('notices', () => {
  it.each([
    [21, 'Your visa expires in 21 days'],
    [0, 'Your visa expires today'],
    [-1, 'Your visa has expired'],
  ])('reports a document that expires in %i days', async (dayCount, expectedText) => {
    const { login, driver } = await server.createOffDutyDriver();
    await server.createDocument({
      driverId: driver.id,
      type: 'visa',
      expiry: addDays(getSalonToday(), dayCount),
    });

    await renderApp({ login });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Trips', 'Talk', 'Bills', 'Profile'])('displays a notice on the %s tab', async (tabName) => {
    const { login, session } = await server.createOnDutyDriver();
    await renderApp({ login });
    await screen.findByText('Online');
    await openTab(tabName);

    await server.updateSession(session.id, { state: 'ended', endedAt: new Date() });

    expect(await screen.findByText('The office ended your duty')).toBeOnTheScreen();
  });

  it('removes a notice when the driver dismisses it', async () => {
    const { login, session } = await server.createOnDutyDriver();
    await renderApp({ login });
    await screen.findByText('Online');
    await server.updateSession(session.id, { state: 'ended', endedAt: new Date() });
    await screen.findByText('The office ended your duty');

    await pressButton('Dismiss');

    expect(screen.queryByText('The office ended your duty')).not.toBeOnTheScreen();
  });
});

describe('failed first load', () => {
  it('claims neither a duty state nor an empty day', async () => {
    const { login } = await server.createOnDutyDriver();

    await renderApp({ login, networkMode: 'offline' });

    expect(await screen.findByText('Could not check your duty')).toBeOnTheScreen();
    expect(await screen.findByText('Could not load your day')).toBeOnTheScreen();
    expect(screen.queryByText('Off duty')).not.toBeOnTheScreen();
  });
});

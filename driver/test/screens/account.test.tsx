/** @jest-environment ./test/support/screenEnvironment.mjs */
import { addDays, addMonths, formatMonth, getLocalMonth, getMonthRange, HOUR_MS } from '@amberlane/contracts';
import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getSalonToday, TEST_SALON } from '../../../backend/test/support/testSalon';
import { createFakeAdapters } from '../support/fakes/createFakeAdapters';
import { openTab, pressButton, pressDigits, renderApp, server } from '../support/renderApp';

async function submitSignIn({ identifier, password }: { identifier: string; password: string }) {
  fireEvent.changeText(await screen.findByLabelText('Phone number or staff ID'), identifier);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

describe('launch', () => {
  it('hides the splash screen once the first screen is ready', async () => {
    const { adapters } = await renderApp();

    await screen.findByText('Sign in to start your day.');

    expect(adapters.appLifecycle.isSplashScreenVisible()).toBe(false);
  });

  it('recovers through Retry when storage could not be read', async () => {
    const adapters = createFakeAdapters();
    const getItem = jest.spyOn(adapters.keyValueStore, 'getItem').mockRejectedValue(new Error('I/O error'));
    await renderApp({ adapters });
    await screen.findByText('Amberlane could not start');

    getItem.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Sign in to start your day.')).toBeOnTheScreen();
  });
});

describe('Sign-in', () => {
  it('opens Home with valid credentials', async () => {
    const { login } = await server.createOffDutyDriver({ fullName: 'Rashid Malik' });
    await renderApp();

    await submitSignIn(login);

    expect(await screen.findByRole('heading', { name: 'Rashid' })).toBeOnTheScreen();
  });

  it('names each empty field without sending a request', async () => {
    const { proxy } = await renderApp();

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your phone number or staff ID')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(proxy.requestLog).toEqual([]);
  });

  it('keeps the identifier after a wrong password', async () => {
    const { login } = await server.createOffDutyDriver();
    await renderApp();

    await submitSignIn({ ...login, password: 'incorrect' });

    expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(login.identifier)).toBeOnTheScreen();
  });

  it('lets a disabled account call the office', async () => {
    const { login } = await server.createOffDutyDriver({ active: false });
    const { adapters } = await renderApp();
    await submitSignIn(login);

    await pressButton('Call office');

    expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'phone', phoneNumber: TEST_SALON.officePhone }]);
  });

  it('says that a connection is needed while offline', async () => {
    const { login } = await server.createOffDutyDriver();
    await renderApp({ networkMode: 'offline' });

    await submitSignIn(login);

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  });

  it('reveals the password on request', async () => {
    await renderApp();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('explains a sign-out that the server caused', async () => {
    const { login, driver } = await server.createOffDutyDriver();
    await renderApp({ login });
    await screen.findByText('Off duty');

    await server.updateDriver(driver.id, { active: false });

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('shows personal, employment, document and vehicle information', async () => {
    const { login, driver, vehicle } = await server.createOffDutyDriver({ employmentStart: '2023-05-03' });
    await server.createDocument({ driverId: driver.id, number: '2204817', expiry: '2099-03-14' });
    await renderApp({ login });

    await openTab('Profile');

    expect(await screen.findByText(driver.phone)).toBeOnTheScreen();
    expect(screen.getByText('3 May 2023')).toBeOnTheScreen();
    expect(screen.getByText(/2204817.*14 Mar 2099/)).toBeOnTheScreen();
    expect(screen.getByText(vehicle.plate)).toBeOnTheScreen();
  });

  it.each([
    [31, 'Valid'],
    [30, '30 days left'],
    [0, 'Last day'],
    [-1, 'Expired'],
  ])('marks a document that expires in %i days as "%s"', async (dayCount, expectedLabel) => {
    const { login, driver } = await server.createOffDutyDriver();
    await server.createDocument({ driverId: driver.id, expiry: addDays(getSalonToday(), dayCount) });
    await renderApp({ login });

    await openTab('Profile');

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the empty state for a month without duty', async () => {
    await renderApp(await server.createOffDutyDriver());

    await openTab('Profile');

    expect(await screen.findByText('No duty this month')).toBeOnTheScreen();
  });

  it('offers no month after the current one', async () => {
    await renderApp(await server.createOffDutyDriver());

    await openTab('Profile');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('shows the figures of the previous month', async () => {
    const month = addMonths(getLocalMonth(Date.now(), TEST_SALON.timeZone), -1);
    const startedAt = getMonthRange(month, TEST_SALON.timeZone).start;
    const endedAt = new Date(startedAt.getTime() + 2.5 * HOUR_MS);
    await renderApp(
      await server.createOnDutyDriver({ state: 'ended', startedAt, endedAt, endOdometerKm: 2255 }),
    );
    await openTab('Profile');

    await pressButton('Previous month');

    expect(screen.getByText(formatMonth(month))).toBeOnTheScreen();
    expect(await screen.findByLabelText('km: 1,250')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours: 2.5')).toBeOnTheScreen();
  });

  it('reports a month that failed to load instead of showing it as empty', async () => {
    const { setNetworkMode } = await renderApp(await server.createOffDutyDriver());
    await openTab('Profile');
    await setNetworkMode('offline');

    await pressButton('Previous month');

    expect(await screen.findByText('Could not load this month')).toBeOnTheScreen();
    expect(screen.queryByText('No duty this month')).not.toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('is blocked on duty, with the reason', async () => {
    await renderApp(await server.createOnDutyDriver());

    await openTab('Profile');

    expect(await screen.findByText('End duty before you sign out.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  });

  it('returns to Sign-in after confirmation', async () => {
    await renderApp(await server.createOffDutyDriver());
    await openTab('Profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByText('Sign in to start your day.')).toBeOnTheScreen();
  });

  it('warns about an unsent End duty', async () => {
    const { setNetworkMode } = await renderApp(await server.createOnDutyDriver());
    await pressButton('End duty');
    await setNetworkMode('offline');
    await pressDigits('1085');
    await pressButton('End duty');
    await pressButton('Done');
    await openTab('Profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/^Not sent yet: 1 change/)).toBeOnTheScreen();
  });
});

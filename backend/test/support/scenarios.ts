import type { Config } from '../../src/config/environment';
import type { dispatchers, drivers, dutySessions } from '../../src/models';
import { issueToken } from '../../src/services/tokens';
import { createApiClient } from './apiClient';
import type { Factories, Values } from './factories';

type DriverValues = Values<typeof drivers> & { password?: string };

/** Each scenario has its own accounts, so tests can share a server. A later sign-in revokes its `token`. */
export function createScenarios(baseUrl: string, config: Config, factories: Factories) {
  /** An enrolled driver with an assigned vehicle whose last reading is 1000. */
  async function createOffDutyDriver(driverValues: DriverValues = {}) {
    const driver = await factories.createDriver(driverValues);
    const vehicle = await factories.createVehicle({ driverId: driver.id });
    await factories.createEnrolmentPhoto({ driverId: driver.id });
    const token = issueToken(config, 'driver', driver);
    const login = { identifier: driver.staffId, password: driver.password };
    return { driver, vehicle, login, token, client: createApiClient(baseUrl, token) };
  }

  /** A driver who has been online for an hour, from a reading of 1005. */
  async function createOnDutyDriver(
    sessionValues: Values<typeof dutySessions> = {},
    driverValues: DriverValues = {},
  ) {
    const scenario = await createOffDutyDriver(driverValues);
    const session = await factories.createSession({
      driverId: scenario.driver.id,
      vehicleId: scenario.vehicle.id,
      ...sessionValues,
    });
    if (session.state === 'break') await factories.createBreakPeriod({ sessionId: session.id });
    return { ...scenario, session };
  }

  async function createSignedInDispatcher(values: Values<typeof dispatchers> = {}) {
    const dispatcher = await factories.createDispatcher(values);
    const token = issueToken(config, 'dispatcher', dispatcher);
    return { dispatcher, token, client: createApiClient(baseUrl, token) };
  }

  return { createOffDutyDriver, createOnDutyDriver, createSignedInDispatcher };
}

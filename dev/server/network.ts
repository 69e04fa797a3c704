import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { ConfigurationError } from '@amberlane/backend/src/config/environment';
import getPort, { portNumbers } from 'get-port';

const PORT_RANGE_SIZE = 20;

export function findFreePort(firstPort: number): Promise<number> {
  return getPort({ port: portNumbers(firstPort, firstPort + PORT_RANGE_SIZE) });
}

export function getLanAddress(): string {
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const address = process.env.LAN_ADDRESS || externalInterface?.address;
  if (!address) {
    throw new ConfigurationError(
      "This computer has no LAN address. Connect it to the phone's network, or set LAN_ADDRESS.",
    );
  }
  if (!isIPv4(address))
    throw new ConfigurationError(`LAN_ADDRESS must be an IPv4 address; received "${address}".`);
  return address;
}

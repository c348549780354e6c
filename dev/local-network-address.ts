import { networkInterfaces } from 'node:os';

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

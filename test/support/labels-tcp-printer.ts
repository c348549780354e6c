import { once } from 'node:events';
import { createConnection, createServer, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { PrinterAddress } from '@phone-shop/mobile/services';
import { createPrinterConnection } from '../../apps/mobile/src/adapters/printer-connection';

const LOOPBACK_HOST = '127.0.0.1';

/** Listens on loopback for one connection. */
export async function startTcpPrinter() {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  const acceptedSocket = new Promise<Socket>((resolve) => server.once('connection', resolve));
  server.once('connection', () => server.close());
  await once(server, 'listening');

  return {
    address: { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port },
    /** Resolves when the client closes the connection. */
    readReceivedBytes: async () => buffer(await acceptedSocket),
    resetConnection: async () => once((await acceptedSocket).resetAndDestroy(), 'close'),
    stopListening: () => once(server.close(), 'close'),
  };
}

/** Runs the app's connection code over a Node socket. */
export function openTcpConnection({ host, port }: PrinterAddress) {
  return createPrinterConnection(createConnection({ host, port }));
}

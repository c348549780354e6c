import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { getWorkerDatabaseUrl } from '../../support/test-server';

/** Starts a loopback TCP proxy to the test database, so that an outage affects only one test. */
export async function startDatabaseProxy() {
  const url = new URL(getWorkerDatabaseUrl());
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    environment: { DATABASE_URL: url.href },
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}

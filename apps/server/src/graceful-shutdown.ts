import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 20;
const GRACE_PERIOD_MS = 5000;

/**
 * Lets running requests finish when the app closes. Node closes only the connections that are idle
 * at that instant, and would wait for the keep-alive timeout of all the others.
 */
export function registerGracefulShutdown(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    app.server.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  app.addHook('preClose', (done) => {
    if (app.server.listening) {
      const idleTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
      const graceTimer = setTimeout(() => app.server.closeAllConnections(), GRACE_PERIOD_MS);
      app.server.once('close', () => {
        clearInterval(idleTimer);
        clearTimeout(graceTimer);
      });
    }
    done();
  });
}

import { withTimeout } from '@phone-shop/sync';
import type { PrinterConnection } from '../services';

export const CONNECT_TIMEOUT_MS = 5000;
const WRITE_TIMEOUT_MS = 30_000;

/** The methods that react-native-tcp-socket has in common with Node's `net.Socket`. */
interface PrinterSocket {
  on(event: 'connect' | 'error' | 'end' | 'close', listener: (cause?: unknown) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: (error?: Error | null) => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

/** Resolves when `socket`, which must still be connecting, has connected. */
export async function createPrinterConnection(socket: PrinterSocket): Promise<PrinterConnection> {
  // react-native-tcp-socket omits the callback of a pending write when the socket fails.
  const disconnection = new Promise<never>((_resolve, reject) => {
    socket.on('error', (cause) => reject(new Error('The printer socket failed', { cause })));
    socket.on('close', () => reject(new Error('The printer socket is closed')));
  });

  async function waitForOperation(operation: Promise<unknown>, timeoutMs: number): Promise<void> {
    try {
      await withTimeout(Promise.race([disconnection, operation]), timeoutMs);
    } catch (error) {
      socket.destroy();
      throw error;
    }
  }

  function writeToSocket(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
    });
  }

  // On Android, writing to a closed socket throws in native code unless it was destroyed first.
  socket.on('end', () => socket.destroy());
  socket.on('close', () => socket.destroy());

  await waitForOperation(
    new Promise((resolve) => socket.on('connect', resolve)),
    CONNECT_TIMEOUT_MS,
  );
  return {
    writeBytes: (bytes) => waitForOperation(writeToSocket(bytes), WRITE_TIMEOUT_MS),
    close: () => void socket.end(),
  };
}

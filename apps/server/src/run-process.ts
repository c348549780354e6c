import { StartupError } from './environment';

/** Runs an entry point: prints a `StartupError` as one line, and closes on SIGINT or SIGTERM. */
export async function runProcess(
  startServer: () => Promise<{ close(): Promise<unknown> }>,
): Promise<void> {
  try {
    const server = await startServer();
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => void server.close());
    }
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

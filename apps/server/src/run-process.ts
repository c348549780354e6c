import { StartupError } from './environment';

function exitWithError(error: unknown): never {
  const isListenError = error instanceof Error && 'syscall' in error && error.syscall === 'listen';
  console.error(error instanceof StartupError || isListenError ? error.message : error);
  process.exit(1);
}

/** Runs an entry point. An error that the operator can fix is printed as one line. */
export async function runProcess(runCommand: () => Promise<void>): Promise<void> {
  try {
    await runCommand();
  } catch (error) {
    exitWithError(error);
  }
}

export function closeOnSignal(server: { close(): Promise<unknown> }): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // A retry timer of the job queue would otherwise keep the closed process alive.
    process.once(signal, () => void server.close().then(() => process.exit(0), exitWithError));
  }
}

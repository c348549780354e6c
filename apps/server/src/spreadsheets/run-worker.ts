import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { DomainError } from '@phone-shop/domain';

const WORKER_TIMEOUT_MS = 90_000;
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

interface WorkerTask {
  url: URL;
  workerData: unknown;
  maxHeapMegabytes: number;
}

let previousTask: Promise<unknown> = Promise.resolve();

async function executeTask<Result>({
  url,
  workerData,
  maxHeapMegabytes,
}: WorkerTask): Promise<Result> {
  const worker = new Worker(url, {
    workerData,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [result] = (await once(worker, 'message', { signal })) as [Result];
    return result;
  } catch (error) {
    if (LIMIT_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) {
      throw new DomainError(
        'PAYLOAD_TOO_LARGE',
        `The worker exceeds maxHeapMegabytes=${maxHeapMegabytes} or timeoutMs=${WORKER_TIMEOUT_MS}`,
      );
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Returns the first message of a worker thread. The spreadsheet libraries are synchronous and hold
 * a whole file in memory, so they run outside the event loop, one task at a time.
 */
export function runWorker<Result>(task: WorkerTask): Promise<Result> {
  const result = previousTask.then(() => executeTask<Result>(task));
  previousTask = Promise.allSettled([result]).then(() => undefined);
  return result;
}

import {
  DomainError,
  type Account,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type WaitForChangeRequest,
  type WaitForChangeResponse,
} from '@phone-shop/domain';

/** Each method rejects with a `DomainError`. A network failure has the code `SERVICE_UNAVAILABLE`. */
export interface SyncTransport {
  getAccount(): Promise<Account>;
  push(request: PushRequest): Promise<PushResponse>;
  pull(request: PullRequest): Promise<PullResponse>;
  waitForChange(request: WaitForChangeRequest, signal: AbortSignal): Promise<WaitForChangeResponse>;
}

function sendUnlessAborted<Response>(
  sendRequest: () => Promise<Response>,
  signal: AbortSignal,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    function rejectRequest(): void {
      reject(new DomainError('SERVICE_UNAVAILABLE', 'The sync client is disconnected'));
    }

    if (signal.aborted) {
      rejectRequest();
      return;
    }
    signal.addEventListener('abort', rejectRequest);
    sendRequest()
      .finally(() => signal.removeEventListener('abort', rejectRequest))
      .then(resolve, reject);
  });
}

/** Once `signal` aborts, the request in flight and every later one fail at once. */
export function createAbortableTransport(
  transport: SyncTransport,
  signal: AbortSignal,
): SyncTransport {
  return {
    getAccount: () => sendUnlessAborted(() => transport.getAccount(), signal),
    push: (request) => sendUnlessAborted(() => transport.push(request), signal),
    pull: (request) => sendUnlessAborted(() => transport.pull(request), signal),
    waitForChange: (request, longPollSignal) =>
      sendUnlessAborted(() => transport.waitForChange(request, longPollSignal), signal),
  };
}

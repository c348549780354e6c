import type {
  Account,
  PullRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  WaitForChangeRequest,
  WaitForChangeResponse,
} from '@phone-shop/domain';

/** Each method rejects with a `DomainError`. A network failure has the code `SERVICE_UNAVAILABLE`. */
export interface SyncTransport {
  getAccount(): Promise<Account>;
  push(request: PushRequest): Promise<PushResponse>;
  pull(request: PullRequest): Promise<PullResponse>;
  waitForChange(request: WaitForChangeRequest, signal: AbortSignal): Promise<WaitForChangeResponse>;
}

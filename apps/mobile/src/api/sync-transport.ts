import { DomainError } from '@phone-shop/domain';
import type { SyncTransport } from '@phone-shop/sync';
import type { ApiClient } from './api-client';
import { getErrorCode } from './errors';

function throwDomainError(cause: unknown): never {
  const code = getErrorCode(cause);
  throw new DomainError(code, `Sync request failed with code=${code}`, { cause });
}

export function createSyncTransport(api: ApiClient): SyncTransport {
  return {
    getAccount: () => api.account.get.query().catch(throwDomainError),
    push: (request) => api.sync.push.mutate(request).catch(throwDomainError),
    pull: (request) => api.sync.pull.query(request).catch(throwDomainError),
    waitForChange: (request, signal) =>
      api.sync.waitForChange.query(request, { signal }).catch(throwDomainError),
  };
}

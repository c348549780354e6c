import { DomainError, isErrorCode, type ErrorCode } from '@phone-shop/domain';
import type { ServerRouter } from '@phone-shop/server';
import { isTRPCClientError } from '@trpc/client';

/** Classifies an error from an API call or a local operation. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof DomainError) {
    return error.code;
  }
  if (isTRPCClientError<ServerRouter>(error)) {
    // A response without the server's error body comes from the network, a proxy or a timeout.
    const code = error.data?.code;
    return isErrorCode(code) ? code : 'SERVICE_UNAVAILABLE';
  }
  return 'INTERNAL_ERROR';
}

import { DomainError, ERROR_HTTP_STATUSES, type ErrorCode } from '@phone-shop/domain';
import type { FastifyError, FastifyInstance } from 'fastify';

const HTTP_STATUS_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
};

// JSON-RPC's generic server error. The tRPC client requires a numeric `code`.
const JSON_RPC_ERROR_CODE = -32603;

export interface ErrorBody {
  code: typeof JSON_RPC_ERROR_CODE;
  message: string;
  data: { code: ErrorCode; httpStatus: number };
}

/** `httpStatus` is the status that Fastify or tRPC assigned to an error of its own. */
export function toDomainError(error: Error, httpStatus: number): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (httpStatus >= 500) {
    return new DomainError('INTERNAL_ERROR', 'Internal server error', { cause: error });
  }
  return new DomainError(HTTP_STATUS_ERROR_CODES[httpStatus] ?? 'INVALID_INPUT', error.message);
}

export function toErrorBody({ code, message }: DomainError): ErrorBody {
  return {
    code: JSON_RPC_ERROR_CODE,
    message,
    data: { code, httpStatus: ERROR_HTTP_STATUSES[code] },
  };
}

/** Gives errors outside tRPC, such as a rate limit or an HTTP route's refusal, the same body. */
export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const body = toErrorBody(toDomainError(error, error.statusCode ?? 500));
    if (body.data.httpStatus >= 500) {
      request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
    }
    return reply.code(body.data.httpStatus).send({ error: body });
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new DomainError('NOT_FOUND', 'No route matches the method and the path');
  });
}

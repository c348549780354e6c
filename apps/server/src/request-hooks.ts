import { DomainError } from '@phone-shop/domain';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/** tRPC also accepts a multipart body, which it buffers without applying the body limit. */
export function requireJsonBody(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  const contentType = request.headers['content-type'];
  if (contentType === undefined || contentType.startsWith('application/json')) {
    done();
  } else {
    done(new DomainError('INVALID_INPUT', 'Content-Type must be application/json'));
  }
}

/** Omits the query string, which can hold a customer's name, phone number or ID number. */
export function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  const fields = {
    method: request.method,
    path: request.url.split('?')[0],
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  };
  request.log[reply.statusCode < 400 ? 'debug' : 'info'](fields, 'Request completed');
  done();
}

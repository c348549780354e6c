import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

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

import { ERROR_HTTP_STATUSES } from '@phone-shop/domain';
import { fastifyTRPCPlugin, type FastifyTRPCPluginOptions } from '@trpc/server/adapters/fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../server-context';
import { operationRouter } from './operation-router';
import { serverRouter } from './server-router';
import { mergeRouters, unwrapTrpcError } from './trpc';

export const apiRouter = mergeRouters(serverRouter, operationRouter);

/** tRPC replies with a stream, which has no length, so even a small body would be compressed. */
async function bufferResponse(
  _request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  if (!(payload instanceof Response)) {
    return payload;
  }
  reply.code(payload.status).type('application/json').header('cache-control', 'no-store');
  return payload.text();
}

export function registerApi(app: FastifyInstance, server: ServerContext): void {
  const options: FastifyTRPCPluginOptions<typeof apiRouter> = {
    prefix: '/trpc',
    trpcOptions: {
      router: apiRouter,
      // A batch would count as one request against the rate limit.
      allowBatching: false,
      // Lets a query be sent as POST, which keeps its input out of proxy logs.
      allowMethodOverride: true,
      createContext: ({ req }) => ({
        server,
        authorizationHeader: req.headers.authorization,
        clientAddress: req.ip,
      }),
      onError({ error, path }) {
        const domainError = unwrapTrpcError(error);
        if (ERROR_HTTP_STATUSES[domainError.code] >= 500) {
          server.logger.error({ err: domainError.cause ?? domainError, path }, 'Operation failed');
        }
      },
    },
  };
  app.addHook('onSend', bufferResponse);
  app.register(fastifyTRPCPlugin, options);
}

import { DomainError, isMutationName, isQueryName } from '@phone-shop/domain';
import { getTRPCErrorFromUnknown, type AnyTRPCProcedure } from '@trpc/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../server-context';
import { callMutation, callQuery } from './call-operation';
import { toErrorBody } from './errors';
import { serverRouter } from './server-router';
import { unwrapTrpcError } from './trpc';

interface ProcedureRoute {
  Params: { path: string };
  Querystring: { input?: string; batch?: string };
  Body: string | undefined;
}

type UntypedCaller = Record<string, (input: unknown) => Promise<unknown>>;

// The type of `procedures` is nested, but its value is keyed by the dotted path.
const proceduresByPath = new Map(
  Object.entries(serverRouter._def.procedures) as unknown as [string, AnyTRPCProcedure][],
);

export function isMutationPath(path: string): boolean {
  return isMutationName(path) || proceduresByPath.get(path)?._def.type === 'mutation';
}

function parseInput({ method, query, body }: FastifyRequest<ProcedureRoute>): unknown {
  const inputJson = method === 'POST' ? body : query.input;
  try {
    return inputJson ? JSON.parse(inputJson) : undefined;
  } catch {
    throw new DomainError('INVALID_INPUT', 'The input is not valid JSON');
  }
}

function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}

async function callProcedure(
  server: ServerContext,
  request: FastifyRequest<ProcedureRoute>,
  reply: FastifyReply,
): Promise<unknown> {
  // A batch would count as one request against the rate limit.
  if (request.query.batch) {
    throw new DomainError('INVALID_INPUT', 'Batching is not supported');
  }
  const { path } = request.params;
  // A query may also be sent as POST, which keeps its input out of proxy logs.
  if (request.method !== 'POST' && isMutationPath(path)) {
    throw new DomainError('INVALID_INPUT', `path=${path} is a mutation and requires method=POST`);
  }

  const context = {
    server,
    authorizationHeader: request.headers.authorization,
    clientAddress: request.ip,
  };
  // A shared operation has its own schema and permission, so it needs none of tRPC's middleware.
  if (isQueryName(path)) {
    return callQuery(context, path, parseInput(request));
  }
  if (isMutationName(path)) {
    return callMutation(context, path, parseInput(request));
  }
  if (!proceduresByPath.has(path)) {
    throw new DomainError('NOT_FOUND', `path=${path} is not a procedure`);
  }
  const signal = createDisconnectSignal(reply);
  const caller = serverRouter.createCaller(context, { signal }) as unknown as UntypedCaller;
  return caller[path]?.(parseInput(request));
}

/**
 * Serves every operation in tRPC's HTTP format. tRPC's Fastify adapter converts each call to a
 * fetch `Request` and a streamed `Response`, which takes more CPU time than most operations.
 */
export function registerApi(app: FastifyInstance, server: ServerContext): void {
  app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    // The default parser refuses the empty body of a call without input.
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      (_request, body, onParsed) => onParsed(null, body),
    );
    scope.route<ProcedureRoute>({
      method: ['GET', 'POST'],
      url: '/trpc/:path',
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        try {
          return { result: { data: await callProcedure(server, request, reply) } };
        } catch (cause) {
          const error = unwrapTrpcError(getTRPCErrorFromUnknown(cause));
          const body = toErrorBody(error);
          if (body.data.httpStatus >= 500) {
            server.logger.error(
              { err: error.cause ?? error, path: request.params.path },
              'Operation failed',
            );
          }
          reply.code(body.data.httpStatus);
          return { error: body };
        }
      },
    });
    done();
  });
}

import {
  assertPermission,
  DomainError,
  idSchema,
  validateInput,
  type InputSchema,
  type RequiredPermission,
} from '@phone-shop/domain';
import { initTRPC, type TRPCError } from '@trpc/server';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import { object } from 'yup';
import { authenticateRequest, getSessionMembershipOrThrow } from '../auth/sessions';
import type { ServerContext } from '../server-context';
import { toDomainError, toErrorBody } from './errors';

export interface RequestContext {
  server: ServerContext;
  authorizationHeader: string | undefined;
  clientAddress: string;
}

interface ProcedureMeta {
  permission: 'public' | 'signedIn' | RequiredPermission;
}

export function unwrapTrpcError(error: TRPCError): DomainError {
  return toDomainError(error.cause ?? error, getHTTPStatusCodeFromError(error));
}

const trpc = initTRPC
  .context<RequestContext>()
  .meta<ProcedureMeta>()
  .create({ errorFormatter: ({ error }) => toErrorBody(unwrapTrpcError(error)) });

export const createRouter = trpc.router;

/** Adapts a yup schema to tRPC. Passed directly, the schema would cast its input. */
export function createParser<Input>(schema: InputSchema<Input>): (value: unknown) => Input {
  return (value) => validateInput(schema, value);
}

export const storeInputSchema = object({ storeId: idSchema.required() });

export const publicProcedure = trpc.procedure.meta({ permission: 'public' });

export const signedInProcedure = trpc.procedure
  .meta({ permission: 'signedIn' })
  .use(async ({ ctx, next }) => {
    const session = await authenticateRequest(ctx.server, ctx.authorizationHeader);
    return next({ ctx: { session } });
  });

/**
 * Requires `meta.permission` in the store that `input.storeId` names. A procedure that writes
 * passes `ctx.access` to `runStoreMutation`, which checks it again under the store lock.
 */
export const storeProcedure = signedInProcedure.use(
  async ({ ctx, meta, path, getRawInput, next }) => {
    const permission = meta?.permission ?? 'public';
    if (permission === 'public' || permission === 'signedIn') {
      throw new DomainError('INTERNAL_ERROR', `path=${path} declares no store permission`);
    }
    const { storeId } = validateInput(storeInputSchema, await getRawInput());
    const { userId } = ctx.session;
    const membership = getSessionMembershipOrThrow(ctx.session, storeId);
    assertPermission(membership, permission);
    return next({ ctx: { membership, access: { storeId, userId, permission } } });
  },
);

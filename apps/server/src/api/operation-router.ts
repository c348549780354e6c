import { randomUUID } from 'node:crypto';
import {
  executeQuery,
  idSchema,
  mutations,
  queries,
  timestampSchema,
  type MutationName,
  type QueryName,
  type SyncedTableName,
} from '@phone-shop/domain';
import type { AnyTRPCProcedure } from '@trpc/server';
import { applyDirectMutation } from '../sync/apply-direct-mutation';
import {
  createParser,
  createRouter,
  signedInProcedure,
  storeInputSchema,
  storeProcedure,
} from './trpc';

const mutationEnvelopeSchema = storeInputSchema.shape({
  mutationId: idSchema,
  occurredAt: timestampSchema,
});

function createQueryProcedure(name: QueryName): AnyTRPCProcedure {
  return storeProcedure
    .meta({ permission: queries[name].permission })
    .input(createParser(storeInputSchema))
    .query(({ ctx, input: { storeId, ...input } }) => {
      const database = ctx.server.database.$pickTables<SyncedTableName>();
      return executeQuery({ database, storeId, membership: ctx.membership }, name, input);
    });
}

// `applyDirectMutation` checks the membership and the permission under the store lock.
function createMutationProcedure(name: MutationName): AnyTRPCProcedure {
  return signedInProcedure
    .meta({ permission: mutations[name].permission })
    .input(createParser(mutationEnvelopeSchema))
    .mutation(({ ctx, input: { storeId, mutationId, occurredAt, ...input } }) =>
      applyDirectMutation(
        ctx.server,
        { storeId, userId: ctx.session.userId },
        {
          id: mutationId ?? randomUUID(),
          name,
          input,
          occurredAt: occurredAt ?? ctx.server.clock.getNow().toISOString(),
        },
      ),
    );
}

const queryNames = Object.keys(queries) as QueryName[];
const mutationNames = Object.keys(mutations) as MutationName[];

/** Serves each shared operation at `/trpc/<name>`, with `storeId` added to its input. */
export const operationRouter = createRouter({
  ...Object.fromEntries(queryNames.map((name) => [name, createQueryProcedure(name)])),
  ...Object.fromEntries(mutationNames.map((name) => [name, createMutationProcedure(name)])),
});

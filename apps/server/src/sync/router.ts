import {
  createTextSchema,
  idSchema,
  MAX_PENDING_ROW_COUNT,
  MAX_PUSH_MUTATION_COUNT,
  nameSchema,
  timestampSchema,
} from '@phone-shop/domain';
import { array, mixed, number, object } from 'yup';
import { createParser, createRouter, signedInProcedure } from '../api/trpc';
import { pullChanges } from './pull';
import { pushMutations } from './push';
import { waitForChange } from './wait-for-change';

const MAX_WATCHED_STORE_COUNT = 200;
const MAX_TABLE_COUNT = 100;
const MAX_INPUT_DEPTH = 16;

// A rejected input is stored as JSON, and serializing unbounded nesting overflows the stack.
function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return maxDepth > 0 && Object.values(value).every((item) => isWithinDepth(item, maxDepth - 1));
}

const versionSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();
const epochSchema = createTextSchema(200);

const pushSchema = object({
  storeId: idSchema.required(),
  storeEpoch: epochSchema.defined(),
  mutations: array(
    object({
      id: idSchema.required(),
      name: nameSchema.required(),
      input: mixed()
        .nullable()
        .test('depth', (input) => isWithinDepth(input, MAX_INPUT_DEPTH)),
      occurredAt: timestampSchema.required(),
    }).required(),
  )
    .max(MAX_PUSH_MUTATION_COUNT)
    .required(),
});

const pullSchema = object({
  storeId: idSchema.required(),
  storeEpoch: epochSchema.nullable().defined(),
  cursor: object({
    accessEpoch: epochSchema.required(),
    version: versionSchema,
    position: object({
      version: versionSchema,
      tableName: nameSchema.required(),
      id: idSchema.required(),
    })
      .nullable()
      .defined(),
  })
    .nullable()
    .defined(),
  pendingRows: array(
    object({
      tableName: nameSchema.required(),
      ids: array(idSchema.required()).max(MAX_PENDING_ROW_COUNT).required(),
    }).required(),
  )
    .max(MAX_TABLE_COUNT)
    .required(),
});

const waitForChangeSchema = object({
  accountVersion: versionSchema,
  stores: array(
    object({
      storeId: idSchema.required(),
      storeEpoch: epochSchema.required(),
      version: versionSchema,
    }).required(),
  )
    .max(MAX_WATCHED_STORE_COUNT)
    .required(),
});

// `push` and `pull` check the membership inside their own transaction.
export const syncRouter = createRouter({
  push: signedInProcedure
    .meta({ permission: 'member' })
    .input(createParser(pushSchema))
    .mutation(({ ctx, input }) => pushMutations(ctx.server, ctx.session, input)),

  pull: signedInProcedure
    .meta({ permission: 'member' })
    .input(createParser(pullSchema))
    .query(({ ctx, input }) => pullChanges(ctx.server, ctx.session.userId, input)),

  waitForChange: signedInProcedure
    .input(createParser(waitForChangeSchema))
    .query(({ ctx, input, signal }) => waitForChange(ctx.server, ctx.session, input, signal)),
});

import {
  idSchema,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@phone-shop/domain';
import { array, number, string } from 'yup';
import { createParser, createRouter, storeInputSchema, storeProcedure } from '../api/trpc';
import { commitBatch } from './commit-batch';
import { previewImport } from './preview-import';

const indexSchema = number().integer().min(0).max(MAX_IMPORT_ROW_COUNT);
const kindSchema = string().oneOf(IMPORT_KINDS);
const fieldSchema = string().oneOf(Object.values(IMPORT_FIELDS).flat());
const columnFieldsSchema = array(fieldSchema.nullable().defined()).max(MAX_IMPORT_COLUMN_COUNT);

const previewSchema = storeInputSchema
  .shape({
    uploadId: idSchema.required(),
    sheetIndex: indexSchema,
    kind: kindSchema,
    columnFields: columnFieldsSchema,
  })
  .exact();

const commitSchema = storeInputSchema
  .shape({
    uploadId: idSchema.required(),
    commitId: idSchema.required(),
    batchIndex: indexSchema.required(),
    sheetIndex: indexSchema.required(),
    kind: kindSchema.required(),
    columnFields: columnFieldsSchema.required(),
  })
  .exact();

export const importRouter = createRouter({
  preview: storeProcedure
    .meta({ permission: 'owner' })
    .input(createParser(previewSchema))
    .query(({ ctx: { server, membership }, input: { storeId, ...request } }) => {
      const { database } = server;
      return previewImport(server, { database, storeId, membership }, request);
    }),

  commit: storeProcedure
    .meta({ permission: 'owner' })
    .input(createParser(commitSchema))
    .mutation(({ ctx, input }) => commitBatch(ctx.server, ctx.access, input)),
});

import { randomUUID } from 'node:crypto';
import { idSchema, storeFieldsSchema } from '@phone-shop/domain';
import { createParser, createRouter, signedInProcedure, storeProcedure } from '../api/trpc';
import { runStoreMutation } from '../sync/run-store-mutation';
import { createStore } from './create-store';
import { updateStore } from './update-store';

export const storeRouter = createRouter({
  create: signedInProcedure
    .input(createParser(storeFieldsSchema.shape({ storeId: idSchema })))
    .mutation(async ({ ctx, input: { storeId = randomUUID(), ...fields } }) => {
      await createStore(ctx.server, ctx.session, storeId, fields);
      return { storeId };
    }),

  update: storeProcedure
    .meta({ permission: 'owner' })
    .input(createParser(storeFieldsSchema.shape({ storeId: idSchema.required() })))
    .mutation(({ ctx, input }) =>
      runStoreMutation(ctx.server, ctx.access, (context) => updateStore(context, input)),
    ),
});

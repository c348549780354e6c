import { randomUUID } from 'node:crypto';
import { idSchema, storeFieldsSchema } from '@phone-shop/domain';
import { createParser, createRouter, signedInProcedure } from '../api/trpc';
import { createStore } from './create-store';

export const storeRouter = createRouter({
  create: signedInProcedure
    .input(createParser(storeFieldsSchema.shape({ storeId: idSchema })))
    .mutation(async ({ ctx, input: { storeId = randomUUID(), ...fields } }) => {
      await createStore(ctx.server, ctx.session, storeId, fields);
      return { storeId };
    }),
});

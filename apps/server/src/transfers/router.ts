import { idSchema } from '@phone-shop/domain';
import { createParser, createRouter, storeInputSchema, storeProcedure } from '../api/trpc';
import { applyTransfer } from './apply-transfer';

const transferSchema = storeInputSchema
  .shape({
    transferId: idSchema.required(),
    deviceId: idSchema.required(),
    expectedPurchaseId: idSchema.required(),
    destinationStoreId: idSchema.required(),
  })
  .exact();

export const transferRouter = createRouter({
  transfer: storeProcedure
    .meta({ permission: 'owner' })
    .input(createParser(transferSchema))
    .mutation(async ({ ctx, input }) => ({
      deviceId: await applyTransfer(ctx.server, ctx.session.userId, input),
    })),
});

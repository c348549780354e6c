import { idSchema, oneTimeCodeSchema } from '@phone-shop/domain';
import { createParser, createRouter, storeInputSchema, storeProcedure } from '../api/trpc';
import { sendConfirmationCode } from './send-confirmation-code';
import { verifyConfirmationCode } from './verify-confirmation-code';

const purchaseInputSchema = storeInputSchema.shape({ purchaseId: idSchema.required() });

export const smsConfirmationRouter = createRouter({
  send: storeProcedure
    .meta({ permission: 'member' })
    .input(createParser(purchaseInputSchema.exact()))
    .mutation(async ({ ctx, input: { purchaseId } }) => {
      await sendConfirmationCode(ctx.server, ctx.access, purchaseId);
      return { purchaseId };
    }),

  verify: storeProcedure
    .meta({ permission: 'member' })
    .input(createParser(purchaseInputSchema.shape({ code: oneTimeCodeSchema.required() }).exact()))
    .mutation(async ({ ctx, input: { purchaseId, code } }) => {
      await verifyConfirmationCode(ctx.server, ctx.access, { purchaseId, code });
      return { purchaseId };
    }),
});

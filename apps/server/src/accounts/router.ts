import { createRouter, signedInProcedure } from '../api/trpc';
import { getAccount } from './get-account';

export const accountRouter = createRouter({
  get: signedInProcedure.query(({ ctx }) => getAccount(ctx.server, ctx.session)),
});

import { emailSchema, LANGUAGES, normalizeEmail, oneTimeCodeSchema } from '@phone-shop/domain';
import { object, string } from 'yup';
import { createParser, createRouter, publicProcedure, signedInProcedure } from '../api/trpc';
import { createSession, revokeOtherSessions, revokeSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';
import { consumeClientLimit } from './sign-in-limits';

const signInSchema = object({
  email: emailSchema.required(),
  language: string().oneOf(LANGUAGES),
}).exact();

const signInProcedure = publicProcedure.use(async ({ ctx, next }) => {
  await consumeClientLimit(ctx.server, ctx.clientAddress);
  return next();
});

export const authRouter = createRouter({
  requestCode: signInProcedure
    .input(createParser(signInSchema))
    .mutation(({ ctx, input }) =>
      sendSignInCode(ctx.server, normalizeEmail(input.email), input.language ?? 'tr'),
    ),

  verifyCode: signInProcedure
    .input(createParser(signInSchema.shape({ code: oneTimeCodeSchema.required() })))
    .mutation(async ({ ctx, input }) => {
      const email = normalizeEmail(input.email);
      await consumeSignInCode(ctx.server, email, input.code);
      return createSession(ctx.server, email, input.language ?? 'tr');
    }),

  signOut: signedInProcedure.mutation(({ ctx }) => revokeSession(ctx.server, ctx.session)),

  signOutOtherSessions: signedInProcedure.mutation(({ ctx }) =>
    revokeOtherSessions(ctx.server, ctx.session),
  ),
});

import { idSchema, LANGUAGES, nameSchema, THEME_PREFERENCES } from '@phone-shop/domain';
import { array, object, string } from 'yup';
import { createParser, createRouter, signedInProcedure } from '../api/trpc';
import { deleteAccount, listDeletionOutcomes } from './delete-account';
import { getAccount } from './get-account';
import { renameUser, updatePreferences } from './update-user';

const preferencesSchema = object({
  language: string().oneOf(LANGUAGES).required(),
  themePreference: string().oneOf(THEME_PREFERENCES).required(),
}).exact();

const deletionSchema = object({ confirmedStoreIds: array(idSchema.required()).required() }).exact();

export const accountRouter = createRouter({
  get: signedInProcedure.query(({ ctx }) => getAccount(ctx.server, ctx.session)),

  rename: signedInProcedure
    .input(createParser(object({ name: nameSchema.required() }).exact()))
    .mutation(({ ctx, input }) => renameUser(ctx.server, ctx.session.userId, input.name.trim())),

  updatePreferences: signedInProcedure
    .input(createParser(preferencesSchema))
    .mutation(({ ctx, input }) => updatePreferences(ctx.server, ctx.session.userId, input)),

  previewDeletion: signedInProcedure.query(({ ctx }) =>
    listDeletionOutcomes(ctx.server.database, ctx.session.userId),
  ),

  delete: signedInProcedure
    .input(createParser(deletionSchema))
    .mutation(({ ctx, input }) => deleteAccount(ctx.server, ctx.session, input.confirmedStoreIds)),
});

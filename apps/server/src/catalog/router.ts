import { resolveModel } from '@phone-shop/catalog';
import { noteSchema } from '@phone-shop/domain';
import { object } from 'yup';
import { createParser, createRouter, signedInProcedure } from '../api/trpc';

export const catalogRouter = createRouter({
  resolve: signedInProcedure
    .input(createParser(object({ text: noteSchema.required() }).exact()))
    .query(({ input }) => resolveModel(input.text)),
});

import { createRouter } from '../api/trpc';

export const smsConfirmationRouter = createRouter({});

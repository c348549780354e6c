import { createRouter } from '../api/trpc';

export const catalogRouter = createRouter({});

import { createRouter } from '../api/trpc';

export const membershipRouter = createRouter({});

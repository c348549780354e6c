import { createRouter } from '../api/trpc';

export const importRouter = createRouter({});

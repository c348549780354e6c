import { createRouter } from '../api/trpc';

export const notificationRouter = createRouter({});

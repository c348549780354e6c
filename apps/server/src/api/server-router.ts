import { accountRouter } from '../accounts/router';
import { authRouter } from '../auth/router';
import { storeRouter } from '../stores/router';
import { syncRouter } from '../sync/router';
import { createRouter } from './trpc';

/** The operations that run only on the server. */
export const serverRouter = createRouter({
  account: accountRouter,
  auth: authRouter,
  stores: storeRouter,
  sync: syncRouter,
});

export type ServerRouter = typeof serverRouter;

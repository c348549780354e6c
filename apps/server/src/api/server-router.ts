import { accountRouter } from '../accounts/router';
import { authRouter } from '../auth/router';
import { catalogRouter } from '../catalog/router';
import { importRouter } from '../imports/router';
import { membershipRouter } from '../memberships/router';
import { notificationRouter } from '../notifications/router';
import { smsConfirmationRouter } from '../sms-confirmations/router';
import { storeRouter } from '../stores/router';
import { syncRouter } from '../sync/router';
import { transferRouter } from '../transfers/router';
import { createRouter } from './trpc';

/** The operations that run only on the server. */
export const serverRouter = createRouter({
  account: accountRouter,
  auth: authRouter,
  catalog: catalogRouter,
  memberships: membershipRouter,
  notifications: notificationRouter,
  smsConfirmations: smsConfirmationRouter,
  devices: transferRouter,
  imports: importRouter,
  stores: storeRouter,
  sync: syncRouter,
});

export type ServerRouter = typeof serverRouter;

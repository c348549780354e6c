import { idSchema, LANGUAGES } from '@phone-shop/domain';
import { array, object, string } from 'yup';
import { createParser, createRouter, signedInProcedure } from '../api/trpc';
import { listNotifications, MAX_LISTED_NOTIFICATION_COUNT } from './list-notifications';
import { markNotificationsRead } from './mark-notifications-read';
import { PUSH_PLATFORMS } from './push-sender';
import { registerPushToken, unregisterPushToken } from './push-tokens';

// An APNs token becomes a segment of the request path, so it must not contain "/", "." or "?".
const PUSH_TOKEN_PATTERN = /^[\w:-]{1,1024}$/;

const markReadSchema = object({
  notificationIds: array(idSchema.required()).max(MAX_LISTED_NOTIFICATION_COUNT).required(),
}).exact();

const installationSchema = object({
  token: string().matches(PUSH_TOKEN_PATTERN, { name: 'pushToken' }).required(),
  platform: string().oneOf(PUSH_PLATFORMS).required(),
  language: string().oneOf(LANGUAGES).required(),
}).exact();

export const notificationRouter = createRouter({
  list: signedInProcedure.query(({ ctx }) =>
    listNotifications(ctx.server.database, ctx.session.userId),
  ),

  markRead: signedInProcedure
    .input(createParser(markReadSchema))
    .mutation(({ ctx, input }) =>
      markNotificationsRead(ctx.server.database, ctx.session.userId, input.notificationIds),
    ),

  registerPushToken: signedInProcedure
    .input(createParser(installationSchema))
    .mutation(({ ctx, input }) => registerPushToken(ctx.server.database, ctx.session, input)),

  unregisterPushToken: signedInProcedure.mutation(({ ctx }) =>
    unregisterPushToken(ctx.server.database, ctx.session),
  ),
});

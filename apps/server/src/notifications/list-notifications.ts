import type { DomainEvent, Language, NotificationTarget, Timestamp } from '@phone-shop/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { ServerDatabase, ServerTables } from '../database/tables';
import { formatNotification, type NotificationText } from './notification-text';

export const MAX_LISTED_NOTIFICATION_COUNT = 100;

export interface ListedNotification extends NotificationTarget {
  id: string;
  kind: DomainEvent['type'];
  storeName: string;
  storeVersion: number;
  /** Every language, so that a cached list follows a language change while offline. */
  text: Record<Language, NotificationText>;
  isRead: boolean;
  createdAt: Timestamp;
}

function getTarget(event: DomainEvent): Omit<NotificationTarget, 'storeId'> {
  switch (event.type) {
    case 'device_purchased':
    case 'device_sold':
    case 'sms_failed':
      return { targetType: 'device', targetId: event.deviceId };
    case 'record_deleted':
      return { targetType: 'audit_entry', targetId: event.auditEntryId };
    case 'mutation_rejected':
      return { targetType: 'rejected_mutation', targetId: event.mutationId };
    case 'count_finished':
      return { targetType: 'count', targetId: event.countId };
    case 'invitation_sent':
      return { targetType: 'invitation', targetId: event.membershipId };
    case 'invitation_accepted':
      return { targetType: 'membership', targetId: event.membershipId };
  }
}

/** The current membership decides, so a removal or a demotion also hides earlier notifications. */
function buildVisibilityCondition(
  builder: ExpressionBuilder<ServerTables, 'notification' | 'membership'>,
): Expression<SqlBool> {
  const isActive = builder('membership.status', '=', 'active');
  return builder
    .case()
    .when('notification.kind', '=', 'invitation_sent')
    .then(builder('membership.status', '=', 'invited'))
    .when('notification.kind', '=', 'sms_failed')
    .then(isActive)
    .else(isActive.and('membership.role', '=', 'owner'))
    .end();
}

/** Returns the user's latest notifications from every store, newest first. */
export async function listNotifications(
  database: ServerDatabase,
  userId: string,
): Promise<ListedNotification[]> {
  const rows = await database
    .selectFrom('notification')
    .innerJoin('membership', (join) =>
      join
        .onRef('membership.storeId', '=', 'notification.storeId')
        // An invitation may have only an address until it is accepted.
        .on((builder) =>
          builder('membership.userId', '=', userId).or(
            'membership.inviteEmail',
            '=',
            builder.selectFrom('user').select('email').where('user.id', '=', userId),
          ),
        ),
    )
    .where('notification.userId', '=', userId)
    .where(buildVisibilityCondition)
    .innerJoin('store', 'store.id', 'notification.storeId')
    .leftJoin('memberProfile as actor', (join) =>
      join
        .onRef('actor.storeId', '=', 'notification.storeId')
        .onRef('actor.userId', '=', 'notification.actorId'),
    )
    .select([
      'notification.id',
      'notification.storeId',
      'notification.storeVersion',
      'notification.kind',
      'notification.event',
      'notification.eventCount',
      'notification.isRead',
      'notification.createdAt',
      'store.name as storeName',
      'actor.name as actorName',
    ])
    .orderBy('notification.createdAt', 'desc')
    .orderBy('notification.id', 'desc')
    .limit(MAX_LISTED_NOTIFICATION_COUNT)
    .execute();

  return rows.map(({ event, eventCount, actorName, ...notification }) => {
    const input = { event, eventCount, actorName, storeName: notification.storeName };
    return {
      ...notification,
      ...getTarget(event),
      text: { en: formatNotification(input, 'en'), tr: formatNotification(input, 'tr') },
    };
  });
}

import type { DomainEvent, Language, Timestamp } from '@phone-shop/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { PushPlatform } from './push-sender';

interface NotificationRow {
  id: Generated<string>;
  userId: string;
  storeId: string;
  /** Identifies the transaction that wrote the row. One transaction causes one push per phone. */
  storeVersion: number;
  actorId: string;
  event: JSONColumnType<DomainEvent>;
  kind: GeneratedAlways<DomainEvent['type']>;
  /** A user's events with the same key share one row, and `eventCount` counts them. */
  groupKey: string | null;
  eventCount: Generated<number>;
  isRead: Generated<boolean>;
  createdAt: Timestamp;
}

export interface PushTokenRow {
  token: string;
  sessionId: string;
  userId: string;
  platform: PushPlatform;
  /** The app's language on this installation. */
  language: Language;
}

export interface NotificationTables {
  notification: NotificationRow;
  pushToken: PushTokenRow;
}

import type { NotificationTarget } from '@phone-shop/domain';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export interface PushMessage {
  platform: PushPlatform;
  token: string;
  title: string;
  body: string;
  /** The number on the app's icon. */
  badgeCount: number;
  /** A push that summarizes several notifications has no `notificationId`. */
  data: NotificationTarget & { notificationId?: string };
}

export type PushResult =
  | { status: 'sent' }
  /** The installation no longer exists, so its token must be deleted. */
  | { status: 'unregistered'; reason: string }
  /** The request or the configuration is invalid, so a retry would fail too. */
  | { status: 'rejected'; reason: string }
  | { status: 'unavailable'; reason: string; retryAfterMs: number };

export interface PushSender {
  /** Reports a delivery failure in the result, and does not reject. */
  sendPush(message: PushMessage): Promise<PushResult>;
  close(): Promise<void>;
}

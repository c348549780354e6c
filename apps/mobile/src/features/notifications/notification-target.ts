import { idSchema, NOTIFICATION_TARGET_TYPES, type NotificationTarget } from '@phone-shop/domain';
import type { PushMessage } from '@phone-shop/server';
import { object, string } from 'yup';

export type PushData = PushMessage['data'];

const pushDataSchema = object({
  notificationId: idSchema,
  storeId: idSchema.required(),
  targetType: string().oneOf(NOTIFICATION_TARGET_TYPES).required(),
  targetId: idSchema.required(),
}).required();

/** Returns null if the push names no target that this version of the app knows. */
export function parsePushData(data: unknown): PushData | null {
  return pushDataSchema.isValidSync(data, { strict: true }) ? data : null;
}

export function getTargetPath({ targetType, targetId }: NotificationTarget): string {
  const paths: Record<NotificationTarget['targetType'], string> = {
    device: `/devices/${targetId}`,
    count: `/counts/${targetId}/report`,
    audit_entry: '/audit-log',
    rejected_mutation: '/needs-attention',
    invitation: '/invitations',
    membership: '/employees',
    notification_list: '/notifications',
  };
  return paths[targetType];
}

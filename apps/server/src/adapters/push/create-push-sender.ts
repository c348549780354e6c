import type { Environment } from '../../environment';
import type { PushSender } from '../../notifications/push-sender';

export function createPushSender(_environment: Environment): PushSender | null {
  return null;
}

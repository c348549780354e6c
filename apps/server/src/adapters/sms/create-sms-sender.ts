import type { Environment } from '../../environment';
import type { SmsSender } from '../../sms-confirmations/sms-sender';

export function createSmsSender(_environment: Environment): SmsSender | null {
  return null;
}

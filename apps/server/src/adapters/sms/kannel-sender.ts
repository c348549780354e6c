import type { SmsSender } from '../../sms-confirmations/sms-sender';
import type { GatewayConfig } from './gateway-config';

/** Sends through the `sendsms` interface of Kannel's smsbox, which drives a modem or an SMSC link. */
export function createKannelSender({ baseUrl, username, password }: GatewayConfig): SmsSender {
  return {
    async sendSms({ sender, recipient, content }, signal) {
      const query = new URLSearchParams({
        username,
        password,
        from: sender,
        to: recipient,
        text: content,
        charset: 'UTF-8',
      });
      const response = await fetch(`${baseUrl}/cgi-bin/sendsms?${query.toString()}`, { signal });
      await response.body?.cancel();
      // 202 means accepted, or queued until the SMSC link reconnects.
      if (response.status !== 202) {
        throw new Error(`Kannel responded with status=${response.status}`);
      }
    },
  };
}

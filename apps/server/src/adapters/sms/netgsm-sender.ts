import { object, string } from 'yup';
import type { SmsMessage, SmsSender } from '../../sms-confirmations/sms-sender';
import type { GatewayConfig } from './gateway-config';

const tokenResponseSchema = object({ access_token: string().required() });
const errorResponseSchema = object({ code: string().required() }).required();

/** Reports only Netgsm's error code, because its `message` may quote the request. */
async function readResponse(response: Response): Promise<unknown> {
  if (response.ok) {
    return response.json();
  }
  const body: unknown = await response.json().catch(() => null);
  const code = errorResponseSchema.isValidSync(body) ? body.code : 'unknown';
  throw new Error(`Netgsm responded with status=${response.status} code=${code}`);
}

/** Sends through the OTP endpoint of Netgsm's v3 API. */
export function createNetgsmSender({ baseUrl, username, password }: GatewayConfig): SmsSender {
  // Netgsm limits logins, so the token is reused until a request is refused with 401.
  let accessToken: string | null = null;

  async function requestAccessToken(signal: AbortSignal): Promise<string> {
    const response = await fetch(`${baseUrl}/auth/v3/token`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ username, password, scope: 'sms' }),
      signal,
    });
    return tokenResponseSchema.validateSync(await readResponse(response)).access_token;
  }

  async function postMessage(
    { sender, recipient, content }: SmsMessage,
    signal: AbortSignal,
  ): Promise<Response> {
    accessToken ??= await requestAccessToken(signal);
    return fetch(`${baseUrl}/sms/v3/send/otp`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` },
      body: JSON.stringify({ sender, recipient, text: content }),
      signal,
    });
  }

  return {
    async sendSms(message, signal) {
      let response = await postMessage(message, signal);
      // Only a 401 is retried. After a 500 or a timeout, the message may have been sent.
      if (response.status === 401) {
        await response.body?.cancel();
        accessToken = null;
        response = await postMessage(message, signal);
      }
      await readResponse(response);
    },
  };
}

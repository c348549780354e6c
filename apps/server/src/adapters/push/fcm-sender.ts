import { JWT } from 'google-auth-library';
import type { PushMessage, PushResult, PushSender } from '../../notifications/push-sender';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/cloud-platform';
const REQUEST_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 60_000;

/** The fields of a Google service account key file. */
export interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
  token_uri: string;
}

interface FcmErrorBody {
  error?: { status?: string; details?: { errorCode?: string }[] };
}

function createAuthClient(serviceAccount: ServiceAccount): JWT {
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: OAUTH_SCOPE,
    transporterOptions: {
      timeout: REQUEST_TIMEOUT_MS,
      // This client requests only access tokens, and by default ignores the key file's endpoint.
      fetchImplementation: (_url, init) => fetch(serviceAccount.token_uri, init),
    },
  });
}

function createRequestBody({ token, title, body, data }: PushMessage): string {
  return JSON.stringify({
    message: {
      token,
      notification: { title, body },
      // expo-notifications parses the JSON in `data.body` and passes it to the app.
      data: { body: JSON.stringify(data) },
      android: { priority: 'high', notification: { channel_id: 'default' } },
    },
  });
}

/** `Retry-After` holds either a number of seconds or an HTTP date. */
function getRetryDelayMs(response: Response): number {
  const header = response.headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? MIN_RETRY_DELAY_MS : Math.max(delayMs, MIN_RETRY_DELAY_MS);
}

async function readFailureReason(response: Response): Promise<string> {
  const body = (await response.json().catch(() => null)) as FcmErrorBody | null;
  const errorCode = body?.error?.details?.find((detail) => detail.errorCode)?.errorCode;
  return errorCode ?? body?.error?.status ?? `status=${response.status}`;
}

async function classifyFailure(response: Response): Promise<PushResult> {
  const reason = await readFailureReason(response);
  // A wrong project id also gives a 404, and must not delete the token.
  if (reason === 'UNREGISTERED') {
    return { status: 'unregistered', reason };
  }
  if (reason === 'UNAUTHENTICATED' || response.status === 429 || response.status >= 500) {
    return { status: 'unavailable', reason, retryAfterMs: getRetryDelayMs(response) };
  }
  return { status: 'rejected', reason };
}

export function createFcmSender(serviceAccount: ServiceAccount, baseUrl: string): PushSender {
  let authClient = createAuthClient(serviceAccount);

  async function postMessage(message: PushMessage): Promise<PushResult> {
    const { token: accessToken } = await authClient.getAccessToken();
    const url = `${baseUrl}/v1/projects/${serviceAccount.project_id}/messages:send`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: createRequestBody(message),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) {
      await response.body?.cancel();
      return { status: 'sent' };
    }
    if (response.status === 401) {
      // A new client has no cached access token.
      authClient = createAuthClient(serviceAccount);
    }
    return classifyFailure(response);
  }

  return {
    sendPush: (message) =>
      postMessage(message).catch((error: Error) => ({
        status: 'unavailable',
        reason: error.message,
        retryAfterMs: MIN_RETRY_DELAY_MS,
      })),
    close: () => Promise.resolve(),
  };
}

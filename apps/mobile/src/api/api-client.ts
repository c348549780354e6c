import { LONG_POLL_TIMEOUT_MS } from '@phone-shop/domain';
import type { ServerRouter } from '@phone-shop/server';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import type { Network } from '../services/platform';

const REQUEST_TIMEOUT_MS = LONG_POLL_TIMEOUT_MS + 10_000;

export type ApiClient = TRPCClient<ServerRouter>;

type Connection = Pick<Network, 'apiUrl' | 'fetch'>;

/** The timeout also covers the response body, where a mobile connection often stalls. */
async function fetchJson(
  network: Connection,
  url: string,
  init: RequestInit,
): Promise<Pick<Response, 'ok' | 'json'>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  init.signal?.addEventListener('abort', () => controller.abort());
  try {
    const response = await network.fetch(url, { ...init, signal: controller.signal });
    const body: unknown = await response.json();
    return { ok: response.ok, json: () => Promise.resolve(body) };
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(network: Connection, token: string | null): ApiClient {
  const link = httpLink({
    url: `${network.apiUrl}/trpc`,
    methodOverride: 'POST',
    headers: token ? { authorization: `Bearer ${token}` } : {},
    fetch: (url, init) => fetchJson(network, url as string, init as RequestInit),
  });
  return createTRPCClient<ServerRouter>({ links: [link] });
}

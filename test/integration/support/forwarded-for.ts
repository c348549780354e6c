import type { ServerAddress } from '../../support/api-users';

/** Returns the same loopback server, called with the header that a reverse proxy would add. */
export function addForwardedFor(server: ServerAddress, headerValue: string): ServerAddress {
  return {
    apiUrl: server.apiUrl,
    fetch: (url, init) =>
      server.fetch(url, { ...init, headers: { ...init?.headers, 'x-forwarded-for': headerValue } }),
  };
}

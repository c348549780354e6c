import type { ServerServices } from '@phone-shop/server';
import { createDevServer } from '../../dev/server/create-dev-server';
import { getDocumentDirectory } from './databases';

export interface ServerOptions {
  environment?: Record<string, string>;
  services?: Partial<ServerServices>;
}

/** Starts the dev server on a free loopback port. */
export async function startServer(
  databaseUrl: string,
  { environment, services }: ServerOptions = {},
) {
  const server = await createDevServer(
    {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'https://shop.example.com',
      LOG_LEVEL: 'silent',
      DOCUMENT_DIRECTORY: getDocumentDirectory(new URL(databaseUrl).pathname),
      MAX_REQUESTS_PER_MINUTE: '10000000',
      ...environment,
    },
    services,
  );
  const apiUrl = await server.app.listen({
    host: '127.0.0.1',
    port: Number(environment?.PORT ?? 0),
  });
  return { ...server, apiUrl, fetch: (url: string, init?: RequestInit) => fetch(url, init) };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

import { createSession } from '@phone-shop/server';
import { startServer } from '@phone-shop/test/start-server';

export interface ApiRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

export interface ApiResponse {
  statusCode: number;
  body: string;
}

/** Returns the network for the app's API client, with `sendRequest` in place of a socket. */
export function createNetwork(sendRequest: (request: ApiRequest) => Promise<ApiResponse>) {
  return {
    apiUrl: '',
    async fetch(url: string, { headers, body }: RequestInit = {}) {
      const response = await sendRequest({ url, headers, body } as ApiRequest);
      const ok = response.statusCode === 200;
      // The API client reads only these two members, and a whole `Response` is slow to construct.
      return { ok, json: async () => JSON.parse(response.body) } as Response;
    },
  };
}

/** Starts the real server with a clock that only a run advances. Runs use it one at a time. */
export async function startSimulationServer(databaseUrl: string) {
  const clock = { nowMs: 0, getNow: () => new Date(clock.nowMs) };
  const { app, context } = await startServer(databaseUrl, {
    environment: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent' },
    services: { clock },
  });

  return {
    clock,
    database: context.database,
    createToken: async (email: string) => (await createSession(context, email, 'en')).token,
    handleRequest: (request: ApiRequest): Promise<ApiResponse> =>
      app.inject({ method: 'POST', ...request }),
    close: () => app.close(),
  };
}

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;

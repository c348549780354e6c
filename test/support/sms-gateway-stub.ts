import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

interface GatewayRequest {
  path: string;
  query: Record<string, string>;
  authorization: string | undefined;
  body: unknown;
}

/** Starts a loopback HTTP server that sends `responses` in order, and then stops responding. */
export async function startGatewayStub(responses: { status: number; body: string }[]) {
  const requests: GatewayRequest[] = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const body: unknown = JSON.parse((await text(request)) || 'null');
    const nextResponse = responses.at(requests.length);
    requests.push({
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      authorization: request.headers.authorization,
      body,
    });
    if (nextResponse) {
      response.writeHead(nextResponse.status).end(nextResponse.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const environment = {
    SMS_GATEWAY_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    SMS_USERNAME: 'shop',
    SMS_PASSWORD: 'p&ss word',
    SMS_SENDER_NAME: 'MERKEZ',
  };
  return { environment, requests };
}

import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import { json, text } from 'node:stream/consumers';
import type { PushMessage } from '@phone-shop/server';
import { generate as generateCertificate } from 'selfsigned';
import { onTestFinished } from 'vitest';

export interface StubReply {
  status: number;
  headers?: Record<string, string>;
  body?: object;
}

interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
}

const SUCCESS_REPLY: StubReply = { status: 200 };
const IP_ADDRESS_NAME_TYPE = 7;
const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;

export const APNS_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const APNS_PRIVATE_KEY = APNS_KEYS.privateKey.export(PEM_FORMAT).toString();
const FCM_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PUSH_MESSAGE: PushMessage = {
  platform: 'ios',
  token: 'a1b2c3',
  title: 'iPhone 13 satıldı',
  body: '₺14.500 · Zeynep',
  badgeCount: 2,
  data: { storeId: 'store-1', targetType: 'device', targetId: '42' },
};

function decodeJwtSegment(segment: string): unknown {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

export function decodeJwt(jwt: string | null | undefined) {
  const [header = '', claims = '', signature = ''] = (jwt ?? '').replace('bearer ', '').split('.');
  return {
    header: decodeJwtSegment(header),
    claims: decodeJwtSegment(claims),
    signedData: Buffer.from(`${header}.${claims}`),
    signature: Buffer.from(signature, 'base64url'),
  };
}

async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

/** Starts an HTTP/2 server that answers with `replies` in order, and then with 200. */
export async function startApnsStub(replies: StubReply[] = []) {
  const certificate = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  const requests: RecordedRequest[] = [];
  const server = createSecureServer({ key: certificate.private, cert: certificate.cert });
  server.on('request', (request, response) => {
    void json(request).then((body) => {
      const reply = replies[requests.length] ?? SUCCESS_REPLY;
      requests.push({ path: request.url, headers: request.headers, body });
      response.writeHead(reply.status).end(reply.body ? JSON.stringify(reply.body) : '');
    });
  });

  const senderOptions = {
    address: '127.0.0.1',
    port: await listenOnLoopback(server),
    ca: [certificate.cert],
    bundleId: 'com.example.shop',
    token: { key: APNS_PRIVATE_KEY, keyId: 'KEY1234567', teamId: 'TEAM123456' },
  };
  return { server, requests, senderOptions };
}

/** Starts the OAuth token endpoint, and an FCM endpoint that answers like `startApnsStub`. */
export async function startFcmStub(replies: StubReply[] = [], tokenReply?: StubReply) {
  const requests: RecordedRequest[] = [];
  const tokenRequests: URLSearchParams[] = [];

  function answerRequest({ path, headers, body }: RecordedRequest & { body: string }): StubReply {
    if (path === '/token') {
      tokenRequests.push(new URLSearchParams(body));
      const token = { access_token: `access-${tokenRequests.length}`, expires_in: 3600 };
      return tokenReply ?? { status: 200, body: token };
    }
    requests.push({ path, headers, body: JSON.parse(body) });
    return replies[requests.length - 1] ?? SUCCESS_REPLY;
  }

  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const reply = answerRequest({ path: request.url, headers: request.headers, body });
      response
        .writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers })
        .end(JSON.stringify(reply.body));
    });
  });

  const baseUrl = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const serviceAccount = {
    project_id: 'shop-project',
    client_email: 'push@example.com',
    private_key: FCM_KEYS.privateKey.export(PEM_FORMAT).toString(),
    token_uri: `${baseUrl}/token`,
  };
  return { server, requests, tokenRequests, serviceAccount, baseUrl };
}

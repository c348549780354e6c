import type { ServerAddress } from '../../support/api-users';

export type EndpointInput = Record<string, unknown>;

function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.toWellFormed());
}

function buildOperationRequest(name: string, input: EndpointInput) {
  const headers = { 'content-type': 'application/json' };
  return { method: 'POST', path: `/trpc/${name}`, headers, body: JSON.stringify(input) };
}

function buildRouteRequest(name: string, { body, query, ...parameters }: EndpointInput) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, key) => encodeParameter(parameters[key]));
  const queryString = Object.entries(query ?? {})
    .map(([key, value]) => `${encodeParameter(key)}=${encodeParameter(value)}`)
    .join('&');
  return {
    method,
    path: `${path}?${queryString}`,
    headers: {},
    body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
  };
}

/** `name` is an operation, or a method and a route pattern. `outcome` is `OK` or an error code. */
export async function callEndpoint(
  server: ServerAddress,
  caller: { token: string } | null,
  name: string,
  input: EndpointInput = {},
) {
  const { path, headers, ...request } = name.includes('/')
    ? buildRouteRequest(name, input)
    : buildOperationRequest(name, input);
  const response = await server.fetch(server.apiUrl + path, {
    ...request,
    headers: caller ? { ...headers, authorization: `Bearer ${caller.token}` } : headers,
  });
  const text = await response.text();
  if (response.ok) {
    return { status: response.status, outcome: 'OK', text };
  }
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, outcome: isJson ? JSON.parse(text).error.data?.code : text };
}

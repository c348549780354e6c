import { DEFAULT_STAFF_PERMISSIONS } from '@phone-shop/domain';
import { createApiClient } from '@phone-shop/mobile/api';
import { createSession } from '@phone-shop/server';
import type { DevServer } from '../server/create-dev-server';
import { addMember } from './add-member';
import type { ApiMember, ApiUser } from './store-client';

export const DEMO_OWNER = { email: 'owner@example.com', name: 'Kemal Aydın' };
export const DEMO_STAFF = { email: 'staff@example.com', name: 'Zeynep Kaya' };

/** Calls the API in process, because the demo is seeded before the server listens. */
async function injectRequest(
  { app }: DevServer,
  url: string,
  init?: RequestInit,
): Promise<Response> {
  const response = await app.inject({
    method: 'POST',
    url,
    headers: init?.headers as Record<string, string>,
    body: init?.body as string,
  });
  return new Response(response.body, { status: response.statusCode });
}

export async function createDemoUser(
  server: DevServer,
  { email, name }: typeof DEMO_OWNER,
): Promise<ApiUser> {
  const credentials = await createSession(server.context, email, 'tr');
  const api = createApiClient(
    { apiUrl: '', fetch: (url, init) => injectRequest(server, url, init) },
    credentials.token,
  );
  await api.account.rename.mutate({ name });
  return { ...credentials, email, api };
}

export async function addDemoStaff(server: DevServer, owner: ApiMember): Promise<ApiMember> {
  const user = await createDemoUser(server, DEMO_STAFF);
  return addMember(owner, user, { role: 'staff', permissions: DEFAULT_STAFF_PERMISSIONS });
}

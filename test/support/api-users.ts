import { randomUUID } from 'node:crypto';
import type { StoreFields } from '@phone-shop/domain';
import { createApiClient } from '@phone-shop/mobile/api';
import type { Network } from '@phone-shop/mobile/services';
import { createApiMember, type ApiUser } from '../../dev/demo/store-client';
import type { Inbox } from '../../dev/server/inbox';

export type ServerAddress = Pick<Network, 'apiUrl' | 'fetch'>;

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the 6-digit code in the newest mail or SMS to `recipient`. */
export async function readLatestCode({ apiUrl, fetch }: ServerAddress, recipient: string) {
  const inbox = (await (await fetch(`${apiUrl}/dev/inbox.json`)).json()) as Inbox;
  const code = inbox
    .find((message) => message.recipient === recipient)
    ?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The inbox has no code for recipient=${recipient}`);
  }
  return code;
}

export async function signInUser(server: ServerAddress, email = createEmail()): Promise<ApiUser> {
  const { auth } = createApiClient(server, null);
  await auth.requestCode.mutate({ email, language: 'en' });
  const credentials = await auth.verifyCode.mutate({
    email,
    language: 'en',
    code: await readLatestCode(server, email),
  });
  return { ...credentials, email, api: createApiClient(server, credentials.token) };
}

export async function createStoreFor(user: ApiUser, fields: Partial<StoreFields> = {}) {
  const { storeId } = await user.api.stores.create.mutate({
    name: 'Merkez',
    phone: '0500 000 00 01',
    city: 'İzmir',
    ...fields,
  });
  return createApiMember(user, storeId);
}

/** Signs in a new user and creates their store. */
export async function createOwner(server: ServerAddress) {
  return createStoreFor(await signInUser(server));
}

import type {
  MutationInput,
  MutationName,
  MutationOutput,
  QueryInput,
  QueryName,
  QueryOutput,
  Timestamp,
} from '@phone-shop/domain';
import type { ApiClient } from '@phone-shop/mobile/api';
import { getUntypedClient } from '@trpc/client';

/** The shared operations of one store, as one member. */
export interface StoreClient {
  storeId: string;
  runQuery<Name extends QueryName>(name: Name, input: QueryInput<Name>): Promise<QueryOutput<Name>>;
  runMutation<Name extends MutationName>(
    name: Name,
    input: MutationInput<Name>,
    occurredAt?: Timestamp,
  ): Promise<MutationOutput<Name>>;
}

export interface ApiUser {
  userId: string;
  email: string;
  token: string;
  expiresAt: Timestamp;
  api: ApiClient;
}

export type ApiMember = StoreClient & ApiUser;

export function createApiMember(user: ApiUser, storeId: string): ApiMember {
  const client = getUntypedClient(user.api);
  return {
    ...user,
    storeId,
    runQuery: (name, input) => client.query(name, { ...input, storeId }) as never,
    runMutation: (name, input, occurredAt) =>
      client.mutation(name, { ...input, storeId, occurredAt }) as never,
  };
}

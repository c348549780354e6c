import type { Expression, Kysely } from 'kysely';
import type { Membership } from '../memberships/permissions';
import type { StoreTables } from '../tables';
import type { Timestamp } from '../values/period';
import type { DomainEvent } from './events';

/** A value, or its placeholder in a prepared query. */
export type Operand<Value> = Value | Expression<Value>;

export interface StoreScope {
  database: Kysely<StoreTables>;
  storeId: Operand<string>;
}

export interface QueryContext extends StoreScope {
  storeId: string;
  membership: Membership;
}

/** `database` is a transaction, and no other writer of the store runs concurrently. */
export interface MutationContext extends QueryContext {
  mutationId: string;
  /** When the user performed the action, which precedes the sync of an offline mutation. */
  occurredAt: Timestamp;
  /** The value for the `version` column of every written row: null on a phone. */
  version: number | null;
  publishEvent(event: DomainEvent): void;
}

export interface CreationColumns {
  storeId: string;
  version: number | null;
  createdBy: string;
  createdAt: Timestamp;
}

export function getCreationColumns(context: MutationContext): CreationColumns {
  return {
    storeId: context.storeId,
    version: context.version,
    createdBy: context.membership.userId,
    createdAt: context.occurredAt,
  };
}

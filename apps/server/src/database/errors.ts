import { DomainError } from '@phone-shop/domain';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// Connection exception, transaction rollback, insufficient resources, operator intervention and
// system error: the same statement can succeed later.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|58)/;

export function toConnectionError(cause: unknown): DomainError {
  return new DomainError('SERVICE_UNAVAILABLE', 'PostgreSQL is unavailable', { cause });
}

/** Classifies a failed statement. An error without a SQLSTATE comes from the connection. */
export function toQueryError(cause: unknown): Error {
  if (!(cause instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '')) {
    return toConnectionError(cause);
  }
  if (cause.code === UNIQUE_VIOLATION) {
    return new DomainError('CONFLICT', `constraint=${cause.constraint} is violated`);
  }
  return cause;
}

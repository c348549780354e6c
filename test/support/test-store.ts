import { DomainError } from '@phone-shop/domain';
import { getErrorCode } from '@phone-shop/mobile/api';
import { inject } from 'vitest';
import { createOwner } from './api-users';
import { createInMemoryBackend, type TestMember, type TestStore } from './in-memory-backend';
import { addStaff } from './members';
import { createTestServer } from './test-server';

const inMemoryBackend = await createInMemoryBackend();

function throwDomainError(error: Error): never {
  throw new DomainError(getErrorCode(error), error.message);
}

function toTestMember(member: TestMember): TestMember {
  return {
    storeId: member.storeId,
    userId: member.userId,
    runQuery: (name, input) => member.runQuery(name, input).catch(throwDomainError),
    runMutation: (name, input, occurredAt) =>
      member.runMutation(name, input, occurredAt).catch(throwDomainError),
  };
}

/** Returns the owner of a new store, on the dialect that the contract suite is running on. */
export async function createTestStore(): Promise<TestStore> {
  if (inject('dialect') === 'sqlite') {
    return inMemoryBackend.createStore();
  }
  const server = await createTestServer({ environment: { LOG_LEVEL: 'error' } });
  const owner = await createOwner(server);
  return {
    ...toTestMember(owner),
    addStaff: async (permissions) => toTestMember(await addStaff(server, owner, permissions)),
  };
}

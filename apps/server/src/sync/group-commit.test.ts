import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOwner } from '../../../../test/support/api-users';
import { listCashMovements } from '../../../../test/support/factories';
import { addStaff } from '../../../../test/support/members';
import { createTestServer } from '../../../../test/support/test-server';
import { applyDirectMutation } from './apply-direct-mutation';

function buildExpense(amountKurus = 50_000) {
  return {
    id: randomUUID(),
    name: 'cash.add' as const,
    input: { movementId: randomUUID(), category: 'expense', direction: 'out', amountKurus },
    occurredAt: new Date().toISOString(),
  };
}

async function createStore() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const applyMutation = (mutation, { userId } = owner) =>
    applyDirectMutation(server.context, { storeId: owner.storeId, userId }, mutation);
  return { server, owner, applyMutation };
}

// In each test, the first call starts a transaction, and the others wait and form one group.

it('gives each request of a group its own version', async () => {
  const { owner, applyMutation } = await createStore();

  await Promise.all([
    applyMutation(buildExpense()),
    applyMutation(buildExpense()),
    applyMutation(buildExpense()),
  ]);

  const versions = (await listCashMovements(owner)).map(({ version }) => version);
  expect(versions.toSorted()).toEqual([2, 3, 4]);
});

it('applies a mutation once when a group holds it twice', async () => {
  const { owner, applyMutation } = await createStore();
  const repeatedExpense = buildExpense();

  await Promise.all([
    applyMutation(buildExpense()),
    applyMutation(repeatedExpense),
    applyMutation(repeatedExpense),
  ]);

  expect(await listCashMovements(owner)).toHaveLength(2);
});

it('applies the other requests of a group once when one is refused', async () => {
  const { owner, applyMutation } = await createStore();

  await Promise.allSettled([
    applyMutation(buildExpense(100)),
    applyMutation(buildExpense(200)),
    applyMutation(buildExpense(-1)),
    applyMutation(buildExpense(300)),
  ]);

  const amounts = (await listCashMovements(owner)).map(({ amountKurus }) => amountKurus);
  expect(amounts.toSorted()).toEqual([100, 200, 300]);
});

it("checks each request of a group against its own caller's permissions", async () => {
  const { server, owner, applyMutation } = await createStore();
  const staff = await addStaff(server, owner, []);
  const countStart = { ...buildExpense(), name: 'counts.start', input: { countId: randomUUID() } };

  const results = await Promise.allSettled([
    applyMutation(buildExpense()),
    applyMutation(buildExpense()),
    applyMutation(countStart, staff),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'FORBIDDEN' } },
  ]);
});

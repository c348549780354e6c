import { isMutationName, mutations, PERMISSIONS, queries } from '@phone-shop/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { serverRouter } from '../../apps/server/src/api/server-router';
import { addMember } from '../../dev/demo/add-member';
import { createOwner, createStoreFor, signInUser } from '../support/api-users';
import { addCashEntry } from '../support/factories';
import { addOwner, addStaff, inviteStaff } from '../support/members';
import { buildPushInput } from '../support/push-input';
import { AUTHENTICATED_CASES, ENDPOINT_CASES, RESTRICTED_CASES, STORE_CASES } from './cases';
import { callEndpoint } from './support/call-endpoint';
import { createUser, createValidCall, setUpSharedServer } from './support/shared-server';

// HEAD shares the handler of GET, and the dev server adds OPTIONS and `/dev`.
const IGNORED_ROUTE_PATTERN = /^(HEAD|OPTIONS) | \/(dev|trpc)\//;

const QUERY_CASES = STORE_CASES.filter(({ name }) => name in queries || name === 'sync.pull');

const server = setUpSharedServer();
const procedures = Object.entries(serverRouter._def.procedures);

it('has a case for every operation and route', () => {
  const endpointNames = [
    ...Object.keys({ ...queries, ...mutations }),
    ...procedures.map(([name]) => name),
    ...server.routeNames.filter((name) => !IGNORED_ROUTE_PATTERN.test(name)),
  ];

  const caseNames = new Set(ENDPOINT_CASES.map(({ name }) => name));

  expect([...caseNames].sort()).toEqual(endpointNames.sort());
});

it('has no operation without a declared permission', () => {
  const undeclared = procedures.filter(([, procedure]) => !procedure._def.meta?.permission);

  expect(undeclared.map(([name]) => name)).toEqual([]);
});

describe('a caller with the least sufficient access', () => {
  async function createMember(owner, permission) {
    if (permission === 'owner' || permission === 'signedIn') {
      return owner;
    }
    const permissions = permission === 'member' ? [] : [permission];
    return addMember(owner, await createUser(server), { role: 'staff', permissions });
  }

  it.each(AUTHENTICATED_CASES)('can call $name as $permission', async (endpointCase) => {
    const owner = await createStoreFor(await createUser(server));
    const member = await createMember(owner, endpointCase.permission);
    const input = await endpointCase.createInput(member, { server, owner });

    const { outcome } = await callEndpoint(server, member, endpointCase.name, input);

    expect(outcome).toBe('OK');
  });

  it.each(ENDPOINT_CASES.filter(({ permission }) => permission === 'public'))(
    'can call $name without a session',
    async (endpointCase) => {
      const { name, input } = await createValidCall(server, endpointCase);

      expect(await callEndpoint(server, null, name, input)).toMatchObject({ outcome: 'OK' });
    },
  );
});

describe('a caller without access', () => {
  const inputs = new Map();
  const staffByMissingPermission = new Map();
  let owner;
  let otherOwner;
  let invitee;
  let removedOwner;

  beforeAll(async () => {
    owner = await createOwner(server);
    otherOwner = await createOwner(server);
    invitee = await signInUser(server);
    await inviteStaff(owner, invitee.email);
    removedOwner = await addOwner(server, owner);
    const { storeId, membershipId } = removedOwner;
    await owner.api.memberships.remove.mutate({ storeId, membershipId });
    for (const missingPermission of [...PERMISSIONS, 'owner']) {
      const permissions = PERMISSIONS.filter((name) => name !== missingPermission);
      staffByMissingPermission.set(missingPermission, await addStaff(server, owner, permissions));
    }
    // A refused call changes nothing, so all callers share one valid input per case.
    for (const endpointCase of AUTHENTICATED_CASES) {
      inputs.set(endpointCase, await endpointCase.createInput(owner, { server, owner }));
    }
  });

  async function getOutcome(caller, endpointCase) {
    const input = inputs.get(endpointCase);
    return (await callEndpoint(server, caller, endpointCase.name, input)).outcome;
  }

  async function getResponseText(caller, endpointCase) {
    const input = inputs.get(endpointCase);
    return (await callEndpoint(server, caller, endpointCase.name, input)).text ?? '';
  }

  async function pushMutation(caller, endpointCase) {
    const input = { ...inputs.get(endpointCase), storeId: undefined };
    return caller.api.sync.push.mutate(await buildPushInput(owner, endpointCase.name, input));
  }

  it.each(AUTHENTICATED_CASES)('cannot call $name when signed out', async (endpointCase) => {
    expect(await getOutcome(null, endpointCase)).toBe('UNAUTHORIZED');
  });

  it.each(STORE_CASES)("cannot call $name as another store's owner", async (endpointCase) => {
    expect(await getOutcome(otherOwner, endpointCase)).toBe('FORBIDDEN');
  });

  it.each(STORE_CASES)('cannot call $name with a pending invitation', async (endpointCase) => {
    expect(await getOutcome(invitee, endpointCase)).toBe('FORBIDDEN');
  });

  it.each(STORE_CASES.filter(({ name }) => name !== 'sync.push'))(
    'cannot call $name after removal',
    async (endpointCase) => {
      expect(await getOutcome(removedOwner, endpointCase)).toBe('FORBIDDEN');
    },
  );

  it.each(RESTRICTED_CASES)('cannot call $name with all but $permission', async (endpointCase) => {
    const staff = staffByMissingPermission.get(endpointCase.permission);

    expect(await getOutcome(staff, endpointCase)).toBe('FORBIDDEN');
  });

  it.each(QUERY_CASES)('receives no cost from $name without viewFinance', async (endpointCase) => {
    const staff = staffByMissingPermission.get('viewFinance');

    // The cost of the owner's purchases, and the margin of the owner's sales.
    expect(await getResponseText(staff, endpointCase)).not.toMatch(/\b(1200000|250000)\b/);
  });

  it.each(QUERY_CASES)(
    'receives no ID number from $name without viewIdDocuments',
    async (endpointCase) => {
      const staff = staffByMissingPermission.get('viewIdDocuments');

      expect(await getResponseText(staff, endpointCase)).not.toContain('10000000146');
    },
  );

  it("does not find another member's cash entry without viewFinance", async () => {
    const staff = staffByMissingPermission.get('viewFinance');

    await expect(staff.runQuery('cash.get', await addCashEntry(owner))).rejects.toMatchObject({
      data: { code: 'NOT_FOUND' },
    });
  });

  it.each(STORE_CASES.filter(({ name }) => isMutationName(name)))(
    'cannot push $name after removal',
    async (endpointCase) => {
      expect(await pushMutation(removedOwner, endpointCase)).toMatchObject({
        outcomes: [{ status: 'rejected', errorCode: 'MEMBERSHIP_REMOVED' }],
      });
    },
  );

  it.each(RESTRICTED_CASES.filter(({ name }) => isMutationName(name)))(
    'cannot push $name with all but $permission',
    async (endpointCase) => {
      const staff = staffByMissingPermission.get(endpointCase.permission);

      expect(await pushMutation(staff, endpointCase)).toMatchObject({
        outcomes: [{ status: 'rejected', errorCode: 'FORBIDDEN' }],
      });
    },
  );
});

import {
  PERMISSIONS,
  type MemberAccess,
  type MutationOutcome,
  type QueuedMutation,
} from '@phone-shop/domain';
import { createApiClient, type ApiClient } from '@phone-shop/mobile/api';
import type { StoreBackup } from '@phone-shop/test/simulation-backup';
import { createRandom, type Random } from './random';
import { SimulatedPhone } from './simulated-phone';
import { createNetwork, type ApiRequest, type SimulationServer } from './simulation-server';

// 23:30 in Istanbul, so that a run spans two business dates.
const START_TIME = '2026-03-02T20:30:00.000Z';
const EMPLOYEE_COUNT = 2;

/** What the server must hold, recorded from its responses. A restore also reverts it. */
export interface ServerModel {
  /** The access of each active member, by `getMemberKey`. */
  memberAccess: Map<string, MemberAccess>;
  outcomes: Map<string, MutationOutcome>;
}

export interface Employment {
  phone: SimulatedPhone;
  /** Reaches the server without faults. */
  api: ApiClient;
  storeId: string;
  membershipId?: string;
}

export interface RunContext {
  server: SimulationServer;
  random: Random;
  /** The main store, and a branch that exchanges transfers with it. */
  storeIds: string[];
  /** The first phone is the owner's. */
  phones: SimulatedPhone[];
  /** Reaches the server without faults. */
  ownerApi: ApiClient;
  employments: Employment[];
  model: ServerModel;
  backup: { stores: StoreBackup; model: ServerModel } | null;
  isRestored: boolean;
  /** Every mutation that a phone accepted, by id. */
  mutations: Map<string, Omit<QueuedMutation, 'occurredAt'>>;
  delayedRequests: { phone: SimulatedPhone; request: ApiRequest }[];
  /** The name of each step and fault, in order. */
  events: string[];
  violations: string[];
}

export function getMemberKey(phone: SimulatedPhone, storeId: string) {
  return `${phone.user.id}/${storeId}`;
}

/** Returns undefined unless the phone's user is an active member of the store. */
export function findMembership({ model }: RunContext, phone: SimulatedPhone, storeId: string) {
  const access = model.memberAccess.get(getMemberKey(phone, storeId));
  return access && { ...access, userId: phone.user.id };
}

export function pickAccess(random: Random): MemberAccess {
  return random.pickBoolean(15)
    ? { role: 'owner', permissions: [] }
    : { role: 'staff', permissions: PERMISSIONS.filter(() => random.pickBoolean(60)) };
}

export async function addMembership(run: RunContext, employment: Employment) {
  const { phone, api, storeId } = employment;
  const access = pickAccess(run.random);
  const { membershipId } = await run.ownerApi.memberships.invite.mutate({
    storeId,
    email: phone.user.email,
    ...access,
  });
  await api.memberships.accept.mutate({ membershipId });
  employment.membershipId = membershipId;
  run.model.memberAccess.set(getMemberKey(phone, storeId), access);
}

// The row is inserted here because a first sign-in would choose an id that no seed reproduces.
async function createUser(server: SimulationServer, random: Random, name: string) {
  const id = random.createId();
  const user = { id, name, email: `${id}@example.com` };
  await server.database
    .insertInto('user')
    .values({ ...user, language: 'en', createdAt: START_TIME })
    .execute();

  const phone = new SimulatedPhone(user, server, random);
  await phone.signIn();
  const token = await server.createToken(user.email);
  return { phone, api: createApiClient(createNetwork(server.handleRequest), token) };
}

/** Creates an owner with two stores, and two employees of whom the first works in both. */
export async function createRunContext(server: SimulationServer, seed: number) {
  server.clock.nowMs = Date.parse(START_TIME);
  const random = createRandom(seed);
  const owner = await createUser(server, random, 'owner');
  const run: RunContext = {
    server,
    random,
    storeIds: [random.createId(), random.createId()],
    phones: [owner.phone],
    ownerApi: owner.api,
    employments: [],
    model: { memberAccess: new Map(), outcomes: new Map() },
    backup: null,
    isRestored: false,
    mutations: new Map(),
    delayedRequests: [],
    events: [],
    violations: [],
  };

  for (const storeId of run.storeIds) {
    const fields = { name: 'Merkez', phone: '0500 000 00 01', city: 'İzmir' };
    await owner.api.stores.create.mutate({ storeId, ...fields });
    const access: MemberAccess = { role: 'owner', permissions: [] };
    run.model.memberAccess.set(getMemberKey(owner.phone, storeId), access);
  }
  for (let index = 0; index < EMPLOYEE_COUNT; index++) {
    const employee = await createUser(server, random, `employee${index}`);
    const storeIds = index === 0 ? run.storeIds : [run.storeIds[0]];
    run.phones.push(employee.phone);
    run.employments.push(...storeIds.map((storeId) => ({ ...employee, storeId })));
  }
  for (const employment of run.employments) {
    await addMembership(run, employment);
  }
  return run;
}

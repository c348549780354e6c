import { DomainError, mutations, type MutationInput, type MutationName } from '@phone-shop/domain';
import { listRemainingRows } from '../checks/check-replica';
import { GENERATORS } from '../generators';
import { createGeneratorContext } from '../generators/generator-context';
import type { RunContext } from '../run-context';
import type { SimulatedPhone } from '../simulated-phone';
import { SYNCED_TABLE_NAMES } from '../store-rows';

const MAX_GENERATOR_ATTEMPT_COUNT = 5;
const CLOCK_SKEWS_MS = [5000, 10 * 60_000, 26 * 60 * 60_000];

const DEFAULT_WEIGHT = 2;

// Creations outweigh deletions, so that a store keeps rows to conflict over.
const MUTATION_WEIGHTS: Partial<Record<MutationName, number>> = {
  'accessories.delete': 1,
  'accessories.move': 4,
  'counts.cancel': 1,
  'counts.scan': 10,
  'counts.start': 4,
  'counts.undoScan': 4,
  'customers.erase': 1,
  'devices.delete': 1,
  'devices.purchase': 6,
  'devices.sell': 8,
  'devices.writeOff': 1,
  'documents.attach': 4,
  'documents.setPublic': 4,
  'payments.add': 4,
  'payments.delete': 4,
  'transactions.delete': 4,
  'transactions.update': 4,
};

const WEIGHTED_NAMES = (Object.keys(mutations) as MutationName[])
  .sort()
  .map((name) => [name, MUTATION_WEIGHTS[name] ?? DEFAULT_WEIGHT] as const);

interface Submission {
  storeId: string;
  name: MutationName;
  input: MutationInput<MutationName>;
  occurredAt?: string;
}

/** Returns false if the phone itself refuses the mutation. */
async function submitMutation(
  run: RunContext,
  phone: SimulatedPhone,
  { storeId, name, input, occurredAt }: Submission,
) {
  try {
    const { mutationId } = await phone.client.runMutation(storeId, name, input, occurredAt);
    run.mutations.set(mutationId, { id: mutationId, name, input });
    return true;
  } catch (error) {
    if (error instanceof DomainError) {
      return false;
    }
    throw error;
  }
}

/** Returns undefined if the phone holds no store. */
function pickLoadedStoreId({ random, storeIds }: RunContext, { client }: SimulatedPhone) {
  const loadedIds = storeIds.filter((storeId) => client.state.getState().memberships[storeId]);
  return random.pickBoolean(80) ? loadedIds[0] : loadedIds.at(-1);
}

export async function submitGeneratedMutation(
  run: RunContext,
  phone: SimulatedPhone,
  storeId: string,
  name: MutationName,
) {
  const generateInput = GENERATORS[name];
  if (!generateInput) {
    throw new Error(`Mutation name=${name} has no generator`);
  }
  const input = await generateInput(
    createGeneratorContext(run.random, phone.client.database, storeId),
  );
  return input !== undefined && submitMutation(run, phone, { storeId, name, input });
}

export async function runMutation(run: RunContext, phone: SimulatedPhone) {
  const storeId = pickLoadedStoreId(run, phone);
  for (let index = 0; storeId && index < MAX_GENERATOR_ATTEMPT_COUNT; index++) {
    const name = run.random.pickWeighted(WEIGHTED_NAMES);
    if (await submitGeneratedMutation(run, phone, storeId, name)) {
      return;
    }
  }
  return false;
}

/** Does what "Try again" does under "Needs attention", where the author and the owners all have it. */
export async function resubmitRejection(run: RunContext, phone: SimulatedPhone) {
  const storeId = pickLoadedStoreId(run, phone);
  const rejections = storeId
    ? await phone.client.runQuery(storeId, 'rejectedMutations.list', {})
    : [];
  const rejection = run.random.pickItem(
    rejections.sort((first, second) => first.id.localeCompare(second.id)),
  );
  if (!rejection) {
    return false;
  }

  const isAccepted = await submitMutation(run, phone, {
    storeId,
    name: rejection.operationName as MutationName,
    input: JSON.parse(rejection.inputJson),
    occurredAt: rejection.createdAt,
  });
  if (!isAccepted) {
    return false;
  }
  const input = { rejectedMutationId: rejection.id };
  await submitMutation(run, phone, { storeId, name: 'rejectedMutations.dismiss', input });
}

export async function retryFailedMutation({ random }: RunContext, { client }: SimulatedPhone) {
  const entry = random.pickItem(client.state.getState().failedMutations);
  return entry ? client.retryFailedMutation(entry.id) : false;
}

export function restartApp(_run: RunContext, phone: SimulatedPhone) {
  return phone.restartApp();
}

export async function skewClock({ random }: RunContext, phone: SimulatedPhone) {
  phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS) * random.pickItem([-1, 1]);
}

export async function signOutAndIn(run: RunContext, phone: SimulatedPhone) {
  await phone.client.eraseServerData();
  const erasedTableNames = [...SYNCED_TABLE_NAMES, 'stagedRows', 'cacheEntry'];
  run.violations.push(...(await listRemainingRows(phone, erasedTableNames)));
  await phone.signIn();
}

export async function signInAfterExpiry(run: RunContext, phone: SimulatedPhone) {
  return phone.isSessionExpired() ? signOutAndIn(run, phone) : false;
}

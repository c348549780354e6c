import { createHash } from 'node:crypto';
import { inspect } from 'node:util';
import type { MutationName, SyncedTableName } from '@phone-shop/domain';
import { listUnsettledTransactions } from '@phone-shop/test/settlement-checker';
import { listTotalViolations } from './checks/check-derived-tables';
import { listOutcomeViolations } from './checks/check-outcomes';
import { compareValues, listRecordViolations } from './checks/check-records';
import { listRemainingRows, listReplicaViolations } from './checks/check-replica';
import { createRunContext, type RunContext } from './run-context';
import type { SimulationServer } from './simulation-server';
import * as networkSteps from './steps/network-steps';
import * as phoneSteps from './steps/phone-steps';
import * as serverSteps from './steps/server-steps';
import { runRandomStep, type WeightedSteps } from './steps/step';
import { readStoreRows, type StoreRows } from './store-rows';

const STEP_COUNT = 140;
const MAX_STEP_DURATION_MS = 30_000;

const OPENING_MUTATIONS: MutationName[] = [
  'customers.create',
  'accessories.create',
  'devices.purchase',
  'devices.purchase',
  'devices.purchase',
  'devices.sell',
];

const STEPS: WeightedSteps = [
  [networkSteps.advanceSync, 950],
  [networkSteps.completeSync, 40],
  [networkSteps.deliverDelayedRequest, 45],
  [networkSteps.failPushes, 20],
  [phoneSteps.runMutation, 520],
  [phoneSteps.resubmitRejection, 80],
  [phoneSteps.retryFailedMutation, 30],
  [phoneSteps.restartApp, 20],
  [phoneSteps.skewClock, 25],
  [phoneSteps.signOutAndIn, 6],
  [phoneSteps.signInAfterExpiry, 100],
  [serverSteps.expireSession, 8],
  [serverSteps.changePermissions, 22],
  [serverSteps.removeMember, 8],
  [serverSteps.reinviteMember, 30],
  [serverSteps.transferDevice, 30],
  [serverSteps.insertCustomerPage, 1],
  [serverSteps.backUpDatabase, 20],
  [serverSteps.restoreDatabase, 8],
];

export interface RunResult {
  violations: string[];
  /** The name of each step and fault, in order. */
  events: string[];
  outcomes: { name: string; status: 'applied' | 'rejected' }[];
  /** A hash of the server's final rows. */
  digest: string;
}

async function syncPhones(run: RunContext) {
  for (const phone of run.phones) {
    await networkSteps.completeSync(run, phone);
    if (phone.isSessionExpired()) {
      await phone.signIn();
      await networkSteps.completeSync(run, phone);
    }
  }
}

async function createOpeningStock(run: RunContext) {
  const [ownerPhone] = run.phones;
  await networkSteps.completeSync(run, ownerPhone);
  for (const name of OPENING_MUTATIONS) {
    await phoneSteps.submitGeneratedMutation(run, ownerPhone, run.storeIds[0], name);
  }
  await syncPhones(run);
}

/** Ends the faults, and syncs until a round in which no phone has anything new to push. */
async function convergePhones(run: RunContext) {
  while (run.delayedRequests.length > 0) {
    await networkSteps.deliverDelayedRequest(run);
  }
  for (const phone of run.phones.filter(({ exchange }) => exchange)) {
    await networkSteps.completeSync(run, phone);
  }

  let outcomeCount;
  do {
    outcomeCount = run.model.outcomes.size;
    await syncPhones(run);
  } while (run.model.outcomes.size > outcomeCount);
}

async function checkFinalState(run: RunContext, stores: StoreRows[]) {
  const database = run.server.database.$pickTables<SyncedTableName>();
  run.violations.push(...listOutcomeViolations(run, stores), ...listRecordViolations(stores));

  for (const [index, storeId] of run.storeIds.entries()) {
    const unsettledIds = await listUnsettledTransactions(database, storeId);
    run.violations.push(...compareValues('Unsettled transactions', unsettledIds, []));
    run.violations.push(...(await listTotalViolations(database, storeId)));
    for (const phone of run.phones) {
      run.violations.push(...(await listReplicaViolations(run, phone, storeId, stores[index])));
      run.violations.push(...(await listTotalViolations(phone.client.database, storeId)));
    }
  }
  for (const phone of run.phones) {
    const { connectionStatus, queuedCount } = phone.client.state.getState();
    run.violations.push(
      ...compareValues(
        `Sync state of user=${phone.user.name}`,
        { connectionStatus, queuedCount },
        { connectionStatus: 'online', queuedCount: 0 },
      ),
      ...(await listRemainingRows(phone, ['stagedRows'])),
    );
  }
}

/** Runs one seed. Its ids come from the seed, so a database can run each seed only once. */
export async function runSimulation(server: SimulationServer, seed: number): Promise<RunResult> {
  const run = await createRunContext(server, seed);
  let stores: StoreRows[] = [];
  try {
    await createOpeningStock(run);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      server.clock.nowMs += run.random.pickInteger(0, MAX_STEP_DURATION_MS);
      await runRandomStep(run, run.random.pickItem(run.phones), STEPS);
    }
    await convergePhones(run);
    stores = await Promise.all(
      run.storeIds.map((storeId) => readStoreRows(server.database, storeId)),
    );
    await checkFinalState(run, stores);
  } catch (error) {
    run.violations.push(`Exception: ${inspect(error)}`);
  }
  await Promise.all(run.phones.map((phone) => phone.deleteApp()));

  return {
    violations: run.violations,
    events: run.events,
    outcomes: [...run.model.outcomes.values()].map(({ mutationId, status }) => ({
      name: run.mutations.get(mutationId).name,
      status,
    })),
    digest: createHash('sha256').update(JSON.stringify(stores)).digest('hex').slice(0, 12),
  };
}

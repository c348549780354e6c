import { createHash } from 'node:crypto';
import { ERROR_HTTP_STATUSES } from '@phone-shop/domain';
import { getErrorCode } from '@phone-shop/mobile/api';
import { createBackup, restoreBackup } from '@phone-shop/test/simulation-backup';
import { sql } from 'kysely';
import { PULL_PAGE_SIZE } from '../../../apps/server/src/sync/pull';
import { IN_STOCK } from '../generators/devices';
import { createGeneratorContext } from '../generators/generator-context';
import {
  addMembership,
  findMembership,
  getMemberKey,
  pickAccess,
  type RunContext,
} from '../run-context';
import type { SimulatedPhone } from '../simulated-phone';

function pickEmployment(run: RunContext, { isActive }: { isActive: boolean }) {
  return run.random.pickItem(
    run.employments.filter(
      ({ phone, storeId }) => Boolean(findMembership(run, phone, storeId)) === isActive,
    ),
  );
}

export async function changePermissions(run: RunContext) {
  const employment = pickEmployment(run, { isActive: true });
  if (!employment) {
    return false;
  }
  const { phone, storeId, membershipId } = employment;
  const access = pickAccess(run.random);
  await run.ownerApi.memberships.update.mutate({ storeId, membershipId, ...access });
  run.model.memberAccess.set(getMemberKey(phone, storeId), access);
}

export async function removeMember(run: RunContext) {
  const employment = pickEmployment(run, { isActive: true });
  if (!employment) {
    return false;
  }
  const { phone, storeId, membershipId } = employment;
  await run.ownerApi.memberships.remove.mutate({ storeId, membershipId });
  run.model.memberAccess.delete(getMemberKey(phone, storeId));
}

export async function reinviteMember(run: RunContext) {
  const employment = pickEmployment(run, { isActive: false });
  return employment ? addMembership(run, employment) : false;
}

export async function expireSession({ server }: RunContext, { token }: SimulatedPhone) {
  await server.database
    .updateTable('session')
    .set({ expiresAt: server.clock.getNow().toISOString() })
    .where('tokenHash', '=', createHash('sha256').update(token).digest('hex'))
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Transfers a device that the owner's phone shows in stock, and then repeats the request. */
export async function transferDevice({ random, storeIds, phones, ownerApi }: RunContext) {
  const [storeId, destinationStoreId] = random.pickBoolean() ? storeIds : storeIds.toReversed();
  const { pickRow } = createGeneratorContext(random, phones[0].client.database, storeId);
  const device = await pickRow('device', IN_STOCK);
  if (!device) {
    return false;
  }

  const transfer = {
    storeId,
    destinationStoreId,
    transferId: random.createId(),
    deviceId: device.id,
    expectedPurchaseId: device.purchaseId,
  };
  try {
    await ownerApi.devices.transfer.mutate(transfer);
  } catch (error) {
    const isRefusal = ERROR_HTTP_STATUSES[getErrorCode(error)] < 500;
    if (isRefusal) {
      return false;
    }
    throw error;
  }
  await ownerApi.devices.transfer.mutate(transfer);
}

/** Inserts about one page of customers, once in a run, so that later pulls have two pages. */
export async function insertCustomerPage({ server, random, storeIds, phones, events }: RunContext) {
  if (events.includes(insertCustomerPage.name)) {
    return false;
  }
  const rowCount = PULL_PAGE_SIZE + random.pickInteger(-20, 5);
  await sql`
    with locked as (update store set version = version + 1 where id = ${storeIds[0]} returning *)
    insert into customer (id, "storeId", version, "fullName", "searchText", "createdBy", "createdAt")
    select md5(id::text || index)::uuid, id, version, 'Ali', 'ali', ${phones[0].user.id}, '2020-01-01Z'
    from locked, generate_series(1, ${rowCount}) as index
  `.execute(server.database);
}

export async function backUpDatabase(run: RunContext) {
  run.backup = {
    stores: await createBackup(run.server.database, run.storeIds),
    model: structuredClone(run.model),
  };
}

export async function restoreDatabase(run: RunContext) {
  if (!run.backup) {
    return false;
  }
  await restoreBackup(run.server.database, run.backup.stores);
  run.model = structuredClone(run.backup.model);
  run.isRestored = true;
}

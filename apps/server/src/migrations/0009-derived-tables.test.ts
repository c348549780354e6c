import { createOwner } from '@phone-shop/test/api-users';
import {
  createDatabasePrefix,
  dropDatabases,
  getTestDatabaseUrl,
} from '@phone-shop/test/databases';
import { ALL_TIME, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { startServer } from '@phone-shop/test/start-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { derivedTablesSql } from './0009-derived-tables';

const REVERT_MIGRATION_SQL = `
  drop view "deviceTotal";
  drop table "deviceModel", "tradeTotal", "cashTotal";
  drop function "addDeviceModel", "updateTradeTotal", "updateCashTotal" cascade;
  drop procedure "addToTradeTotal", "addToCashTotal";
`;

const databaseName = createDatabasePrefix();
let server;
let owner;

beforeAll(async () => {
  server = await startServer(getTestDatabaseUrl(databaseName));
  owner = await createOwner(server);
  await server.context.pool.query(REVERT_MIGRATION_SQL);
  await sellDevice(owner, await purchaseDevice(owner));
  await server.context.pool.query(derivedTablesSql);
});

afterAll(async () => {
  await server.app.close();
  await dropDatabases(databaseName);
});

it('includes earlier trades in the totals', async () => {
  expect(await owner.runQuery('dashboard.summary', { period: ALL_TIME })).toMatchObject({
    purchaseCount: 1,
    saleTotalKurus: 1_450_000,
    netKurus: 250_000,
  });
});

it('finds an earlier device by its model', async () => {
  const { items } = await owner.runQuery('devices.list', { search: 'iphone 13' });

  expect(items).toHaveLength(1);
});

import { createSqlJsDriver } from '@phone-shop/test/sql-js';
import { expect, it } from 'vitest';
import { migrateReplica, MIGRATIONS } from './migrate';

it('includes the devices of a version 1 replica in deviceTotal', async () => {
  const sqlite = await createSqlJsDriver().openDatabase('replica');
  await sqlite.executeScript(`
    ${MIGRATIONS[0]}
    pragma user_version = 1;
    insert into device (id, storeId, searchText, status) values ('device', 'store', 'nokia', 'sold');
  `);

  await migrateReplica(sqlite);

  expect(await sqlite.executeStatement('select * from deviceTotal', [])).toEqual([
    { storeId: 'store', searchText: 'nokia', status: 'sold', deviceCount: 1 },
  ]);
});

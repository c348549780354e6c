import type { StoreFields } from '@phone-shop/domain';
import type { DevServer } from '../server/create-dev-server';
import { seedAccessories } from './accessories';
import { seedCashEntries } from './cash';
import { seedCounts } from './counts';
import { seedDeals } from './deals';
import type { DemoStore } from './demo-store';
import { seedDocuments } from './documents';
import { addDemoStaff, createDemoUser, DEMO_OWNER } from './members';
import { seedNotificationState } from './notifications';
import { createRandom } from './random';
import { seedSmsConfirmations } from './sms-confirmations';
import { createApiMember, type ApiMember, type ApiUser } from './store-client';
import { seedTrading } from './trading';

async function createStore(user: ApiUser, fields: StoreFields): Promise<ApiMember> {
  const { storeId } = await user.api.stores.create.mutate(fields);
  return createApiMember(user, storeId);
}

/** Creates two stores with several months of trading, through the API. Runs once per database. */
export async function seedDemoData(server: DevServer): Promise<void> {
  const existingOwner = await server.context.database
    .selectFrom('user')
    .select('id')
    .where('email', '=', DEMO_OWNER.email)
    .executeTakeFirst();
  if (existingOwner) {
    return;
  }

  const user = await createDemoUser(server, DEMO_OWNER);
  const mainOwner = await createStore(user, {
    name: 'Merkez İletişim',
    city: 'İstanbul',
    phone: '0500 000 00 01',
  });
  const branchOwner = await createStore(user, {
    name: 'Merkez İletişim Nilüfer',
    city: 'Bursa',
    phone: '0500 000 00 02',
  });
  const mainStore: DemoStore = {
    server,
    owner: mainOwner,
    staff: await addDemoStaff(server, mainOwner),
    random: createRandom(1),
  };
  const branchStore: DemoStore = {
    server,
    owner: branchOwner,
    staff: branchOwner,
    random: createRandom(2),
  };

  await seedTrading(mainStore, { dayCount: 120, stockSize: 40 });
  await seedTrading(branchStore, { dayCount: 45, stockSize: 15 });
  await seedDeals(mainStore);
  await seedCashEntries(mainStore, 120);
  await seedCashEntries(branchStore, 45);
  await seedSmsConfirmations(mainStore);
  await seedDocuments(mainStore);
  await seedAccessories(mainStore);
  await seedCounts(mainStore);
  await seedNotificationState(mainStore);
}

import { MAX_PRICE_KURUS } from '@phone-shop/domain';
import type { ApiMember } from '../../dev/demo/store-client';
import { addCashEntry, createCustomer, purchaseDevice, sellDevice } from '../support/factories';
import type { RunningServer } from '../support/start-server';

export const LONG_PERSON_NAME = 'Şükriye Gülümser Büyükçekmeceli Karamustafaoğulları Öztürkmen';
export const LONG_PRODUCT_NAME = 'Galaxy Z Fold Özel Üretim Çift Hatlı Koleksiyon Sürümü Ultra';
const LONG_STORE_NAME = 'Öz Güneydoğu Anadolu İletişim ve Bilişim Hizmetleri Mağazası';

/** Makes the store's name and its newest records as long and as large as the limits allow. */
export async function seedExtremeValues(server: RunningServer, owner: ApiMember) {
  await server.context.database
    .updateTable('store')
    .set({ name: LONG_STORE_NAME })
    .where('id', '=', owner.storeId)
    .execute();
  const customerId = await createCustomer(owner, {
    fullName: LONG_PERSON_NAME,
    phone: '0500 000 00 99',
  });
  const purchase = {
    customerId,
    priceKurus: MAX_PRICE_KURUS - 1,
    device: {
      brand: 'Samsung',
      modelText: LONG_PRODUCT_NAME,
      storageGb: 1024,
      colour: 'titanium',
      listPriceKurus: MAX_PRICE_KURUS,
      isPublic: true,
    },
  };
  await sellDevice(owner, await purchaseDevice(owner, purchase), {
    customerId,
    priceKurus: MAX_PRICE_KURUS,
  });
  await purchaseDevice(owner, purchase);
  await addCashEntry(owner, { amountKurus: MAX_PRICE_KURUS - 1, note: LONG_STORE_NAME });
}

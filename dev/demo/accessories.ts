import { randomUUID } from 'node:crypto';
import { getDemoTime, type DemoStore } from './demo-store';

const OPENING_DAYS_AGO = 60;
const GOODS_IN_DAYS_AGO = 12;

// Name, cost and price in lira, days between sales, and the quantity that remains today.
const PRODUCTS = [
  ['USB-C kablo 1 m', 85, 250, 3, 34],
  ['Lightning kablo 1 m', 95, 275, 5, 3],
  ['20 W hızlı şarj adaptörü', 240, 550, 4, 18],
  ['iPhone 15 silikon kılıf', 110, 350, 6, 12],
  ['iPhone 13 şeffaf kılıf', 45, 200, 7, 2],
  ['Galaxy A55 cüzdanlı kılıf', 90, 300, 11, 9],
  ['Temperli cam ekran koruyucu', 25, 200, 3, 56],
  ['Bluetooth kulaklık', 520, 1100, 9, 7],
  ['Powerbank 10.000 mAh', 430, 850, 10, 0],
  ['Araç içi telefon tutucu', 120, 320, 13, 11],
  ['128 GB hafıza kartı', 290, 520, 17, 6],
  ['Akıllı saat kordonu 44 mm', 70, 250, 15, 14],
] as const;

/** Returns an EAN-13 with the prefix 200, which GS1 reserves for use inside a store. */
function createBarcode(index: number): string {
  const digits = `200481${String(1037 * (index + 1)).padStart(6, '0')}`;
  const weightedSum = [...digits].reduce(
    (sum, digit, position) => sum + Number(digit) * (position % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

async function seedProduct(
  { owner, staff, random }: DemoStore,
  [name, costLira, priceLira, saleIntervalDays, finalQuantity]: (typeof PRODUCTS)[number],
  index: number,
): Promise<void> {
  const accessoryId = randomUUID();
  const outgoingMovements = [];
  for (let daysAgo = index % 5; daysAgo < OPENING_DAYS_AGO; daysAgo += saleIntervalDays) {
    const isGift = random.getInteger(1, 8) === 1;
    outgoingMovements.push({
      daysAgo,
      member: random.pickItem([owner, staff]),
      kind: isGift ? ('gift' as const) : ('sale' as const),
      quantity: isGift ? 1 : random.pickItem([1, 1, 2]),
      unitPriceKurus: isGift ? null : priceLira * 100,
      paymentMethod: random.pickItem(['cash', 'cash', 'card'] as const),
    });
  }
  const goodsIn = {
    daysAgo: GOODS_IN_DAYS_AGO + index,
    member: owner,
    kind: 'in',
    quantity: Math.max(2, Math.floor(finalQuantity / 5) * 5),
    unitPriceKurus: costLira * 100,
    paymentMethod: 'transfer',
    note: 'Toptancıdan',
  } as const;
  const damagedQuantity = index % 6 === 0 ? 1 : 0;
  const outgoingQuantity = outgoingMovements.reduce((sum, { quantity }) => sum + quantity, 0);

  await owner.runMutation(
    'accessories.create',
    {
      accessoryId,
      name,
      sku: createBarcode(index),
      costPriceKurus: (costLira - 5) * 100,
      salePriceKurus: priceLira * 100,
      lowStockThreshold: 5,
      openingQuantity: finalQuantity + damagedQuantity + outgoingQuantity - goodsIn.quantity,
    },
    getDemoTime(OPENING_DAYS_AGO, 9),
  );
  const movements = [goodsIn, ...outgoingMovements].sort(
    (first, second) => second.daysAgo - first.daysAgo,
  );
  for (const { daysAgo, member, ...movement } of movements) {
    const hour = movement.kind === 'in' ? 9.5 : random.getInteger(600, 1080) / 60;
    await member.runMutation(
      'accessories.move',
      { ...movement, movementId: randomUUID(), accessoryId },
      getDemoTime(daysAgo, hour),
    );
  }
  if (damagedQuantity > 0) {
    await staff.runMutation(
      'accessories.correctQuantity',
      {
        movementId: randomUUID(),
        accessoryId,
        expectedQuantity: finalQuantity + damagedQuantity,
        quantity: finalQuantity,
        note: 'Kutudan hasarlı çıktı',
      },
      getDemoTime(2, 18.5),
    );
  }
}

export async function seedAccessories(store: DemoStore): Promise<void> {
  for (const [index, product] of PRODUCTS.entries()) {
    await seedProduct(store, product, index);
  }
}

import { randomUUID } from 'node:crypto';
import { getDemoTime, type DemoStore } from './demo-store';

const RECURRING_ENTRIES = [
  {
    intervalDays: 30,
    latestDaysAgo: 6,
    category: 'expense',
    direction: 'out',
    paymentMethod: 'transfer',
    amountKurus: 1_800_000,
    note: 'Dükkân kirası',
  },
  {
    intervalDays: 30,
    latestDaysAgo: 17,
    category: 'expense',
    direction: 'out',
    paymentMethod: 'card',
    amountKurus: 234_000,
    note: 'Elektrik faturası',
  },
  {
    intervalDays: 5,
    latestDaysAgo: 1,
    category: 'expense',
    direction: 'out',
    paymentMethod: 'cash',
    amountKurus: 45_000,
    note: 'Öğle yemeği',
  },
  {
    intervalDays: 4,
    latestDaysAgo: 0,
    category: 'repair',
    direction: 'in',
    paymentMethod: 'cash',
    amountKurus: 275_000,
    note: 'Ekran değişimi',
  },
  {
    intervalDays: 9,
    latestDaysAgo: 2,
    category: 'other_income',
    direction: 'in',
    paymentMethod: 'cash',
    amountKurus: 40_000,
    note: 'Veri aktarımı',
  },
] as const;

export async function seedCashEntries(
  { owner, random }: DemoStore,
  dayCount: number,
): Promise<void> {
  for (const { intervalDays, latestDaysAgo, ...entry } of RECURRING_ENTRIES) {
    for (let daysAgo: number = latestDaysAgo; daysAgo <= dayCount; daysAgo += intervalDays) {
      const occurredAt = getDemoTime(daysAgo, random.getInteger(600, 800) / 60);
      await owner.runMutation('cash.add', { ...entry, movementId: randomUUID() }, occurredAt);
    }
  }
}

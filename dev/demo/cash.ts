import { randomUUID } from 'node:crypto';
import { getDemoTime, type DemoStore } from './demo-store';

const RECURRING_ENTRIES = [
  [30, 6, 'expense', 'out', 'transfer', 18_000, 'Dükkân kirası'],
  [30, 17, 'expense', 'out', 'card', 2340, 'Elektrik faturası'],
  [5, 1, 'expense', 'out', 'cash', 450, 'Öğle yemeği'],
  [4, 0, 'repair', 'in', 'cash', 2750, 'Ekran değişimi'],
  [9, 2, 'other_income', 'in', 'cash', 400, 'Veri aktarımı'],
] as const;

export async function seedCashEntries(
  { owner, random }: DemoStore,
  dayCount: number,
): Promise<void> {
  for (const [
    intervalDays,
    latestDaysAgo,
    category,
    direction,
    paymentMethod,
    lira,
    note,
  ] of RECURRING_ENTRIES) {
    for (let daysAgo: number = latestDaysAgo; daysAgo <= dayCount; daysAgo += intervalDays) {
      const entry = {
        movementId: randomUUID(),
        category,
        direction,
        paymentMethod,
        amountKurus: lira * 100,
        note,
      };
      await owner.runMutation(
        'cash.add',
        entry,
        getDemoTime(daysAgo, random.getInteger(600, 800) / 60),
      );
    }
  }
}

import { randomUUID } from 'node:crypto';
import { getDemoTime, type DemoStore } from './demo-store';

const FIRST_NAMES = 'Elif Mert Can Ayşe Emre Selin Burak Gül Oğuz İrem Hakan Derya Ömer'.split(' ');
const LAST_NAMES = 'Şahin Yıldız Işık Demir Çelik Öztürk Arslan Doğan Koç Güneş Aksoy'.split(' ');

/** Returns the customers' ids. Their numbers use the unassigned prefix 0500. */
export async function seedCustomers(
  { owner }: DemoStore,
  customerCount: number,
): Promise<string[]> {
  const customerIds: string[] = [];
  for (let index = 0; index < customerCount; index++) {
    const { customerId } = await owner.runMutation(
      'customers.create',
      {
        customerId: randomUUID(),
        fullName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
        phone: `0500 000 00 ${index + 10}`,
        nationalId: index === 0 ? '10000000146' : null,
      },
      getDemoTime(130 + index, 12),
    );
    customerIds.push(customerId);
  }
  return customerIds;
}

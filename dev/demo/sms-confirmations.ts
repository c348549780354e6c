import { ONE_TIME_CODE } from '@phone-shop/domain';
import type { DemoStore } from './demo-store';

const CONFIRMED_DEVICE_COUNT = 12;

async function verifyPurchase({ server, owner }: DemoStore, purchaseId: string): Promise<void> {
  const input = { storeId: owner.storeId, purchaseId };
  await owner.api.smsConfirmations.send.mutate(input);
  // Removing the message keeps the seed's codes out of the dev inbox.
  const messageIndex = server.inbox.findIndex(({ channel }) => channel === 'sms');
  const [message] = server.inbox.splice(messageIndex, 1);
  const code = message?.text.slice(0, ONE_TIME_CODE.length) ?? '';
  await owner.api.smsConfirmations.verify.mutate({ ...input, code });
}

/** Verifies the purchases of the newest devices in stock, and skips every fourth one. */
export async function seedSmsConfirmations(store: DemoStore): Promise<void> {
  const { owner } = store;
  const devices = await owner.runQuery('devices.list', {
    status: 'in_stock',
    limit: CONFIRMED_DEVICE_COUNT,
  });
  for (const [index, { id: deviceId }] of devices.items.entries()) {
    const { purchaseId } = await owner.runQuery('devices.get', { deviceId });
    if (index % 4 === 3) {
      await owner.runMutation('smsConfirmations.skip', { purchaseId });
    } else {
      await verifyPurchase(store, purchaseId);
    }
  }
}

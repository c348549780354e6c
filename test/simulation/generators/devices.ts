import { createLabelCode, WRITE_OFF_REASONS, type Purchase } from '@phone-shop/domain';
import { completeImei } from '../../../dev/demo/random';
import { pickCustomerId } from './customers';
import type { GeneratorContext, Generators } from './generator-context';

// With so few IMEIs, phones buy the same device, and buy back the devices that others sold.
const IMEI_COUNT = 24;

export const IN_STOCK = "deletedAt is null and status = 'in_stock'";

export function pickImei({ pickInteger }: GeneratorContext) {
  return completeImei(String(35_000_000_000_000 + pickInteger(1, IMEI_COUNT)));
}

export async function createPurchase(
  context: GeneratorContext,
  customerId: string | null,
): Promise<Purchase> {
  const { pickRow, pickBoolean, pickItem, pickPrice, createId, createBytes } = context;
  const imei = pickImei(context);
  const knownDevice = await pickRow('device', `deletedAt is null and '${imei}' in (imei, imei2)`);
  return {
    purchaseId: createId(),
    deviceId: knownDevice?.id ?? createId(),
    labelCode: createLabelCode(createBytes),
    priceKurus: pickPrice(),
    device: {
      imei,
      imei2: pickBoolean(15) ? pickImei(context) : undefined,
      modelText: 'iPhone 13',
      condition: customerId ? 'used' : 'new',
      listPriceKurus: pickItem([null, pickPrice()]),
      isPublic: pickBoolean(),
    },
  };
}

export const deviceGenerators: Generators = {
  async 'devices.purchase'(context) {
    const customerId = context.pickItem([null, await pickCustomerId(context)]);
    const purchase = await createPurchase(context, customerId);
    return { ...purchase, customerId, paymentMethod: context.pickPaymentMethod() };
  },

  async 'devices.update'(context) {
    const device = await context.pickRow('device');
    const changes = context.pickFields({
      imei: pickImei(context),
      serial: `SERIAL${context.pickInteger(1, 6)}`,
      batteryHealthPercent: context.pickInteger(70, 100),
      warrantyEnd: '2027-06-30',
      listPriceKurus: context.pickPrice(),
    });
    return device && { deviceId: device.id, changes };
  },

  async 'devices.delete'({ pickRow }) {
    const device = await pickRow('device');
    return device && { deviceId: device.id };
  },

  async 'devices.addRepair'({ pickRow, pickPrice, createId }) {
    const device = await pickRow('device');
    return (
      device && {
        movementId: createId(),
        deviceId: device.id,
        expectedPurchaseId: device.purchaseId,
        amountKurus: pickPrice(),
      }
    );
  },

  async 'devices.writeOff'({ pickRow, pickItem, createId }) {
    const device = await pickRow('device', IN_STOCK);
    return (
      device && {
        writeOffId: createId(),
        deviceId: device.id,
        expectedPurchaseId: device.purchaseId,
        reason: pickItem(WRITE_OFF_REASONS),
      }
    );
  },

  async 'devices.recordRegistryCheck'({ pickRow, pickItem }) {
    const device = await pickRow('device');
    const registryStatus = pickItem(['registered', 'blocked']);
    return device && { deviceId: device.id, expectedImei: device.imei, registryStatus };
  },
};

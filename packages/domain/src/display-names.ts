import type { AccessoryMovementKind } from './accessories/tables';
import type { CashCategory, PaymentMethod } from './cash/tables';
import type { DeviceRow } from './devices/tables';
import type { TransactionKind } from './transactions/tables';
import type { Language } from './values/language';

interface DisplayNames {
  deviceTypes: Record<DeviceRow['type'], string>;
  deviceConditions: Record<DeviceRow['condition'], string>;
  deviceStatuses: Record<DeviceRow['status'], string>;
  transactionKinds: Record<TransactionKind, string>;
  accessoryMovementKinds: Record<AccessoryMovementKind, string>;
  cashCategories: Record<CashCategory, string>;
  paymentMethods: Record<PaymentMethod, string>;
}

/**
 * The names of stored values, for the app, exports, labels and the public page. The importer must
 * recognize the device statuses and conditions.
 */
export const DISPLAY_NAMES: Record<Language, DisplayNames> = {
  en: {
    deviceTypes: { phone: 'Phone', tablet: 'Tablet', smart: 'Smart device' },
    deviceConditions: { new: 'New', used: 'Used', refurbished: 'Refurbished' },
    deviceStatuses: {
      in_stock: 'In stock',
      sold: 'Sold',
      transferred: 'Transferred',
      written_off: 'Written off',
    },
    transactionKinds: {
      purchase: 'Purchase',
      opening_stock: 'Opening stock',
      transfer_in: 'Transferred in',
      sale: 'Sale',
      return: 'Return',
      transfer_out: 'Transferred out',
      write_off: 'Write-off',
    },
    accessoryMovementKinds: {
      opening_stock: 'Opening stock',
      in: 'Goods in',
      sale: 'Sale',
      gift: 'Gift',
      correction: 'Correction',
    },
    cashCategories: {
      device_purchase: 'Device purchase',
      device_sale: 'Device sale',
      accessory_purchase: 'Accessory purchase',
      accessory_sale: 'Accessory sale',
      receivable_payment: 'Credit payment',
      other_income: 'Other income',
      expense: 'Expense',
      repair: 'Repair',
      refund: 'Refund',
    },
    paymentMethods: { cash: 'Cash', card: 'Card', transfer: 'Transfer' },
  },
  tr: {
    deviceTypes: { phone: 'Telefon', tablet: 'Tablet', smart: 'Akıllı cihaz' },
    deviceConditions: { new: 'Sıfır', used: 'İkinci el', refurbished: 'Yenilenmiş' },
    deviceStatuses: {
      in_stock: 'Stokta',
      sold: 'Satıldı',
      transferred: 'Sevk edildi',
      written_off: 'Stoktan düşüldü',
    },
    transactionKinds: {
      purchase: 'Alış',
      opening_stock: 'Açılış stoğu',
      transfer_in: 'Sevkle geldi',
      sale: 'Satış',
      return: 'İade',
      transfer_out: 'Sevk edildi',
      write_off: 'Stoktan düşme',
    },
    accessoryMovementKinds: {
      opening_stock: 'Açılış stoğu',
      in: 'Mal girişi',
      sale: 'Satış',
      gift: 'Hediye',
      correction: 'Düzeltme',
    },
    cashCategories: {
      device_purchase: 'Cihaz alışı',
      device_sale: 'Cihaz satışı',
      accessory_purchase: 'Aksesuar alışı',
      accessory_sale: 'Aksesuar satışı',
      receivable_payment: 'Veresiye tahsilatı',
      other_income: 'Diğer gelir',
      expense: 'Gider',
      repair: 'Tamir',
      refund: 'İade',
    },
    paymentMethods: { cash: 'Nakit', card: 'Kart', transfer: 'Havale' },
  },
};

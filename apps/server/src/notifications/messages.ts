import type { AuditRecordType, Language } from '@phone-shop/domain';

interface NotificationMessages {
  formatPurchase(deviceName: string): string;
  formatSale(deviceName: string): string;
  formatRejections(mutationCount: number): string;
  formatCountResult(countedCount: number, notCountedCount: number): string;
  formatSummary(notificationCount: number): string;
  needsAttention: string;
  countFinished: string;
  smsFailed: string;
  purchaseSaved: string;
  invitationSent: string;
  invitationAccepted: string;
  deletions: Record<AuditRecordType, string>;
}

export const MESSAGES: Record<Language, NotificationMessages> = {
  en: {
    formatPurchase: (deviceName) => `${deviceName} bought`,
    formatSale: (deviceName) => `${deviceName} sold`,
    formatRejections: (mutationCount) =>
      mutationCount === 1 ? "A change wasn't saved" : `${mutationCount} changes weren't saved`,
    formatCountResult: (countedCount, notCountedCount) =>
      `${countedCount} counted, ${notCountedCount} not counted`,
    formatSummary: (notificationCount) => `${notificationCount} new notifications`,
    needsAttention: 'Needs attention',
    countFinished: 'Count finished',
    smsFailed: 'SMS could not be sent',
    purchaseSaved: 'The purchase is saved',
    invitationSent: "You're invited to a store",
    invitationAccepted: 'Invitation accepted',
    deletions: {
      device: 'Device deleted',
      purchase: 'Purchase deleted',
      sale: 'Sale deleted',
      return: 'Return deleted',
      write_off: 'Write-off deleted',
      cash_movement: 'Cash entry deleted',
      customer: 'Customer deleted',
      document: 'Document deleted',
      accessory: 'Accessory deleted',
      accessory_movement: 'Accessory movement deleted',
    },
  },
  tr: {
    formatPurchase: (deviceName) => `${deviceName} alındı`,
    formatSale: (deviceName) => `${deviceName} satıldı`,
    formatRejections: (mutationCount) => `${mutationCount} işlem kaydedilemedi`,
    formatCountResult: (countedCount, notCountedCount) =>
      `${countedCount} cihaz sayıldı, ${notCountedCount} cihaz sayılmadı`,
    formatSummary: (notificationCount) => `${notificationCount} yeni bildirim`,
    needsAttention: 'Kontrol bekliyor',
    countFinished: 'Sayım tamamlandı',
    smsFailed: 'SMS gönderilemedi',
    purchaseSaved: 'Alış kaydedildi',
    invitationSent: 'Bir mağazaya davet edildiniz',
    invitationAccepted: 'Davet kabul edildi',
    deletions: {
      device: 'Cihaz silindi',
      purchase: 'Alış silindi',
      sale: 'Satış silindi',
      return: 'İade silindi',
      write_off: 'Stoktan düşme kaydı silindi',
      cash_movement: 'Kasa hareketi silindi',
      customer: 'Müşteri silindi',
      document: 'Belge silindi',
      accessory: 'Aksesuar silindi',
      accessory_movement: 'Aksesuar hareketi silindi',
    },
  },
};

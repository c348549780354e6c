import { defineMessages } from '../define-messages';

export const exporting = defineMessages({
  en: {
    periodSection: 'Excel for the accountant',
    recordSection: 'Full lists in Excel',
    preparing: 'Preparing the file…',
    hiddenCosts: 'Your files leave out margins and the costs that others entered.',
    kinds: {
      devices: { title: 'Devices', description: 'In stock and sold', fileName: 'devices' },
      accessories: {
        title: 'Accessories',
        description: 'Quantities and prices',
        fileName: 'accessories',
      },
      customers: { title: 'Customers', description: 'Contact details', fileName: 'customers' },
      transactions: {
        title: 'Transactions',
        description: 'Purchases, sales and returns',
        fileName: 'transactions',
      },
      cash: { title: 'Cash', description: 'All money in and out', fileName: 'cash' },
    },
    priceList: {
      title: 'Price list',
      description: 'Your stock as a message, without costs or IMEIs',
      share: 'Share as a message',
      emptyTitle: 'No devices in stock',
      emptyMessage: 'Buy or import a device, and it appears in this list.',
    },
  },
  tr: {
    periodSection: 'Muhasebe için Excel',
    recordSection: 'Tam listeler (Excel)',
    preparing: 'Dosya hazırlanıyor…',
    hiddenCosts: 'Dosyalarınızda kâr ve başkalarının girdiği alış fiyatları yer almaz.',
    kinds: {
      devices: {
        title: 'Cihazlar',
        description: 'Stoktakiler ve satılanlar',
        fileName: 'cihazlar',
      },
      accessories: {
        title: 'Aksesuarlar',
        description: 'Adetler ve fiyatlar',
        fileName: 'aksesuarlar',
      },
      customers: { title: 'Müşteriler', description: 'İletişim bilgileri', fileName: 'musteriler' },
      transactions: {
        title: 'İşlemler',
        description: 'Alış, satış ve iadeler',
        fileName: 'islemler',
      },
      cash: { title: 'Kasa', description: 'Tüm giriş ve çıkışlar', fileName: 'kasa' },
    },
    priceList: {
      title: 'Fiyat listesi',
      description: 'Stoğunuz tek mesajda; alış fiyatı ve IMEI içermez',
      share: 'Mesaj olarak paylaş',
      emptyTitle: 'Stokta cihaz yok',
      emptyMessage: 'Aldığınız veya içe aktardığınız cihazlar bu listede görünür.',
    },
  },
});

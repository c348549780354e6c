import { defineMessages } from '../define-messages';

export const purchases = defineMessages({
  en: {
    title: 'Purchase',
    price: 'Purchase price',
    save: 'Save purchase',
    buyFor: 'Buy for {{amount}}',
    saved: 'Purchase saved',
    sellerRequired: 'Required unless the device is new',
  },
  tr: {
    title: 'Alış',
    price: 'Alış fiyatı',
    save: 'Alışı kaydet',
    buyFor: 'Satın al · {{amount}}',
    saved: 'Alış kaydedildi',
    sellerRequired: 'Sıfır olmayan cihazlarda zorunlu',
  },
});

import { defineMessages } from '../define-messages';

export const sales = defineMessages({
  en: {
    title: 'Sale',
    chooseDevice: 'Which device?',
    price: 'Sale price',
    save: 'Save sale',
    sellFor: 'Sell for {{amount}}',
    saved: 'Sale saved',
    walkIn: 'Walk-in customer',
    walkInHint: 'Leave empty for a walk-in customer',
    belowCostTitle: 'Sell below cost?',
    belowCostMessage: 'This device cost {{cost}}. You would lose {{loss}}.',
    sellAnyway: 'Sell anyway',
  },
  tr: {
    title: 'Satış',
    chooseDevice: 'Hangi cihaz?',
    price: 'Satış fiyatı',
    save: 'Satışı kaydet',
    sellFor: '{{amount}} ile sat',
    saved: 'Satış kaydedildi',
    walkIn: 'Kayıtsız müşteri',
    walkInHint: 'Müşteriyi kaydetmeyecekseniz boş bırakın',
    belowCostTitle: 'Zararına satılsın mı?',
    belowCostMessage: 'Bu cihazın alışı {{cost}}. Zararınız {{loss}} olacak.',
    sellAnyway: 'Yine de sat',
  },
});

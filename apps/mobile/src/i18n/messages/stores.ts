import { defineMessages } from '../define-messages';

export const stores = defineMessages({
  en: {
    onboardingTitle: 'Create your store',
    onboardingMessage:
      "These details appear on your labels' pages and your paperwork. You can change them later.",
    name: 'Store name',
    phone: 'Phone',
    city: 'City',
    taxNumber: 'Tax number',
    create: 'Create store',
    switch: 'Switch store',
  },
  tr: {
    onboardingTitle: 'Mağazanızı oluşturun',
    onboardingMessage:
      'Bu bilgiler cihaz sayfalarında ve belgelerinizde görünür. Sonradan değiştirebilirsiniz.',
    name: 'Mağaza adı',
    phone: 'Telefon',
    city: 'Şehir',
    taxNumber: 'Vergi numarası',
    create: 'Mağazayı oluştur',
    switch: 'Mağaza değiştir',
  },
});

import { defineMessages } from '../define-messages';

export const customers = defineMessages({
  en: {
    parties: {
      seller: 'Seller',
      buyer: 'Buyer',
    },
    choose: {
      seller: 'Choose seller',
      buyer: 'Choose buyer',
    },
    remove: {
      seller: 'Remove seller',
      buyer: 'Remove buyer',
    },
    new: 'New customer',
    save: 'Save customer',
    fullName: 'Full name',
    phone: 'Phone',
    nationalId: 'ID or passport number',
    searchPlaceholder: 'Name or phone',
    emptyTitle: 'No customers yet',
    emptyMessage: 'The people you buy from and sell to are kept here.',
  },
  tr: {
    parties: {
      seller: 'Satıcı',
      buyer: 'Alıcı',
    },
    choose: {
      seller: 'Satıcı seç',
      buyer: 'Alıcı seç',
    },
    remove: {
      seller: 'Satıcıyı kaldır',
      buyer: 'Alıcıyı kaldır',
    },
    new: 'Yeni müşteri',
    save: 'Müşteriyi kaydet',
    fullName: 'Ad soyad',
    phone: 'Telefon',
    nationalId: 'T.C. kimlik veya pasaport no',
    searchPlaceholder: 'Ad veya telefon',
    emptyTitle: 'Henüz müşteri yok',
    emptyMessage: 'Cihaz aldığınız ve sattığınız kişiler burada saklanır.',
  },
});

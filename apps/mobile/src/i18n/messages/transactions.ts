import { DISPLAY_NAMES } from '@phone-shop/domain';
import { defineMessages } from '../define-messages';

export const transactions = defineMessages({
  en: {
    kinds: DISPLAY_NAMES.en.transactionKinds,
    withCustomer: {
      purchase: 'Bought from {{name}}',
      sale: 'Sold to {{name}}',
    },
    marginAmount: 'Margin {{amount}}',
    correct: 'Correct record',
    correctionNotice: 'Cash is corrected on the original date. The owner can see this change.',
    deleteTitle: 'Delete this record?',
    deleteMessages: {
      purchase: 'The device leaves your stock, and its payment is reversed in Cash.',
      sale: 'The device returns to stock, and its payments are reversed in Cash. Any trade-in, accessories and credit are undone too.',
      return: 'The device counts as sold again, and the refund is reversed in Cash.',
      write_off: 'The device returns to stock.',
    },
    rejectedTitle: "This wasn't saved",
    rejectedMessage: "It isn't in your stock or cash. What you entered is kept.",
    seeReason: 'See why',
  },
  tr: {
    kinds: DISPLAY_NAMES.tr.transactionKinds,
    withCustomer: {
      purchase: 'Alış · {{name}}',
      sale: 'Satış · {{name}}',
    },
    marginAmount: 'Kâr {{amount}}',
    correct: 'Kaydı düzelt',
    correctionNotice:
      'Düzeltme, işlemin yapıldığı günün kasasına yansır. Mağaza sahibi bu değişikliği görür.',
    deleteTitle: 'Kayıt silinsin mi?',
    deleteMessages: {
      purchase: 'Cihaz stoktan çıkar, ödemesi kasada iptal edilir.',
      sale: 'Cihaz stoğa döner, ödemeleri kasada iptal edilir. Varsa takas, aksesuar ve veresiye de geri alınır.',
      return: 'Cihaz yeniden satılmış sayılır, iade kasada iptal edilir.',
      write_off: 'Cihaz stoğa döner.',
    },
    rejectedTitle: 'İşlem kaydedilemedi',
    rejectedMessage: 'Stoğa ve kasaya yansımadı. Girdiğiniz bilgiler saklandı.',
    seeReason: 'Nedenini gör',
  },
});

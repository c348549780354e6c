import { defineMessages } from '../define-messages';

export const identify = defineMessages({
  en: {
    title: 'Identify device',
    kind: 'Identify by',
    digitCount: '{{digitCount}} of {{total}}',
    hints: {
      imei: 'Dial *#06# on the device to show its IMEI, or scan the barcode on its box.',
      serial: 'Use the serial number for a tablet or watch that has no IMEI.',
    },
    unknownLabel: "This label doesn't belong to a device in this store.",
    actions: {
      purchase: 'Continue',
      sale: 'Sell',
      repurchase: 'Buy again',
    },
    results: {
      purchase: 'New to your store. Continue to record the purchase.',
      sale: 'This device is in your stock.',
      repurchase: "You've had this device before. Buying it again keeps its history and label.",
    },
    inOtherStore: 'This device is in stock at {{name}}.',
  },
  tr: {
    title: 'Cihazı tanımla',
    kind: 'Tanımlama şekli',
    digitCount: '{{digitCount}}/{{total}}',
    hints: {
      imei: 'IMEI için cihazda *#06# tuşlayın ya da kutudaki barkodu okutun.',
      serial: 'IMEI numarası olmayan tablet ve saatlerde seri numarasını kullanın.',
    },
    unknownLabel: 'Bu etiket bu mağazadaki bir cihaza ait değil.',
    actions: {
      purchase: 'Devam',
      sale: 'Sat',
      repurchase: 'Tekrar al',
    },
    results: {
      purchase: 'Bu cihaz mağazanızda kayıtlı değil. Alışı kaydetmek için devam edin.',
      sale: 'Bu cihaz stoğunuzda.',
      repurchase: 'Bu cihaz daha önce sizdeydi. Tekrar alırsanız geçmişi ve etiketi korunur.',
    },
    inOtherStore: 'Bu cihaz {{name}} mağazasının stoğunda.',
  },
});

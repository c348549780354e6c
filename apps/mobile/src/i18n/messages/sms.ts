import { defineMessages } from '../define-messages';

export const sms = defineMessages({
  en: {
    title: 'SMS confirmation',
    rowLabel: 'Seller SMS',
    toggleDescription: 'Sends a code to {{phone}} when you save.',
    chooseSeller: 'Choose the customer first.',
    sendOffline: "SMS needs a connection. You can send it later from the device's page.",
    verifyOffline: 'Verifying needs a connection. You can skip now and verify later.',
    refused: 'SMS could not be sent. {{reason}} The purchase is saved.',
    send: 'Send code',
    verify: 'Verify',
    skip: 'Skip',
    continue: 'Continue without it',
    code: 'Confirmation code',
    expiresIn: 'Expires in {{duration}}',
    remainingAttempts_one: '{{count}} attempt left',
    remainingAttempts_other: '{{count}} attempts left',
    enterLateCode: 'Did it arrive anyway? Enter the code',
    recipient: 'Sent to',
    sentAt: 'Code sent',
    verifiedAt: 'Code entered',
    statuses: {
      not_sent: 'Not sent',
      sent: 'Awaiting code',
      verified: 'Verified',
      skipped: 'Skipped',
      failed: 'Failed',
      expired: 'Expired',
    },
    steps: {
      notSent: {
        title: 'Confirm with the seller',
        message:
          'The seller gets an SMS naming this device and your shop. Reading its code to you confirms the sale.',
      },
      outdated: {
        title: 'Confirm again',
        message:
          'The IMEI, serial number or seller changed, so the earlier confirmation no longer applies.',
      },
      sending: {
        title: 'Sending the code',
        message: 'The purchase is saved. This takes a few seconds.',
      },
      awaitingCode: {
        title: 'Ask the seller for the code',
        message: 'We sent 6 digits to {{phone}}. The purchase is already saved.',
      },
      deliveryFailed: {
        title: 'SMS could not be sent',
        message:
          "The purchase is saved. Check the seller's number, or confirm later from the device's page.",
      },
      expired: {
        title: 'The code has expired',
        message: 'A code works for 10 minutes. The purchase is saved.',
      },
      attemptsExceeded: {
        title: 'Too many wrong attempts',
        message: 'This code no longer works. The purchase is saved.',
      },
      verified: {
        title: 'The seller confirmed the sale',
        message: 'This record is kept with the purchase.',
      },
    },
  },
  tr: {
    title: 'SMS onayı',
    rowLabel: 'Satıcı SMS onayı',
    toggleDescription: 'Kaydedince {{phone}} numarasına kod gönderilir.',
    chooseSeller: 'Önce müşteriyi seçin.',
    sendOffline: 'SMS için internet gerekir. Daha sonra cihaz sayfasından gönderebilirsiniz.',
    verifyOffline: 'Doğrulama için internet gerekir. Şimdi atlayıp sonra doğrulayabilirsiniz.',
    refused: 'SMS gönderilemedi. {{reason}} Alış kaydedildi.',
    send: 'Kod gönder',
    verify: 'Doğrula',
    skip: 'Atla',
    continue: 'Onaysız devam et',
    code: 'Onay kodu',
    expiresIn: 'Kalan süre {{duration}}',
    remainingAttempts_one: '{{count}} deneme kaldı',
    remainingAttempts_other: '{{count}} deneme kaldı',
    enterLateCode: 'SMS yine de ulaştıysa kodu girin',
    recipient: 'Numara',
    sentAt: 'Kod gönderildi',
    verifiedAt: 'Kod girildi',
    statuses: {
      not_sent: 'Gönderilmedi',
      sent: 'Kod bekleniyor',
      verified: 'Onaylandı',
      skipped: 'Atlandı',
      failed: 'Başarısız',
      expired: 'Süresi doldu',
    },
    steps: {
      notSent: {
        title: 'Satıcıdan onay alın',
        message:
          'Satıcıya cihazın ve mağazanızın bilgilerini içeren bir SMS gider. Kodu size söyleyerek satışı onaylar.',
      },
      outdated: {
        title: 'Yeniden onay alın',
        message: 'IMEI, seri numarası veya satıcı değiştiği için önceki onay artık geçerli değil.',
      },
      sending: {
        title: 'Kod gönderiliyor',
        message: 'Alış kaydedildi. Gönderim birkaç saniye sürer.',
      },
      awaitingCode: {
        title: 'Kodu satıcıdan isteyin',
        message: '{{phone}} numarasına 6 haneli kod gönderildi. Alış kaydedildi.',
      },
      deliveryFailed: {
        title: 'SMS gönderilemedi',
        message:
          'Alış kaydedildi. Satıcının numarasını kontrol edin ya da onayı sonra cihaz sayfasından alın.',
      },
      expired: {
        title: 'Kodun süresi doldu',
        message: 'Kod 10 dakika geçerlidir. Alış kaydedildi.',
      },
      attemptsExceeded: {
        title: 'Çok fazla hatalı deneme',
        message: 'Bu kod artık geçersiz. Alış kaydedildi.',
      },
      verified: {
        title: 'Satıcı satışı onayladı',
        message: 'Bu onay alış kaydıyla birlikte saklanır.',
      },
    },
  },
});

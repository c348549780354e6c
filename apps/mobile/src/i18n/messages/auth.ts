import { defineMessages } from '../define-messages';

export const auth = defineMessages({
  en: {
    title: 'Your shop, in your pocket',
    subtitle:
      'Buy and sell by IMEI, count stock with the camera and track your cash, online or not.',
    freeNote: "We'll e-mail you a code to sign in or sign up. It's free, and needs no card.",
    email: 'E-mail',
    emailPlaceholder: 'name@example.com',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeMessage: 'We sent a 6-digit code to {{email}}. It is valid for 10 minutes.',
    code: 'Sign-in code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
    failed: "Can't sign in, try again",
    sessionExpired: 'Your session has ended. Sign in again: your unsynced changes are kept.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: "Your stores' records are removed from this phone until you sign in again.",
    signOutUnsynced_one:
      "{{count}} change hasn't synced yet. It stays on this phone and syncs when you sign in again.",
    signOutUnsynced_other:
      "{{count}} changes haven't synced yet. They stay on this phone and sync when you sign in again.",
  },
  tr: {
    title: 'Dükkânınız cebinizde',
    subtitle:
      'IMEI ile alıp satın, kamerayla sayım yapın, kasanızı takip edin. İnternet olmasa da çalışır.',
    freeNote: 'Giriş veya kayıt için e-postanıza kod göndereceğiz. Ücretsizdir, kart gerekmez.',
    email: 'E-posta',
    emailPlaceholder: 'ad@ornek.com',
    sendCode: 'Kod gönder',
    codeTitle: 'E-postanıza bakın',
    codeMessage: '{{email}} adresine 6 haneli bir kod gönderdik. Kod 10 dakika geçerli.',
    code: 'Giriş kodu',
    signIn: 'Giriş yap',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{seconds}} sn',
    resent: 'Yeni kod gönderildi',
    failed: 'Giriş yapılamadı, tekrar deneyin',
    sessionExpired:
      'Oturumunuz sona erdi. Yeniden giriş yapın; gönderilmemiş işlemleriniz duruyor.',
    signOut: 'Çıkış yap',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutMessage: 'Mağaza kayıtları, yeniden giriş yapana kadar bu telefondan kaldırılır.',
    signOutUnsynced_one:
      '{{count}} işlem henüz gönderilmedi. Bu telefonda saklanır ve yeniden giriş yaptığınızda gönderilir.',
    signOutUnsynced_other:
      '{{count}} işlem henüz gönderilmedi. Bu telefonda saklanır ve yeniden giriş yaptığınızda gönderilir.',
  },
});

import type { Language } from '@phone-shop/domain';
import type { Mail } from '../services';

export function createSignInMail(recipient: string, code: string, language: Language): Mail {
  if (language === 'tr') {
    return {
      recipient,
      subject: `Giriş kodunuz: ${code}`,
      text: `Phone Shop Inventory giriş kodunuz: ${code}\n\nKod 10 dakika geçerlidir. Kimseyle paylaşmayın. Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.`,
    };
  }
  return {
    recipient,
    subject: `Your sign-in code: ${code}`,
    text: `Your Phone Shop Inventory sign-in code: ${code}\n\nIt is valid for 10 minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this e-mail.`,
  };
}

import type { Language } from '@phone-shop/domain';
import type { Mail } from '../services';

interface InvitationDetails {
  recipient: string;
  storeName: string;
  inviterName: string;
  inviterEmail: string;
}

/** Prevents a name from adding lines of its own to the mail. */
function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function createInvitationMail(details: InvitationDetails, language: Language): Mail {
  const { recipient } = details;
  const storeName = toSingleLine(details.storeName);
  const inviter = `${toSingleLine(details.inviterName)} (${details.inviterEmail})`;
  if (language === 'tr') {
    return {
      recipient,
      subject: `Mağaza daveti: ${storeName}`,
      text: [
        `${inviter}, sizi Phone Shop Inventory uygulamasında “${storeName}” mağazasına davet etti.`,
        `Katılmak için uygulamayı açın ve şu adresle giriş yapın: ${recipient}`,
        'Bu daveti beklemiyorsanız bu e-postayı yok sayabilirsiniz.',
      ].join('\n\n'),
    };
  }
  return {
    recipient,
    subject: `Store invitation: ${storeName}`,
    text: [
      `${inviter} invited you to the store “${storeName}” on Phone Shop Inventory.`,
      `To join, open the app and sign in with this address: ${recipient}`,
      "If you weren't expecting this invitation, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

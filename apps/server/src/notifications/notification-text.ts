import {
  formatMoney,
  type AuditRecordType,
  type DomainEvent,
  type Language,
} from '@phone-shop/domain';
import { MESSAGES } from './messages';

export interface NotificationText {
  title: string;
  body: string;
}

interface NotificationInput {
  event: DomainEvent;
  eventCount: number;
  actorName: string | null;
  storeName: string;
}

// The name of any other record is personal data, or free text that can hold a cost or an ID number.
const PRODUCT_RECORD_TYPES: AuditRecordType[] = [
  'device',
  'purchase',
  'sale',
  'return',
  'write_off',
  'accessory',
  'accessory_movement',
];

function createText(title: string, ...details: (string | null)[]): NotificationText {
  return { title, body: details.filter(Boolean).join(' · ') };
}

/** The text appears on lock screens, so it must never contain a cost, a code or an ID number. */
export function formatNotification(
  { event, eventCount, actorName, storeName }: NotificationInput,
  language: Language,
): NotificationText {
  const messages = MESSAGES[language];
  switch (event.type) {
    case 'device_purchased':
      return createText(messages.formatPurchase(event.deviceName), actorName);
    case 'device_sold': {
      const price = formatMoney(event.priceKurus, language);
      return createText(messages.formatSale(event.deviceName), price, actorName);
    }
    case 'record_deleted': {
      const name = PRODUCT_RECORD_TYPES.includes(event.recordType) ? event.recordName : null;
      return createText(messages.deletions[event.recordType], name, actorName);
    }
    case 'mutation_rejected':
      return createText(messages.formatRejections(eventCount), messages.needsAttention, actorName);
    case 'count_finished': {
      const result = messages.formatCountResult(event.countedCount, event.notCountedCount);
      return createText(messages.countFinished, result, actorName);
    }
    case 'sms_failed':
      return createText(messages.smsFailed, event.deviceName, messages.purchaseSaved);
    case 'invitation_sent':
      return createText(messages.invitationSent, storeName, actorName);
    case 'invitation_accepted':
      return createText(messages.invitationAccepted, actorName);
  }
}

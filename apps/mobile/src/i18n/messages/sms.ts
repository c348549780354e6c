import { defineMessages } from '../define-messages';

export const sms = defineMessages({ en: {}, tr: {} });

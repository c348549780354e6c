import { defineMessages } from '../define-messages';

export const printers = defineMessages({ en: {}, tr: {} });

import { defineMessages } from '../define-messages';

export const deals = defineMessages({ en: {}, tr: {} });

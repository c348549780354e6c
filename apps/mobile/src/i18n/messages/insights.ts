import { defineMessages } from '../define-messages';

export const insights = defineMessages({ en: {}, tr: {} });

import { defineMessages } from '../define-messages';

export const labels = defineMessages({ en: {}, tr: {} });

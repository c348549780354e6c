import { defineMessages } from '../define-messages';

export const counts = defineMessages({ en: {}, tr: {} });

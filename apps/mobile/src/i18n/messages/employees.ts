import { defineMessages } from '../define-messages';

export const employees = defineMessages({ en: {}, tr: {} });

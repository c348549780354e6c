import { defineMessages } from '../define-messages';

export const registry = defineMessages({ en: {}, tr: {} });

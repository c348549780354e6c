import { defineMessages } from '../define-messages';

export const accessories = defineMessages({ en: {}, tr: {} });

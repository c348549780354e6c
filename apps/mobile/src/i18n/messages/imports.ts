import { defineMessages } from '../define-messages';

export const imports = defineMessages({ en: {}, tr: {} });

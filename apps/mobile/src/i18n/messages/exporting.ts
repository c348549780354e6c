import { defineMessages } from '../define-messages';

export const exporting = defineMessages({ en: {}, tr: {} });

import { defineMessages } from '../define-messages';

export const paperwork = defineMessages({ en: {}, tr: {} });

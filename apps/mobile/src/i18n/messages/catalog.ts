import { defineMessages } from '../define-messages';

export const catalog = defineMessages({
  en: {
    model: 'Model',
    chooseModel: 'Choose model',
    searchPlaceholder: 'Brand or model',
    useTypedModel: 'Use “{{modelText}}”',
  },
  tr: {
    model: 'Model',
    chooseModel: 'Model seç',
    searchPlaceholder: 'Marka veya model',
    useTypedModel: '“{{modelText}}” olarak kaydet',
  },
});

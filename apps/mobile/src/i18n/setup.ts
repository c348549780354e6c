// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import type { Language } from '@phone-shop/domain';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getErrorCode } from '../api';
import * as messages from './messages';

type Translation = { [Feature in keyof typeof messages]: (typeof messages)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function getResources(language: Language): { translation: object } {
  const entries = Object.entries(messages).map(
    ([feature, text]) => [feature, text[language]] as const,
  );
  return { translation: Object.fromEntries(entries) };
}

void i18next.use(initReactI18next).init({
  resources: { en: getResources('en'), tr: getResources('tr') },
  lng: 'tr',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function toLanguage(languageCode: string | null): Language {
  return languageCode === 'tr' ? 'tr' : 'en';
}

export function getLanguage(): Language {
  return toLanguage(i18next.language);
}

export function setLanguage(language: Language): void {
  void i18next.changeLanguage(language);
}

export function getErrorMessage(error: unknown): string {
  return i18next.t(`errors.${getErrorCode(error)}`);
}

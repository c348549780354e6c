import {
  addToDate,
  formatAmount,
  formatMoney,
  getBusinessDate,
  toIstanbulTime,
  type Language,
  type Period,
  type PlainDate,
  type Timestamp,
} from '@phone-shop/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/tr.js';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { toLanguage } from './setup';

export interface Formatter {
  language: Language;
  formatMoney: (amountKurus: number) => string;
  /** Adds a plus sign to a positive amount. */
  formatSignedMoney: (amountKurus: number) => string;
  /** The text of a money input. Null gives an empty input. */
  formatAmount: (amountKurus: number | null) => string;
  formatCount: (count: number) => string;
  /** `pattern` is a dayjs format, `D MMM YYYY` by default. */
  formatDate: (date: PlainDate, pattern?: string) => string;
  /** "Today", "Yesterday" or the date, with the year only if it is not the current one. */
  formatDay: (date: PlainDate) => string;
  formatTime: (timestamp: Timestamp) => string;
  formatDateTime: (timestamp: Timestamp) => string;
  formatPeriod: (period: Period) => string;
}

function createFormatter(language: Language): Formatter {
  function formatDate(date: PlainDate, pattern = 'D MMM YYYY'): string {
    return dayjs(date).locale(language).format(pattern);
  }

  function formatShortDate(date: PlainDate): string {
    const isCurrentYear = dayjs(date).isSame(getBusinessDate(new Date()), 'year');
    return formatDate(date, isCurrentYear ? 'D MMM' : undefined);
  }

  function formatDay(date: PlainDate): string {
    const today = getBusinessDate(new Date());
    if (date === today) {
      return t('common.today', { lng: language });
    }
    return date === addToDate(today, -1, 'day')
      ? t('common.yesterday', { lng: language })
      : formatShortDate(date);
  }

  function formatTime(timestamp: Timestamp): string {
    return toIstanbulTime(timestamp).format('HH:mm');
  }

  function formatPeriod({ startDate, endDate }: Period): string {
    const lastDate = addToDate(endDate, -1, 'day');
    if (startDate === lastDate) {
      return formatShortDate(startDate);
    }
    if (dayjs(startDate).isSame(lastDate, 'month')) {
      return `${formatDate(startDate, 'D')}–${formatShortDate(lastDate)}`;
    }
    return `${formatShortDate(startDate)} – ${formatShortDate(lastDate)}`;
  }

  return {
    language,
    formatMoney: (amountKurus) => formatMoney(amountKurus, language),
    formatSignedMoney: (amountKurus) =>
      (amountKurus > 0 ? '+' : '') + formatMoney(amountKurus, language),
    formatAmount: (amountKurus) =>
      amountKurus === null ? '' : formatAmount(amountKurus, language),
    formatCount: (count) => count.toLocaleString(language),
    formatDate,
    formatDay,
    formatTime,
    formatDateTime: (timestamp) =>
      `${formatDay(getBusinessDate(timestamp))}, ${formatTime(timestamp)}`,
    formatPeriod,
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  tr: createFormatter('tr'),
};

export function useFormat(): Formatter {
  const { i18n } = useTranslation();
  return FORMATTERS[toLanguage(i18n.language)];
}

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

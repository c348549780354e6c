import type { AgeBand } from '@phone-shop/domain';
import { t } from 'i18next';

export function getProfitLabel(profitKurus: number): string {
  return t(profitKurus < 0 ? 'insights.loss' : 'insights.profit');
}

export function formatAgeBand({ minDayCount, maxDayCount }: AgeBand): string {
  return maxDayCount === null ? `${minDayCount}+` : `${minDayCount}–${maxDayCount}`;
}

import {
  addToDate,
  getPeriod,
  type Period,
  type PeriodUnit,
  type PlainDate,
} from '@phone-shop/domain';
import { useState } from 'react';
import { useToday } from '../../state/use-today';

const DEFAULT_CUSTOM_DAY_COUNT = 30;

export type PeriodKind = PeriodUnit | 'custom';

export interface PeriodSelection {
  kind: PeriodKind;
  period: Period;
  setKind: (kind: PeriodKind) => void;
  /** Both dates are included, and may be given in either order. */
  setCustomDates: (firstDate: PlainDate, secondDate: PlainDate) => void;
}

export function usePeriod(initialKind: PeriodUnit): PeriodSelection {
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>(initialKind);
  const [customPeriod, setCustomPeriod] = useState<Period>({
    startDate: addToDate(today, 1 - DEFAULT_CUSTOM_DAY_COUNT, 'day'),
    endDate: addToDate(today, 1, 'day'),
  });

  function setCustomDates(firstDate: PlainDate, secondDate: PlainDate): void {
    const [startDate, lastDate] =
      firstDate <= secondDate ? [firstDate, secondDate] : [secondDate, firstDate];
    setCustomPeriod({ startDate, endDate: addToDate(lastDate, 1, 'day') });
  }

  return {
    kind,
    period: kind === 'custom' ? customPeriod : getPeriod(kind, today),
    setKind,
    setCustomDates,
  };
}

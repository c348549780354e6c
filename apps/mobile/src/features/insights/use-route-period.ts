import { addToDate, getPeriod, isPlainDate, type PeriodUnit } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../state/use-today';
import { usePeriod, type PeriodSelection } from '../periods/use-period';

const PERIOD_UNITS: PeriodUnit[] = ['day', 'week', 'month'];

/** A period selection that starts with the route's `startDate` and `endDate`, or with this month. */
export function useRoutePeriod(): PeriodSelection {
  const today = useToday();
  const { startDate = '', endDate = '' } = useLocalSearchParams<{
    startDate?: string;
    endDate?: string;
  }>();
  const matchingUnit = PERIOD_UNITS.find((unit) => {
    const period = getPeriod(unit, today);
    return period.startDate === startDate && period.endDate === endDate;
  });
  const selection = usePeriod(matchingUnit ?? 'month');

  const isValid = isPlainDate(startDate) && isPlainDate(endDate) && startDate < endDate;
  const [needsCustomDates, setNeedsCustomDates] = useState(isValid && !matchingUnit);
  if (needsCustomDates) {
    setNeedsCustomDates(false);
    selection.setKind('custom');
    selection.setCustomDates(startDate, addToDate(endDate, -1, 'day'));
  }
  return selection;
}

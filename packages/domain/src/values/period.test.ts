import { expect, it } from 'vitest';
import { getBusinessDate, getPeriod, isPlainDate } from './period';

it('assigns 00:30 in Istanbul to that day', () => {
  expect(getBusinessDate('2027-01-07T21:30:00.000Z')).toBe('2027-01-08');
});

it.each([
  ['day', '2027-01-10', '2027-01-11'],
  ['week', '2027-01-04', '2027-01-11'],
  ['month', '2027-01-01', '2027-02-01'],
] as const)('returns the %s that contains Sunday 10 January', (unit, startDate, endDate) => {
  expect(getPeriod(unit, '2027-01-10')).toEqual({ startDate, endDate });
});

it('rejects a date that is not in the calendar', () => {
  expect(isPlainDate('2027-02-30')).toBe(false);
});

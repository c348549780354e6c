import { expect, it } from 'vitest';
import { getWaterfallSpan } from './bar-spans';

it('starts a positive amount at the running total', () => {
  expect(getWaterfallSpan([150, 50, -80], 1, 2)).toEqual({ offsetPercent: 75, lengthPercent: 25 });
});

it('ends a negative amount at the running total', () => {
  expect(getWaterfallSpan([150, 50, -80], 2, 3)).toEqual({ offsetPercent: 60, lengthPercent: 40 });
});

it('extends the axis below zero for a negative total', () => {
  expect(getWaterfallSpan([100, -400], 0, 2)).toEqual({ offsetPercent: 0, lengthPercent: 75 });
});

it('gives an empty span when every amount is zero', () => {
  expect(getWaterfallSpan([0], 0, 1)).toEqual({ offsetPercent: 0, lengthPercent: 0 });
});

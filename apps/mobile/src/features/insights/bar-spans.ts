import { sumAmounts } from '@phone-shop/domain';

/** A bar's position on its axis, in percent of the axis length. */
export interface BarSpan {
  offsetPercent: number;
  lengthPercent: number;
}

/** Returns the span from `start` to `end` on an axis that covers zero and all of `axisValues`. */
export function getBarSpan(start: number, end: number, axisValues: number[]): BarSpan {
  const minValue = Math.min(0, ...axisValues);
  const axisLength = Math.max(0, ...axisValues) - minValue || 1;
  return {
    offsetPercent: ((Math.min(start, end) - minValue) * 100) / axisLength,
    lengthPercent: (Math.abs(end - start) * 100) / axisLength,
  };
}

/** Returns the span of `amounts[startIndex]` up to, but excluding, `endIndex` in a waterfall chart. */
export function getWaterfallSpan(amounts: number[], startIndex: number, endIndex: number): BarSpan {
  function sumBefore(index: number): number {
    return sumAmounts(amounts.slice(0, index));
  }

  const runningTotals = amounts.map((_, index) => sumBefore(index + 1));
  return getBarSpan(sumBefore(startIndex), sumBefore(endIndex), runningTotals);
}

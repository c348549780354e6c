import { expect, it } from 'vitest';
import { createFrameFilter } from './frame-filter';

function filterFrames(codes: string[], frameIntervalMs: number) {
  const isNewInView = createFrameFilter();
  return codes.filter((code, index) => isNewInView(code, index * frameIntervalMs));
}

it('accepts a code once while it stays in view for longer than the timeout', () => {
  expect(filterFrames(Array(30).fill('A'), 500)).toEqual(['A']);
});

it('accepts each of two alternating codes once', () => {
  expect(filterFrames([...'ABABABABAB'], 500)).toEqual(['A', 'B']);
});

it.each([
  [1499, ['A']],
  [1500, ['A', 'A']],
])('filters a code that returns after %d ms to %j', (frameIntervalMs, expectedCodes) => {
  expect(filterFrames(['A', 'A'], frameIntervalMs)).toEqual(expectedCodes);
});

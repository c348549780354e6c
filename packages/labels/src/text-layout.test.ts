import { font } from '@phone-shop/test/labels-fixtures';
import { expect, it } from 'vitest';
import { measureWidthEm } from './font';
import { fitLine, fitParagraph } from './text-layout';

const LIMITS = { width: 200, height: 40, minFontSize: 20, maxFontSize: 30 };

it.each([...'ÇçĞğİıÖöŞşÜü₺…·×'])('has a glyph for %s', (character) => {
  expect(measureWidthEm(font, character)).toBeGreaterThan(0);
});

it('omits a character that the font lacks', () => {
  expect(measureWidthEm(font, '📱')).toBe(0);
});

it('sets a short paragraph at the maximum font size', () => {
  expect(fitParagraph(font, 'iPhone 13', LIMITS)).toEqual({ lines: ['iPhone 13'], fontSize: 30 });
});

it('wraps a paragraph between words', () => {
  const { lines } = fitParagraph(font, 'Xiaomi Redmi Note Ultimate Edition', LIMITS);

  expect(lines).toEqual(['Xiaomi Redmi Note', 'Ultimate Edition']);
});

it('ends a paragraph that cannot fit with an ellipsis', () => {
  const { lines } = fitParagraph(font, 'Xiaomi Redmi Note Ultimate Edition Dual SIM', LIMITS);

  expect(lines).toEqual(['Xiaomi Redmi Note', 'Ultimate Edition D…']);
});

it('reduces the font size of a long amount to fit the width', () => {
  const { fontSize } = fitLine(font, '₺10.000.000,00', 150, 48);

  expect(measureWidthEm(font, '₺10.000.000,00') * fontSize).toBeCloseTo(150);
});

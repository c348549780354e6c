import { describe, expect, it } from 'vitest';
import { hex as getContrastRatio } from 'wcag-contrast';
import { themes, tones } from './tokens';

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'success', 'caution', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    ['background', 'surface'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onAccent', background: 'accent' },
];

describe.each(Object.values(themes))('in the $scheme theme', ({ colors }) => {
  it.each(COLOR_PAIRS)(
    '$foreground on $background has a contrast of 4.5:1',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});

import type { Language } from '../values/language';

/** `device.colour` holds one of these keys, which are translated for display, or free text. */
export const COLOUR_NAMES = {
  black: { tr: 'Siyah', en: 'Black' },
  white: { tr: 'Beyaz', en: 'White' },
  grey: { tr: 'Gri', en: 'Grey' },
  silver: { tr: 'Gümüş', en: 'Silver' },
  titanium: { tr: 'Titanyum', en: 'Titanium' },
  gold: { tr: 'Altın', en: 'Gold' },
  blue: { tr: 'Mavi', en: 'Blue' },
  navy: { tr: 'Lacivert', en: 'Navy' },
  green: { tr: 'Yeşil', en: 'Green' },
  purple: { tr: 'Mor', en: 'Purple' },
  pink: { tr: 'Pembe', en: 'Pink' },
  red: { tr: 'Kırmızı', en: 'Red' },
  orange: { tr: 'Turuncu', en: 'Orange' },
  yellow: { tr: 'Sarı', en: 'Yellow' },
  cream: { tr: 'Krem', en: 'Cream' },
} as const;

export type ColourKey = keyof typeof COLOUR_NAMES;

export function isColourKey(colour: string): colour is ColourKey {
  return Object.hasOwn(COLOUR_NAMES, colour);
}

export function formatColour(colour: string, language: Language): string {
  return isColourKey(colour) ? COLOUR_NAMES[colour][language] : colour;
}

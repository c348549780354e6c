import opentype from 'opentype.js';
import type { Bitmap, Point } from './bitmap';
import { fillPath } from './fill-path';

export type LabelFont = opentype.Font;

const MISSING_GLYPH_INDEX = 0;

/** `bytes` is a TrueType file. */
export function parseLabelFont(bytes: Uint8Array): LabelFont {
  // `lowMemory` defers parsing each glyph until it is drawn.
  return opentype.parse(bytes, { lowMemory: true });
}

/** Omits a character that `font` lacks, such as an emoji. */
function listGlyphs(font: LabelFont, text: string): opentype.Glyph[] {
  return Array.from(text, (character) => font.charToGlyph(character)).filter(
    (glyph) => glyph.index !== MISSING_GLYPH_INDEX,
  );
}

function getAdvanceEm(font: LabelFont, glyph: opentype.Glyph): number {
  return (glyph.advanceWidth ?? 0) / font.unitsPerEm;
}

/** Returns the width of `text` at a font size of 1. */
export function measureWidthEm(font: LabelFont, text: string): number {
  return listGlyphs(font, text).reduce((width, glyph) => width + getAdvanceEm(font, glyph), 0);
}

/** `origin` is the left end of the baseline. */
export function drawText(
  bitmap: Bitmap,
  font: LabelFont,
  text: string,
  fontSize: number,
  origin: Point,
): void {
  let x = origin.x;
  for (const glyph of listGlyphs(font, text)) {
    // An integer origin gives every occurrence of a glyph the same dots.
    fillPath(bitmap, glyph.getPath(Math.round(x), Math.round(origin.y), fontSize).commands);
    x += getAdvanceEm(font, glyph) * fontSize;
  }
}

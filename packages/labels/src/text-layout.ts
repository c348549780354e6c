import type { Bitmap, Rectangle } from './bitmap';
import { drawText, measureWidthEm, type LabelFont } from './font';

const CAP_HEIGHT_EM = 0.73;
const LINE_HEIGHT_EM = 1.2;

export interface TextBlock {
  lines: string[];
  fontSize: number;
}

interface ParagraphLimits {
  width: number;
  height: number;
  minFontSize: number;
  maxFontSize: number;
}

/** Sums the blocks' heights, each from the top of its first capital to its last baseline. */
export function measureHeight(blocks: TextBlock[]): number {
  return blocks.reduce(
    (height, { lines, fontSize }) =>
      height + fontSize * (CAP_HEIGHT_EM + (lines.length - 1) * LINE_HEIGHT_EM),
    0,
  );
}

/** A word that exceeds `widthEm` gets a line of its own. */
function wrapWords(font: LabelFont, text: string, widthEm: number): string[] {
  const lines: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && measureWidthEm(font, `${lastLine} ${word}`) <= widthEm) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

function truncateLine(font: LabelFont, line: string, widthEm: number): string {
  const characters = Array.from(line);
  let truncatedLine = line;
  while (characters.length > 0 && measureWidthEm(font, truncatedLine) > widthEm) {
    characters.pop();
    truncatedLine = `${characters.join('').trimEnd()}…`;
  }
  return truncatedLine;
}

/** Reduces the font size until `text` fits on one line. It never truncates. */
export function fitLine(
  font: LabelFont,
  text: string,
  width: number,
  maxFontSize: number,
): TextBlock {
  return { lines: [text], fontSize: Math.min(maxFontSize, width / measureWidthEm(font, text)) };
}

/** Wraps `text` at the largest font size that fits, or truncates it at `minFontSize`. */
export function fitParagraph(
  font: LabelFont,
  text: string,
  { width, height, minFontSize, maxFontSize }: ParagraphLimits,
): TextBlock {
  for (let fontSize = maxFontSize; fontSize > minFontSize; fontSize--) {
    const block = { lines: wrapWords(font, text, width / fontSize), fontSize };
    const fitsWidth = block.lines.every((line) => measureWidthEm(font, line) <= width / fontSize);
    if (fitsWidth && measureHeight([block]) <= height) {
      return block;
    }
  }

  const widthEm = width / minFontSize;
  const lines = wrapWords(font, text, widthEm);
  const lastIndex = Math.floor(Math.max(0, height / minFontSize - CAP_HEIGHT_EM) / LINE_HEIGHT_EM);
  const visibleLines = [...lines.slice(0, lastIndex), lines.slice(lastIndex).join(' ')];
  return {
    lines: visibleLines.filter(Boolean).map((line) => truncateLine(font, line, widthEm)),
    fontSize: minFontSize,
  };
}

/** Centers `blocks` vertically in `frame`, with equal gaps of at most `maxGap` between them. */
export function drawColumn(
  bitmap: Bitmap,
  font: LabelFont,
  blocks: TextBlock[],
  frame: Rectangle,
  maxGap = 0,
): void {
  const gapCount = blocks.length - 1;
  const freeHeight = frame.height - measureHeight(blocks);
  const gap = gapCount === 0 ? 0 : Math.min(maxGap, freeHeight / gapCount);
  let top = frame.y + (freeHeight - gap * gapCount) / 2;
  for (const block of blocks) {
    block.lines.forEach((line, index) => {
      const y = top + block.fontSize * (CAP_HEIGHT_EM + index * LINE_HEIGHT_EM);
      drawText(bitmap, font, line, block.fontSize, { x: frame.x, y });
    });
    top += measureHeight([block]) + gap;
  }
}

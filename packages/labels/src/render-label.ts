import { createBitmap, fillRectangle, type Bitmap } from './bitmap';
import type { LabelFont } from './font';
import type { LabelContent } from './label-content';
import { DOTS_PER_MM, LABEL_SIZES, type LabelFormat } from './label-format';
import { createQrCode, drawQrCode, type QrCode } from './qr-code';
import { drawColumn, fitLine, fitParagraph, measureHeight, type TextBlock } from './text-layout';

const WIDE_ASPECT_RATIO = 2;
const MIN_MARGIN_MM = 1.5;
const MIN_BASE_FONT_SIZE_MM = 2;
const BASE_FONT_SIZE_PER_HEIGHT = 0.075;
const MAX_QR_SIZE_PER_WIDTH = 0.38;
const MAX_QR_SIZE_PER_HEIGHT = { wide: 0.75, stacked: 0.56 };
const WIDE_TEXT_MARGIN_PER_HEIGHT = 0.08;
const DIVIDER_HEIGHT_DOTS = 2;

/** Multiples of the base font size, which the price note, the footer and the longest titles use. */
const SCALE = {
  wideTitle: 1.5,
  stackedTitle: 2,
  minSingleLineTitle: 1.4,
  details: 1.15,
  detailsWithoutPrice: 1.4,
  price: 2.5,
  minGap: 0.55,
  maxGap: 1.2,
};

/** All sizes are in dots. */
interface RenderContext {
  bitmap: Bitmap;
  font: LabelFont;
  content: LabelContent;
  qrCode: QrCode;
  margin: number;
  baseFontSize: number;
  /** The horizontal extent of the text to the right of the QR code. */
  column: { x: number; width: number };
}

function fitBody({ font, content, baseFontSize, column }: RenderContext): TextBlock[] {
  function fitText(text: string, scale = 1): TextBlock {
    return fitLine(font, text, column.width, baseFontSize * scale);
  }

  const { details, price, footer } = content;
  if (!price) {
    return [...details.map((text) => fitText(text, SCALE.detailsWithoutPrice)), fitText(footer)];
  }
  return [
    fitText(details.join(' · '), SCALE.details),
    fitText(price.amount, SCALE.price),
    fitText(price.note),
    fitText(footer),
  ];
}

function fitTitle(
  context: RenderContext,
  width: number,
  height: number,
  maxScale: number,
): TextBlock {
  const { font, content, baseFontSize } = context;
  const maxFontSize = baseFontSize * maxScale;
  const singleLine = fitLine(font, content.title, width, maxFontSize);
  if (singleLine.fontSize >= baseFontSize * SCALE.minSingleLineTitle) {
    return singleLine;
  }
  return fitParagraph(font, content.title, {
    width,
    height,
    minFontSize: baseFontSize,
    maxFontSize,
  });
}

/** The QR code is on the left, and all text is on its right. */
function drawWideLayout(context: RenderContext): void {
  const { bitmap, font, qrCode, margin, baseFontSize, column } = context;
  const textMargin = bitmap.height * WIDE_TEXT_MARGIN_PER_HEIGHT;
  const frame = { ...column, y: textMargin, height: bitmap.height - 2 * textMargin };
  const body = fitBody(context);
  const bodyHeight = measureHeight(body) + body.length * baseFontSize * SCALE.minGap;
  const title = fitTitle(context, frame.width, frame.height - bodyHeight, SCALE.wideTitle);

  drawQrCode(bitmap, qrCode, { x: margin, y: Math.round((bitmap.height - qrCode.size) / 2) });
  drawColumn(bitmap, font, [title, ...body], frame, baseFontSize * SCALE.maxGap);
}

/** The title spans the label, above a divider, the QR code and the remaining text. */
function drawStackedLayout(context: RenderContext): void {
  const { bitmap, font, qrCode, margin, baseFontSize, column } = context;
  const width = bitmap.width - 2 * margin;
  const bodyFrame = { ...column, y: bitmap.height - margin - qrCode.size, height: qrCode.size };
  const dividerY = bodyFrame.y - margin - DIVIDER_HEIGHT_DOTS;
  const titleHeight = dividerY - margin - baseFontSize * SCALE.minGap;
  const title = fitTitle(context, width, titleHeight, SCALE.stackedTitle);

  drawColumn(bitmap, font, [title], { x: margin, y: margin, width, height: titleHeight });
  fillRectangle(bitmap, { x: margin, y: dividerY, width, height: DIVIDER_HEIGHT_DOTS });
  drawQrCode(bitmap, qrCode, { x: margin, y: bodyFrame.y });
  drawColumn(bitmap, font, fitBody(context), bodyFrame, baseFontSize * SCALE.maxGap);
}

/** Returns the one bitmap that is previewed, printed and shared. */
export function renderLabel(content: LabelContent, format: LabelFormat, font: LabelFont): Bitmap {
  const { widthMm, heightMm } = LABEL_SIZES[format.size];
  const dotsPerMm = DOTS_PER_MM[format.dpi];
  const bitmap = createBitmap(Math.round(widthMm * dotsPerMm), Math.round(heightMm * dotsPerMm));
  const layout = widthMm / heightMm >= WIDE_ASPECT_RATIO ? 'wide' : 'stacked';

  const qrCode = createQrCode(
    content.qrText,
    Math.min(bitmap.width * MAX_QR_SIZE_PER_WIDTH, bitmap.height * MAX_QR_SIZE_PER_HEIGHT[layout]),
  );
  const margin = Math.max(qrCode.quietZoneSize, Math.round(MIN_MARGIN_MM * dotsPerMm));
  const baseFontSize =
    Math.max(MIN_BASE_FONT_SIZE_MM, heightMm * BASE_FONT_SIZE_PER_HEIGHT) * dotsPerMm;
  const column = { x: qrCode.size + 2 * margin, width: bitmap.width - qrCode.size - 3 * margin };

  const drawLayout = layout === 'wide' ? drawWideLayout : drawStackedLayout;
  drawLayout({ bitmap, font, content, qrCode, margin, baseFontSize, column });
  return bitmap;
}

export const LABEL_SIZES = {
  '40x20': { widthMm: 40, heightMm: 20 },
  '40x30': { widthMm: 40, heightMm: 30 },
  '50x25': { widthMm: 50, heightMm: 25 },
  '50x30': { widthMm: 50, heightMm: 30 },
  '60x40': { widthMm: 60, heightMm: 40 },
  '80x50': { widthMm: 80, heightMm: 50 },
};
export type LabelSize = keyof typeof LABEL_SIZES;
export const LABEL_SIZE_NAMES = Object.keys(LABEL_SIZES) as LabelSize[];

export const PRINTER_DPIS = [203, 300] as const;
export type PrinterDpi = (typeof PRINTER_DPIS)[number];

export const DOTS_PER_MM: Record<PrinterDpi, number> = { 203: 8, 300: 11.81 };

export interface LabelFormat {
  size: LabelSize;
  dpi: PrinterDpi;
}

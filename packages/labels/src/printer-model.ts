import type { PrinterDpi } from './label-format';
import type { PrinterLanguage } from './print-job';

const TSPL_MODEL_PATTERN = /\b(tsc|tspl|xprinter|gprinter|xp-\d)/i;
const HIGH_RESOLUTION_PATTERN = /\b300 ?dpi/i;

export interface PrinterModel {
  language: PrinterLanguage;
  dpi: PrinterDpi;
}

/** Returns the likely settings for the name that a printer advertises. The user can change them. */
export function inferPrinterModel(name: string): PrinterModel {
  return {
    language: TSPL_MODEL_PATTERN.test(name) ? 'tspl' : 'zpl',
    dpi: HIGH_RESOLUTION_PATTERN.test(name) ? 300 : 203,
  };
}

import type { PrintingServices } from '../services';

export const nativePrintingServices: PrintingServices = {};

export type { Bitmap } from './bitmap';
export * from './encode-png';
export { parseLabelFont, type LabelFont } from './font';
export * from './label-content';
export * from './label-format';
export * from './print-job';
export * from './printer-model';
export * from './render-label';

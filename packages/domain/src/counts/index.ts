export type { CountSummary } from './count-summaries';
export * from './report-types';
export { MAX_SCANNED_CODE_LENGTH } from './scanned-code';
export { ACTIVE_COUNT_STATUSES, SCAN_RESULTS, type CountTables, type ScanResult } from './tables';

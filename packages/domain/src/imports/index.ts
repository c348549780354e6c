export * from './cell-formats';
export * from './export-protocol';
export * from './import-fields';
export * from './import-protocol';
export * from './opening-stock';

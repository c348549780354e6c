export * from './correction-actions';
export * from './error-state';
export * from './paged-list';
export * from './query-boundary';
export * from './search-list';
export * from './use-confirm';
export * from './use-run-action';

export * from './account-context';
export * from './compare-props';
export * from './query-client';
export * from './store-context';
export * from './use-local-query';
export * from './use-run-mutation';
export * from './use-server-query';

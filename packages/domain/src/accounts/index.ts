export * from './account';
export * from './email';
export * from './one-time-code';

export * from './account';
export * from './email';
export * from './employee';
export * from './one-time-code';

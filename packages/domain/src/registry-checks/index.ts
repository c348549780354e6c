export { parseRegistryResult } from './parse-registry-result';
export * from './registry-statuses';

import type { FileStorage } from '../documents/file-storage';
import type { Environment } from '../environment';

export function createDiskStorage(_environment: Environment): FileStorage {
  return {};
}

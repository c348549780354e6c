import type { FileServices } from '../services';

export const nativeFileServices: FileServices = {};

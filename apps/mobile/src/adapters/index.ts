import type { Services } from '../services';
import { nativeControlServices } from './controls';
import { nativePlatformServices } from './platform';
import { nativeScannerServices } from './scanner';
import { nativeSharingServices } from './sharing';
import { nativeStorageServices } from './storage';

export const nativeServices: Services = {
  ...nativeControlServices,
  ...nativePlatformServices,
  ...nativeScannerServices,
  ...nativeSharingServices,
  ...nativeStorageServices,
};

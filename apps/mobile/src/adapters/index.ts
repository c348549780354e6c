import type { Services } from '../services';
import { nativeControlServices } from './controls';
import { nativeCountFeedbackServices } from './count-feedback';
import { nativeFileServices } from './files';
import { nativePlatformServices } from './platform';
import { nativePrintingServices } from './printing';
import { nativePushServices } from './push';
import { nativeScannerServices } from './scanner';
import { nativeSharingServices } from './sharing';
import { nativeStorageServices } from './storage';
import { nativeWebViewServices } from './web-view';

export const nativeServices: Services = {
  ...nativeControlServices,
  ...nativePushServices,
  ...nativePrintingServices,
  ...nativeCountFeedbackServices,
  ...nativeFileServices,
  ...nativeWebViewServices,
  ...nativePlatformServices,
  ...nativeScannerServices,
  ...nativeSharingServices,
  ...nativeStorageServices,
};

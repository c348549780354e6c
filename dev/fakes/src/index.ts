import type { Services, StorageServices } from '@phone-shop/mobile/services';
import { createFakeAlerts, type FakeAlerts } from './alert';
import { FakeBottomSheet } from './bottom-sheet';
import { createFakeCountFeedbackServices, type FakeCountFeedbackServices } from './count-feedback';
import { FakeDatePicker } from './date-picker';
import { createFakeFileServices, type FakeFileServices } from './files';
import {
  createFakePlatformServices,
  type FakePlatformOptions,
  type FakePlatformServices,
} from './platform';
import { createFakePrintingServices, type FakePrintingServices } from './printing';
import { createFakePushServices, type FakePushServices } from './push';
import { createFakeScannerServices, type FakeScannerServices } from './scanner';
import { createFakeSharingServices, type FakeSharingServices } from './sharing';
import { FakeSwitch } from './switch';
import { createFakeWebViewServices, type FakeWebViewServices } from './web-view';

/** The services, with a `fake…` member for each fake that a test can inspect or control. */
export type FakeServices = Services &
  FakeAlerts &
  FakePushServices &
  FakePrintingServices &
  FakeCountFeedbackServices &
  FakeFileServices &
  FakeWebViewServices &
  FakePlatformServices &
  FakeScannerServices &
  FakeSharingServices;

export function createFakeServices(
  storage: StorageServices,
  options: FakePlatformOptions,
): FakeServices {
  const dependencies = { ...storage, ...createFakePlatformServices(options) };
  return {
    ...dependencies,
    ...createFakeAlerts(),
    ...createFakePushServices(dependencies),
    ...createFakePrintingServices(),
    ...createFakeCountFeedbackServices(),
    ...createFakeFileServices(dependencies),
    ...createFakeWebViewServices(dependencies),

    ...createFakeScannerServices(),
    ...createFakeSharingServices(),
    BottomSheet: FakeBottomSheet,
    DatePicker: FakeDatePicker,
    Switch: FakeSwitch,
  };
}

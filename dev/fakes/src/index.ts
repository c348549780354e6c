import type { Services, StorageServices } from '@phone-shop/mobile/services';
import { createFakeAlerts, type FakeAlerts } from './alert';
import { FakeBottomSheet } from './bottom-sheet';
import { FakeDatePicker } from './date-picker';
import {
  createFakePlatformServices,
  type FakePlatformOptions,
  type FakePlatformServices,
} from './platform';
import { createFakeScannerServices, type FakeScannerServices } from './scanner';
import { createFakeSharingServices, type FakeSharingServices } from './sharing';
import { FakeSwitch } from './switch';

/** The services, with a `fake…` member for each fake that a test can inspect or control. */
export type FakeServices = Services &
  FakeAlerts &
  FakePlatformServices &
  FakeScannerServices &
  FakeSharingServices;

export function createFakeServices(
  storage: StorageServices,
  options: FakePlatformOptions,
): FakeServices {
  return {
    ...storage,
    ...createFakeAlerts(),
    ...createFakePlatformServices(options),
    ...createFakeScannerServices(),
    ...createFakeSharingServices(),
    BottomSheet: FakeBottomSheet,
    DatePicker: FakeDatePicker,
    Switch: FakeSwitch,
  };
}

import type { PushServices } from '@phone-shop/mobile/services';
import type { FakeDependencies } from './platform';

export interface FakePushServices extends PushServices {}

export function createFakePushServices(_dependencies: FakeDependencies): FakePushServices {
  return {};
}

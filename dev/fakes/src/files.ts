import type { FileServices } from '@phone-shop/mobile/services';
import type { FakeDependencies } from './platform';

export interface FakeFileServices extends FileServices {}

export function createFakeFileServices(_dependencies: FakeDependencies): FakeFileServices {
  return {};
}

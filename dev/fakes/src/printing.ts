import type { PrintingServices } from '@phone-shop/mobile/services';
import type { FakeDependencies } from './platform';

export interface FakePrintingServices extends PrintingServices {}

export function createFakePrintingServices(_dependencies: FakeDependencies): FakePrintingServices {
  return {};
}

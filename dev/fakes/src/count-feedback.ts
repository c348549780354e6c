import type { CountFeedbackServices } from '@phone-shop/mobile/services';
import type { FakeDependencies } from './platform';

export interface FakeCountFeedbackServices extends CountFeedbackServices {}

export function createFakeCountFeedbackServices(
  _dependencies: FakeDependencies,
): FakeCountFeedbackServices {
  return {};
}

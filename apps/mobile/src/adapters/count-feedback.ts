import type { CountFeedbackServices } from '../services';

export const nativeCountFeedbackServices: CountFeedbackServices = {};

import { getSmsConfirmation } from './get-sms-confirmation';
import { skipSmsConfirmation } from './skip-sms-confirmation';

export const smsConfirmationQueries = {
  'smsConfirmations.get': getSmsConfirmation,
};

export const smsConfirmationMutations = {
  'smsConfirmations.skip': skipSmsConfirmation,
};

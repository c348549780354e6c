export {
  getConfirmationSubjectOrThrow,
  saveUnverifiedConfirmation,
  type ConfirmationSubject,
} from './confirmation-subject';
export type { SmsConfirmation, SmsStatus } from './get-sms-confirmation';

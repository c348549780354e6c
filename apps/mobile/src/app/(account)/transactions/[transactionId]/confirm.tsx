export { SmsConfirmationScreen as default } from '../../../../features/sms/sms-confirmation-screen';

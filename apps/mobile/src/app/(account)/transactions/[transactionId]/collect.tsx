export { CollectPaymentScreen as default } from '../../../../features/receivables/collect-payment-screen';

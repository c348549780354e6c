export { ReturnScreen as default } from '../../../../features/sales/return-screen';

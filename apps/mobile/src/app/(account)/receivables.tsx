export { ReceivablesScreen as default } from '../../features/receivables/receivables-screen';

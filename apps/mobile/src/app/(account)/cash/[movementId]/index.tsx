export { CashMovementScreen as default } from '../../../../features/cash/cash-movement-screen';

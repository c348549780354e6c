export { NewMovementScreen as default } from '../../../../features/accessories/movements/new-movement-screen';

export { EditMovementScreen as default } from '../../../../../features/accessories/movements/edit-movement-screen';

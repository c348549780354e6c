export { MovementScreen as default } from '../../../../../features/accessories/movements/movement-screen';

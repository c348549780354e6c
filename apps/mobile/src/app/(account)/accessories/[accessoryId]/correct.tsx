export { CorrectQuantityScreen as default } from '../../../../features/accessories/movements/correct-quantity-screen';

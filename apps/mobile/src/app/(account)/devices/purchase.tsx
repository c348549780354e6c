export { PurchaseScreen as default } from '../../../features/purchases/purchase-screen';

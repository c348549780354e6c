export { SaleScreen as default } from '../../../../features/sales/sale-screen';

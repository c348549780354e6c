export { StockAgeScreen as default } from '../../../../features/insights/stock-age-screen';

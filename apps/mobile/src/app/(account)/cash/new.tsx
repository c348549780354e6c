export { NewCashEntryScreen as default } from '../../../features/cash/new-cash-entry-screen';

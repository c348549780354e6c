export { EditCashEntryScreen as default } from '../../../../features/cash/edit-cash-entry-screen';

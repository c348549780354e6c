export { EditStoreScreen as default } from '../../../../features/stores/edit-store-screen';

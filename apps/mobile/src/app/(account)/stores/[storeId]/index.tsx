export { StoreScreen as default } from '../../../../features/stores/store-screen';

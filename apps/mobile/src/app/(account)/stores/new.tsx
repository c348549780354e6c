export { NewStoreScreen as default } from '../../../features/stores/new-store-screen';

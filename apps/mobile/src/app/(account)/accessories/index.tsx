export { AccessoriesScreen as default } from '../../../features/accessories/accessories-screen';

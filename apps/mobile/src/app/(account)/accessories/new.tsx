export { NewAccessoryScreen as default } from '../../../features/accessories/new-accessory-screen';

export { EditAccessoryScreen as default } from '../../../../features/accessories/edit-accessory-screen';

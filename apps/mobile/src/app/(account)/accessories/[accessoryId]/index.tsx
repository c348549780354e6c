export { AccessoryScreen as default } from '../../../../features/accessories/accessory-screen';

export { SellAccessoryScreen as default } from '../../../features/accessories/sell-accessory-screen';

export { ChooseDeviceScreen as default } from '../../../features/sales/choose-device-screen';
